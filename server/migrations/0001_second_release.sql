ALTER TABLE "car_bookings" ADD COLUMN "type_id" text;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "sealed_instructions" text;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "damages" jsonb;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "charge_percent" integer;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "reports" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "operator_changes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD COLUMN "asked_times" jsonb;--> statement-breakpoint
ALTER TABLE "linked_accounts" ADD COLUMN "expiry_mailed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "preferences" ADD COLUMN "long_distance" boolean DEFAULT true NOT NULL;