CREATE TABLE "added_runs" (
	"source" text PRIMARY KEY NOT NULL,
	"runs" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "taxibus_bookings" DROP CONSTRAINT "taxibus_bookings_reason";--> statement-breakpoint
ALTER TABLE "checkin_trips" ALTER COLUMN "zones" SET DEFAULT '{}';--> statement-breakpoint
ALTER TABLE "taxibus_bookings" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "type_id" text;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "sealed_instructions" text;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "damages" jsonb;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "charge_percent" integer;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "reports" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "operator_changes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "asked_times" jsonb;--> statement-breakpoint
ALTER TABLE "linked_accounts" ADD COLUMN "expiry_mailed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "checkin_trips" ADD COLUMN "hops" jsonb;--> statement-breakpoint
ALTER TABLE "checkin_trips" ADD COLUMN "rides" jsonb;--> statement-breakpoint
ALTER TABLE "checkin_trips" ADD COLUMN "products" jsonb;--> statement-breakpoint
ALTER TABLE "checkin_trips" ADD COLUMN "covered_by" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "month" date;--> statement-breakpoint
ALTER TABLE "preferences" ADD COLUMN "long_distance" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "former_cents" integer;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "former_until" date;--> statement-breakpoint
ALTER TABLE "taxibus_bookings" ADD COLUMN "cause" text;--> statement-breakpoint
ALTER TABLE "taxibus_bookings" ADD COLUMN "stop_translations" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
CREATE INDEX "checkin_trips_number" ON "checkin_trips" USING btree ("number");--> statement-breakpoint
ALTER TABLE "taxibus_bookings" ADD CONSTRAINT "taxibus_bookings_reason" CHECK (status = 'cancelled' or (coalesce(reason, cause) is not null) = (status = 'rejected'));