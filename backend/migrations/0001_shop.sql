CREATE TYPE "public"."appearance" AS ENUM('light', 'dark', 'auto');--> statement-breakpoint
CREATE TYPE "public"."currency" AS ENUM('EUR', 'USD');--> statement-breakpoint
CREATE TYPE "public"."event_kind" AS ENUM('placed', 'moved', 'note', 'missing_items');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('es', 'en');--> statement-breakpoint
CREATE TYPE "public"."mover" AS ENUM('sender', 'staff', 'gateway', 'expiry');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('awaiting_payment', 'payment_failed', 'awaiting_transfer', 'paid', 'preparing', 'out_for_delivery', 'delivered', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('card', 'wallet', 'instant_transfer_es', 'instant_transfer_us', 'bank_transfer');--> statement-breakpoint
CREATE TYPE "public"."payment_state" AS ENUM('pending', 'succeeded', 'failed', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."points_reason" AS ENUM('order', 'redeem', 'referral', 'reversal');--> statement-breakpoint
CREATE TYPE "public"."referral_state" AS ENUM('signed_up', 'rewarded');--> statement-breakpoint
CREATE TYPE "public"."refund_reason" AS ENUM('cancelled', 'missing_items', 'stray');--> statement-breakpoint
CREATE TYPE "public"."refund_state" AS ENUM('pending', 'owed', 'sent');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('sender', 'staff');--> statement-breakpoint
CREATE TYPE "public"."speed" AS ENUM('standard', 'express');--> statement-breakpoint
CREATE TABLE "authorization_grants" (
	"id" text PRIMARY KEY NOT NULL,
	"address" text NOT NULL,
	"code_challenge" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "known_mailboxes" (
	"key" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_subject" text NOT NULL,
	"display_name" text NOT NULL,
	"email" text,
	"phone" text,
	"currency" "currency" NOT NULL,
	"role" "role" NOT NULL,
	"referral_code" text NOT NULL,
	"referred_by" uuid,
	"points_balance" integer NOT NULL,
	"appearance" "appearance" NOT NULL,
	"language" "language" NOT NULL,
	"notifications" boolean NOT NULL,
	"push_token" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "profiles_auth_subject" UNIQUE("auth_subject"),
	CONSTRAINT "profiles_referral_code" UNIQUE("referral_code")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" text PRIMARY KEY NOT NULL,
	"code" jsonb,
	"codes_sent_at" jsonb NOT NULL,
	"wrong_tries_at" jsonb NOT NULL,
	"touched_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_invitations" (
	"key" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" text PRIMARY KEY NOT NULL,
	"name_es" text NOT NULL,
	"name_en" text NOT NULL,
	"sort" integer NOT NULL,
	"image_id" text
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" text PRIMARY KEY NOT NULL,
	"full" "bytea" NOT NULL,
	"small" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "product_provinces" (
	"product_id" uuid NOT NULL,
	"province_id" text NOT NULL,
	"in_stock" boolean NOT NULL,
	"max_per_order" integer NOT NULL,
	CONSTRAINT "product_provinces_product_id_province_id_pk" PRIMARY KEY("product_id","province_id")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"sku" text NOT NULL,
	"category_id" text NOT NULL,
	"name_es" text NOT NULL,
	"name_en" text NOT NULL,
	"description_es" text NOT NULL,
	"description_en" text NOT NULL,
	"unit" text NOT NULL,
	"price_eur_cents" integer NOT NULL,
	"price_usd_cents" integer NOT NULL,
	"image_ids" text[] NOT NULL,
	"is_combo" boolean NOT NULL,
	"keep_cold" boolean NOT NULL,
	"keywords" text[] NOT NULL,
	"active" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "products_sku_unique" UNIQUE("sku"),
	CONSTRAINT "products_have_prices" CHECK ("products"."price_eur_cents" > 0 and "products"."price_usd_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "provinces" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"active" boolean NOT NULL,
	"express_available" boolean NOT NULL,
	"notice" text
);
--> statement-breakpoint
CREATE TABLE "status_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" "event_kind" NOT NULL,
	"status" "order_status" NOT NULL,
	"previous_status" "order_status",
	"by" "mover" NOT NULL,
	"actor_id" uuid,
	"note" text,
	"photo_id" uuid,
	"given_back" jsonb,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_items" (
	"order_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name_es" text NOT NULL,
	"name_en" text NOT NULL,
	"unit" text NOT NULL,
	"keep_cold" boolean NOT NULL,
	"image_id" text,
	"unit_price_cents" integer NOT NULL,
	"qty" integer NOT NULL,
	"missing_qty" integer NOT NULL,
	CONSTRAINT "order_items_order_id_product_id_pk" PRIMARY KEY("order_id","product_id"),
	CONSTRAINT "order_items_missing_within_qty" CHECK ("order_items"."missing_qty" between 0 and "order_items"."qty")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"number" text NOT NULL,
	"profile_id" uuid,
	"recipient_id" uuid,
	"address_snapshot" jsonb,
	"province_id" text NOT NULL,
	"speed" "speed" NOT NULL,
	"status" "order_status" NOT NULL,
	"currency" "currency" NOT NULL,
	"subtotal_cents" integer NOT NULL,
	"delivery_fee_cents" integer NOT NULL,
	"points_redeemed" integer NOT NULL,
	"discount_cents" integer NOT NULL,
	"total_cents" integer NOT NULL,
	"refunded_cents" integer NOT NULL,
	"points_returned" integer NOT NULL,
	"points_earned" integer NOT NULL,
	"payment_method" "payment_method" NOT NULL,
	"courier_note" text,
	"tracking_token" text,
	"idempotency_key" text,
	"request_hash" text,
	"search_text" text NOT NULL,
	"queue_rank" bigint NOT NULL,
	"pay_by" timestamp with time zone NOT NULL,
	"expected_by" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone,
	CONSTRAINT "orders_number_unique" UNIQUE("number"),
	CONSTRAINT "orders_tracking_token" UNIQUE("tracking_token"),
	CONSTRAINT "orders_total_adds_up" CHECK ("orders"."total_cents" = "orders"."subtotal_cents" + "orders"."delivery_fee_cents" - "orders"."discount_cents"),
	CONSTRAINT "orders_refund_within_total" CHECK ("orders"."refunded_cents" between 0 and "orders"."total_cents"),
	CONSTRAINT "orders_return_within_redeemed" CHECK ("orders"."points_returned" between 0 and "orders"."points_redeemed")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"order_id" uuid NOT NULL,
	"gateway_ref" text,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"state" "payment_state" NOT NULL,
	"pays_order" boolean NOT NULL,
	"refunded_cents" integer NOT NULL,
	"idempotency_key" text,
	"raw" text,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payments_gateway_ref" UNIQUE("gateway_ref"),
	CONSTRAINT "payments_refund_within_amount" CHECK ("payments"."refunded_cents" between 0 and "payments"."amount_cents")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"payment_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"state" "refund_state" NOT NULL,
	"reason" "refund_reason" NOT NULL,
	"recorded_by" uuid,
	"sent_by" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone,
	CONSTRAINT "refunds_are_positive" CHECK ("refunds"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "points_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"profile_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" "points_reason" NOT NULL,
	"order_id" uuid,
	"friend_id" uuid,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"inviter_id" uuid,
	"invitee_id" uuid NOT NULL,
	"state" "referral_state" NOT NULL,
	"rewarded_at" timestamp with time zone,
	CONSTRAINT "referrals_one_per_invitee" UNIQUE("invitee_id"),
	CONSTRAINT "referrals_not_of_oneself" CHECK ("referrals"."inviter_id" <> "referrals"."invitee_id")
);
--> statement-breakpoint
CREATE TABLE "cart_items" (
	"profile_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	"seq" bigserial NOT NULL,
	CONSTRAINT "cart_items_profile_id_product_id_pk" PRIMARY KEY("profile_id","product_id"),
	CONSTRAINT "cart_items_qty" CHECK ("cart_items"."qty" between 1 and 20)
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"profile_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"seq" bigserial NOT NULL,
	CONSTRAINT "favorites_profile_id_product_id_pk" PRIMARY KEY("profile_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "recipients" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"profile_id" uuid NOT NULL,
	"full_name" text NOT NULL,
	"phone" text NOT NULL,
	"province_id" text NOT NULL,
	"municipality" text NOT NULL,
	"street" text NOT NULL,
	"references" text,
	"alt_name" text,
	"alt_phone" text,
	"is_default" boolean NOT NULL,
	"deleted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "support_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"message" text NOT NULL,
	"order_number" text
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_image_id_images_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_provinces" ADD CONSTRAINT "product_provinces_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_provinces" ADD CONSTRAINT "product_provinces_province_id_provinces_id_fk" FOREIGN KEY ("province_id") REFERENCES "public"."provinces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_items" ADD CONSTRAINT "order_items_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_items" ADD CONSTRAINT "order_items_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_province_id_provinces_id_fk" FOREIGN KEY ("province_id") REFERENCES "public"."provinces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entries" ADD CONSTRAINT "points_entries_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entries" ADD CONSTRAINT "points_entries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_inviter_id_profiles_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_invitee_id_profiles_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_items" ADD CONSTRAINT "cart_items_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_items" ADD CONSTRAINT "cart_items_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipients" ADD CONSTRAINT "recipients_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipients" ADD CONSTRAINT "recipients_province_id_provinces_id_fk" FOREIGN KEY ("province_id") REFERENCES "public"."provinces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_profile_id_index" ON "sessions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "status_events_order_id_seq_index" ON "status_events" USING btree ("order_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_per_key" ON "orders" USING btree ("idempotency_key","profile_id");--> statement-breakpoint
CREATE INDEX "orders_history" ON "orders" USING btree ("profile_id","seq");--> statement-breakpoint
CREATE INDEX "orders_queue" ON "orders" USING btree ("queue_rank","number");--> statement-breakpoint
CREATE INDEX "orders_queue_by_status" ON "orders" USING btree ("status","queue_rank","number");--> statement-breakpoint
CREATE INDEX "orders_queue_by_province" ON "orders" USING btree ("province_id","queue_rank","number");--> statement-breakpoint
CREATE INDEX "orders_search" ON "orders" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "photos_order_id_index" ON "photos" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_per_key" ON "payments" USING btree ("order_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_per_statement_line" ON "payments" USING btree ("idempotency_key") WHERE idempotency_key like 'statement-%';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_pay_an_order_once" ON "payments" USING btree ("order_id") WHERE "payments"."pays_order";--> statement-breakpoint
CREATE INDEX "refunds_order_id_index" ON "refunds" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "refunds_seq_index" ON "refunds" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "refunds_state_seq_index" ON "refunds" USING btree ("state","seq");--> statement-breakpoint
CREATE INDEX "points_entries_profile_id_seq_index" ON "points_entries" USING btree ("profile_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "points_earned_and_redeemed_once" ON "points_entries" USING btree ("order_id","reason") WHERE "points_entries"."reason" in ('order', 'redeem');--> statement-breakpoint
CREATE INDEX "referrals_inviter_id_seq_index" ON "referrals" USING btree ("inviter_id","seq");--> statement-breakpoint
CREATE INDEX "recipients_profile_id_index" ON "recipients" USING btree ("profile_id");--> statement-breakpoint
CREATE UNIQUE INDEX "recipients_one_default" ON "recipients" USING btree ("profile_id") WHERE "recipients"."is_default";