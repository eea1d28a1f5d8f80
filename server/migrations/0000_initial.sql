CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_hash" text NOT NULL,
	"client_hash" text NOT NULL,
	"door" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"usable" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "car_bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"external_id" text NOT NULL,
	"idempotency_key" text NOT NULL,
	"choice_hash" text NOT NULL,
	"reference" text NOT NULL,
	"leg_id" text NOT NULL,
	"status" text NOT NULL,
	"operator" text NOT NULL,
	"operator_phone" text NOT NULL,
	"station" jsonb NOT NULL,
	"car" jsonb NOT NULL,
	"plate" text,
	"pick_up_at" timestamp with time zone NOT NULL,
	"return_at" timestamp with time zone NOT NULL,
	"distance_km" integer NOT NULL,
	"price" jsonb NOT NULL,
	"cancellation" jsonb,
	"doors" text,
	"final_cost" jsonb,
	"failure" text,
	"refused_at_once" boolean DEFAULT false NOT NULL,
	"cancel_asked_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"checked_at" timestamp with time zone NOT NULL,
	"next_check_at" timestamp with time zone,
	"turn_id" uuid,
	"turn_ends_at" timestamp with time zone,
	CONSTRAINT "car_bookings_key" UNIQUE("user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "ended_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" text NOT NULL,
	"sealed_work" text NOT NULL,
	"ended_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_attempts" (
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"state_hash" text NOT NULL,
	"sealed_checks" text NOT NULL,
	"used" boolean NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "link_attempts_user_id_provider_pk" PRIMARY KEY("user_id","provider")
);
--> statement-breakpoint
CREATE TABLE "linked_accounts" (
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"external_id" text NOT NULL,
	"sealed_tokens" text,
	"linked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "linked_accounts_user_id_provider_pk" PRIMARY KEY("user_id","provider"),
	CONSTRAINT "linked_accounts_external" UNIQUE("provider","external_id")
);
--> statement-breakpoint
CREATE TABLE "chat_conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_number" integer DEFAULT 0 NOT NULL,
	"last_sent_at" timestamp with time zone NOT NULL,
	"read_number" integer DEFAULT 0 NOT NULL,
	"waiting_since" timestamp with time zone,
	"typing_until" timestamp with time zone,
	CONSTRAINT "chat_conversations_user" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"conversation_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"id" uuid NOT NULL,
	"sender" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chat_messages_conversation_id_number_pk" PRIMARY KEY("conversation_id","number"),
	CONSTRAINT "chat_messages_once" UNIQUE("conversation_id","id")
);
--> statement-breakpoint
CREATE TABLE "checkin_bills" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"tariff_day" date NOT NULL,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checkin_trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"number" text NOT NULL,
	"status" text NOT NULL,
	"dispute_reason" text,
	"tariff_day" date NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"start_place" jsonb NOT NULL,
	"last_place" jsonb NOT NULL,
	"last_seen_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone,
	"zones" text[] NOT NULL,
	"exemption" text,
	"fare_cents" integer,
	"currency" text NOT NULL,
	"bill_id" uuid
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourite_lists" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"favourites" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"label" text NOT NULL,
	"active" boolean NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payment_methods_once" UNIQUE("user_id","reference")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"purpose" text NOT NULL,
	"description" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"status" text NOT NULL,
	"reference" text,
	"receipt_digest" text,
	"charge_key" text,
	"method_reference" text,
	"created_at" timestamp with time zone NOT NULL,
	"refunded_at" timestamp with time zone,
	CONSTRAINT "payments_receiptDigest_unique" UNIQUE("receipt_digest")
);
--> statement-breakpoint
CREATE TABLE "preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"modes" text[] NOT NULL,
	"bike_carriage" boolean NOT NULL,
	"step_free" boolean NOT NULL,
	"walk_speed" text NOT NULL,
	"max_transfers" integer NOT NULL,
	"signal_voice" boolean NOT NULL,
	"signal_vibrate" boolean NOT NULL,
	"signal_sound" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscription_months" (
	"subscription_id" uuid NOT NULL,
	"month" date NOT NULL,
	"status" text NOT NULL,
	"payment_id" uuid,
	CONSTRAINT "subscription_months_subscription_id_month_pk" PRIMARY KEY("subscription_id","month"),
	CONSTRAINT "subscription_months_paid_once" UNIQUE("payment_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"number" text NOT NULL,
	"product_name" text NOT NULL,
	"price_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"known_cents" integer,
	"start_month" date NOT NULL,
	"last_month" date,
	"ordered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "subscriptions_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "taxibus_bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "taxibus_bookings_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 10001 CACHE 1),
	"journey_id" text NOT NULL,
	"leg_index" integer NOT NULL,
	"passengers" integer NOT NULL,
	"bike" boolean NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"trip_id" text NOT NULL,
	"line" text NOT NULL,
	"pickup_stop" text NOT NULL,
	"pickup_at" timestamp with time zone NOT NULL,
	"drop_off_stop" text NOT NULL,
	"drop_off_at" timestamp with time zone NOT NULL,
	"requested_at" timestamp with time zone NOT NULL,
	CONSTRAINT "taxibus_bookings_number_unique" UNIQUE("number"),
	CONSTRAINT "taxibus_bookings_reason" CHECK ((reason is not null) = (status = 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"number" text NOT NULL,
	"product_code" text NOT NULL,
	"product_name" text NOT NULL,
	"passengers" integer NOT NULL,
	"price_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"span" jsonb NOT NULL,
	"validity" jsonb NOT NULL,
	"valid_from" timestamp with time zone NOT NULL,
	"valid_until" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"barcode" text,
	"payment_id" uuid,
	"ordered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tickets_number_unique" UNIQUE("number"),
	CONSTRAINT "tickets_paid_once" UNIQUE("payment_id"),
	CONSTRAINT "tickets_barcode_if_issued" CHECK (barcode is null or status = 'issued')
);
--> statement-breakpoint
CREATE TABLE "outgoing_mail" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"about_user_id" uuid NOT NULL,
	"to" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "car_bookings" ADD CONSTRAINT "car_bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_attempts" ADD CONSTRAINT "link_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "linked_accounts" ADD CONSTRAINT "linked_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_conversations" ADD CONSTRAINT "chat_conversations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_conversation_id_chat_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."chat_conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkin_bills" ADD CONSTRAINT "checkin_bills_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkin_trips" ADD CONSTRAINT "checkin_trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_lists" ADD CONSTRAINT "favourite_lists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preferences" ADD CONSTRAINT "preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_months" ADD CONSTRAINT "subscription_months_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taxibus_bookings" ADD CONSTRAINT "taxibus_bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outgoing_mail" ADD CONSTRAINT "outgoing_mail_about_user_id_users_id_fk" FOREIGN KEY ("about_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email" ON "sign_in_codes" USING btree ("email_hash","created_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_client" ON "sign_in_codes" USING btree ("client_hash","created_at");--> statement-breakpoint
CREATE INDEX "car_bookings_due" ON "car_bookings" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "chat_conversations_queue" ON "chat_conversations" USING btree ("waiting_since","last_sent_at" DESC NULLS FIRST,"id");--> statement-breakpoint
CREATE INDEX "chat_messages_rate" ON "chat_messages" USING btree ("conversation_id","sent_at") WHERE sender = 'user';--> statement-breakpoint
CREATE INDEX "checkin_bills_user" ON "checkin_bills" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "checkin_bills_unpaid" ON "checkin_bills" USING btree ("user_id") WHERE status <> 'paid';--> statement-breakpoint
CREATE INDEX "checkin_trips_user" ON "checkin_trips" USING btree ("user_id","tariff_day");--> statement-breakpoint
CREATE INDEX "checkin_trips_open" ON "checkin_trips" USING btree ("status","start_at") WHERE status <> 'billed';--> statement-breakpoint
CREATE UNIQUE INDEX "checkin_trips_one_active" ON "checkin_trips" USING btree ("user_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "payments_user" ON "payments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payments_open" ON "payments" USING btree ("status","created_at") WHERE status in ('pending', 'refund_due', 'refunding');--> statement-breakpoint
CREATE UNIQUE INDEX "payments_charged_once" ON "payments" USING btree ("charge_key") WHERE status <> 'refused';--> statement-breakpoint
CREATE INDEX "subscription_months_status" ON "subscription_months" USING btree ("status","month");--> statement-breakpoint
CREATE INDEX "subscriptions_user" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "subscriptions_one_running" ON "subscriptions" USING btree ("user_id") WHERE last_month is null;--> statement-breakpoint
CREATE INDEX "taxibus_bookings_user" ON "taxibus_bookings" USING btree ("user_id","pickup_at");--> statement-breakpoint
CREATE INDEX "taxibus_bookings_pickup" ON "taxibus_bookings" USING btree ("pickup_at");--> statement-breakpoint
CREATE INDEX "taxibus_bookings_unanswered" ON "taxibus_bookings" USING btree ("pickup_at") WHERE status = 'requested';--> statement-breakpoint
CREATE INDEX "tickets_wallet" ON "tickets" USING btree ("user_id","valid_until","id");--> statement-breakpoint
CREATE INDEX "tickets_unpaid" ON "tickets" USING btree ("user_id","ordered_at") WHERE payment_id is null;--> statement-breakpoint
CREATE INDEX "outgoing_mail_user" ON "outgoing_mail" USING btree ("about_user_id");