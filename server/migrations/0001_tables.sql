CREATE TYPE "public"."profile_role" AS ENUM('guest', 'staff');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."notice_kind" AS ENUM('order', 'reservation', 'staff_order', 'staff_reservation');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('placed', 'accepted', 'preparing', 'served', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."reservation_status" AS ENUM('pending', 'confirmed', 'declined', 'cancelled', 'completed', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."transaction_status" AS ENUM('pending', 'succeeded', 'failed');--> statement-breakpoint
CREATE TYPE "public"."transaction_type" AS ENUM('topup', 'payment', 'refund', 'withdrawal', 'adjustment');--> statement-breakpoint
CREATE TABLE "email_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"code_hmac" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"profile_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"profile_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favourites_profile_id_venue_id_pk" PRIMARY KEY("profile_id","venue_id")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"profile_id" uuid NOT NULL,
	"sealed_refresh_token" text,
	CONSTRAINT "identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text DEFAULT gen_random_uuid()::text NOT NULL,
	"display_name" text NOT NULL,
	"phone" text,
	"email" text NOT NULL,
	"avatar_key" text,
	"role" "profile_role" DEFAULT 'guest' NOT NULL,
	"staff_venue_id" uuid,
	"push_token" text,
	"push_platform" "push_platform",
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "profiles_display_name_length" CHECK (char_length("profiles"."display_name") between 1 and 50),
	CONSTRAINT "profiles_staff_have_a_venue" CHECK ("profiles"."role" = 'guest' or "profiles"."staff_venue_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_attempts" (
	"state" text PRIMARY KEY NOT NULL,
	"provider_id" text NOT NULL,
	"nonce" text NOT NULL,
	"code_verifier" text NOT NULL,
	"app_state" text NOT NULL,
	"app_challenge" text NOT NULL,
	"app_redirect" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_grants" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"app_challenge" text NOT NULL,
	"sealed_identity" text,
	"session_token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "menu_categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_order" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "menu_categories_name_length" CHECK (char_length("menu_categories"."name") between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "menu_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category_id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"price_minor" integer NOT NULL,
	"image_key" text,
	"available" boolean DEFAULT true NOT NULL,
	"retired" boolean DEFAULT false NOT NULL,
	"sort_order" integer DEFAULT 0 NOT NULL,
	"age_restricted" boolean DEFAULT false NOT NULL,
	"allergens" text[] DEFAULT '{}' NOT NULL,
	"diet_labels" text[] DEFAULT '{}' NOT NULL,
	"option_groups" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "menu_items_name_length" CHECK (char_length("menu_items"."name") between 1 and 200),
	CONSTRAINT "menu_items_price_range" CHECK ("menu_items"."price_minor" between 0 and 1000000000),
	CONSTRAINT "menu_items_option_groups_shape" CHECK (public.are_option_groups("menu_items"."option_groups"))
);
--> statement-breakpoint
CREATE TABLE "menu_states" (
	"venue_id" uuid PRIMARY KEY NOT NULL,
	"version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"paused" boolean DEFAULT false NOT NULL,
	"pause_message" text
);
--> statement-breakpoint
CREATE TABLE "table_code_misses" (
	"profile_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"kind" "notice_kind" NOT NULL,
	"subject_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"push_due_at" timestamp (3) with time zone,
	"push_attempts" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "line_refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"order_line_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"reason" text NOT NULL,
	"staff_id" uuid,
	"idempotency_key" text,
	"request_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "line_refunds_qty_positive" CHECK ("line_refunds"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"order_id" uuid NOT NULL,
	"status" "order_status" NOT NULL,
	"actor_role" "profile_role" NOT NULL,
	"actor_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "order_events_order_id_status_pk" PRIMARY KEY("order_id","status")
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"menu_item_id" uuid NOT NULL,
	"name_snapshot" text NOT NULL,
	"unit_price_minor" integer NOT NULL,
	"qty" integer NOT NULL,
	"options" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"age_restricted" boolean DEFAULT false NOT NULL,
	"refunded_qty" integer DEFAULT 0 NOT NULL,
	"sort_order" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "order_lines_qty_range" CHECK ("order_lines"."qty" between 1 and 20),
	CONSTRAINT "order_lines_price_not_negative" CHECK ("order_lines"."unit_price_minor" >= 0),
	CONSTRAINT "order_lines_refunds_within_qty" CHECK ("order_lines"."refunded_qty" between 0 and "order_lines"."qty")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text DEFAULT public.next_order_reference() NOT NULL,
	"profile_id" uuid,
	"venue_id" uuid NOT NULL,
	"table_id" uuid NOT NULL,
	"status" "order_status" DEFAULT 'placed' NOT NULL,
	"total_minor" integer NOT NULL,
	"tip_minor" integer DEFAULT 0 NOT NULL,
	"refunded_minor" integer DEFAULT 0 NOT NULL,
	"note" text,
	"cancel_reason" text,
	"night" date NOT NULL,
	"idempotency_key" text,
	"request_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "orders_tip_within_total" CHECK ("orders"."tip_minor" between 0 and "orders"."total_minor"),
	CONSTRAINT "orders_refunds_within_total" CHECK ("orders"."refunded_minor" between 0 and "orders"."total_minor")
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid,
	"venue_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"night" date NOT NULL,
	"party_size" integer NOT NULL,
	"note" text,
	"status" "reservation_status" DEFAULT 'pending' NOT NULL,
	"status_reason" text,
	"change_starts_at" timestamp (3) with time zone,
	"change_party_size" integer,
	"change_asked_at" timestamp (3) with time zone,
	"change_refusal" text,
	"check_in_code" text DEFAULT public.random_code(10) NOT NULL,
	"arrived_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone,
	"idempotency_key" text,
	"request_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reservations_party_size_range" CHECK ("reservations"."party_size" between 1 and 20),
	CONSTRAINT "reservations_change_party_size_range" CHECK ("reservations"."change_party_size" between 1 and 20),
	CONSTRAINT "reservations_note_length" CHECK (char_length("reservations"."note") between 0 and 200),
	CONSTRAINT "reservations_change_is_whole" CHECK (num_nulls("reservations"."change_starts_at", "reservations"."change_party_size", "reservations"."change_asked_at") in (0, 3))
);
--> statement-breakpoint
CREATE TABLE "tables" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"label" text NOT NULL,
	"qr_code" text DEFAULT public.random_code(8) NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "tables_label_length" CHECK (char_length("tables"."label") between 1 and 40),
	CONSTRAINT "tables_qr_code_length" CHECK (char_length("tables"."qr_code") between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "trending_scores" (
	"venue_id" uuid PRIMARY KEY NOT NULL,
	"score" integer NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "venue_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"image_key" text NOT NULL,
	"sort_order" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "venue_words" (
	"word" text PRIMARY KEY NOT NULL,
	"uses" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address_text" text DEFAULT '' NOT NULL,
	"rating" numeric(3, 2),
	"opening_hours" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"special_hours" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"time_zone" text NOT NULL,
	"cover_key" text,
	"active" boolean DEFAULT true NOT NULL,
	"seats" integer,
	"stay_minutes" integer DEFAULT 120 NOT NULL,
	"position" "cube" GENERATED ALWAYS AS (public.sphere_point(lat, lng)) STORED,
	"search_name" text GENERATED ALWAYS AS (public.search_text(name)) STORED,
	CONSTRAINT "venues_name_length" CHECK (char_length("venues"."name") between 1 and 200),
	CONSTRAINT "venues_lat_range" CHECK ("venues"."lat" between -90 and 90),
	CONSTRAINT "venues_lng_range" CHECK ("venues"."lng" between -180 and 180),
	CONSTRAINT "venues_rating_range" CHECK ("venues"."rating" between 0 and 5),
	CONSTRAINT "venues_opening_hours_shape" CHECK (public.are_hours("venues"."opening_hours", '^(mon|tue|wed|thu|fri|sat|sun)$')),
	CONSTRAINT "venues_special_hours_shape" CHECK (public.are_hours("venues"."special_hours", '^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$')),
	CONSTRAINT "venues_time_zone_is_iana" CHECK (public.is_time_zone("venues"."time_zone")),
	CONSTRAINT "venues_seats_positive" CHECK ("venues"."seats" > 0),
	CONSTRAINT "venues_stay_range" CHECK ("venues"."stay_minutes" between 30 and 1440)
);
--> statement-breakpoint
CREATE TABLE "wallet_transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid,
	"type" "transaction_type" NOT NULL,
	"amount_minor" integer NOT NULL,
	"order_id" uuid,
	"provider_ref" text,
	"status" "transaction_status" NOT NULL,
	"reason" text,
	"checkout_url" text,
	"alert" text,
	"idempotency_key" text,
	"request_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "wallet_transactions_sign_fits_type" CHECK (case "wallet_transactions"."type" when 'payment' then "wallet_transactions"."amount_minor" <= 0 when 'withdrawal' then "wallet_transactions"."amount_minor" < 0 when 'adjustment' then "wallet_transactions"."amount_minor" <> 0 else "wallet_transactions"."amount_minor" > 0 end),
	CONSTRAINT "wallet_transactions_only_topups_wait" CHECK ("wallet_transactions"."type" = 'topup' or "wallet_transactions"."status" = 'succeeded')
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"balance_minor" integer DEFAULT 0 NOT NULL,
	"currency" char(3) NOT NULL,
	CONSTRAINT "wallets_never_negative" CHECK ("wallets"."balance_minor" >= 0)
);
--> statement-breakpoint
ALTER TABLE "email_challenges" ADD CONSTRAINT "email_challenges_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_staff_venue_id_venues_id_fk" FOREIGN KEY ("staff_venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_categories" ADD CONSTRAINT "menu_categories_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_items" ADD CONSTRAINT "menu_items_category_id_menu_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."menu_categories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_states" ADD CONSTRAINT "menu_states_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_code_misses" ADD CONSTRAINT "table_code_misses_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_refunds" ADD CONSTRAINT "line_refunds_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_refunds" ADD CONSTRAINT "line_refunds_order_line_id_order_lines_id_fk" FOREIGN KEY ("order_line_id") REFERENCES "public"."order_lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_refunds" ADD CONSTRAINT "line_refunds_staff_id_profiles_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_actor_id_profiles_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_menu_item_id_menu_items_id_fk" FOREIGN KEY ("menu_item_id") REFERENCES "public"."menu_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_table_id_tables_id_fk" FOREIGN KEY ("table_id") REFERENCES "public"."tables"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tables" ADD CONSTRAINT "tables_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trending_scores" ADD CONSTRAINT "trending_scores_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_photos" ADD CONSTRAINT "venue_photos_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_transactions" ADD CONSTRAINT "wallet_transactions_profile_id_wallets_profile_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."wallets"("profile_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_transactions" ADD CONSTRAINT "wallet_transactions_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_by_profile" ON "identities" USING btree ("profile_id");--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_one_per_auth_subject" ON "profiles" USING btree ("auth_subject");--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_one_per_email" ON "profiles" USING btree (lower("email"));--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_one_per_push_token" ON "profiles" USING btree ("push_token") WHERE "profiles"."push_token" is not null;--> statement-breakpoint
CREATE INDEX "profiles_staff_by_venue" ON "profiles" USING btree ("staff_venue_id") WHERE "profiles"."role" = 'staff';--> statement-breakpoint
CREATE INDEX "sessions_by_profile" ON "sessions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "menu_categories_by_venue" ON "menu_categories" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "menu_items_by_category" ON "menu_items" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "table_code_misses_by_profile" ON "table_code_misses" USING btree ("profile_id","created_at");--> statement-breakpoint
CREATE INDEX "notices_by_profile" ON "notices" USING btree ("profile_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_to_push" ON "notices" USING btree ("push_due_at") WHERE "notices"."push_due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "line_refunds_one_per_key" ON "line_refunds" USING btree ("staff_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "line_refunds_by_order" ON "line_refunds" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "order_events_by_actor" ON "order_events" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "order_lines_by_order" ON "order_lines" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_per_key" ON "orders" USING btree ("profile_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "orders_by_guest" ON "orders" USING btree ("profile_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_night" ON "orders" USING btree ("night","venue_id");--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("venue_id","created_at","id") WHERE "orders"."status" in ('placed', 'accepted', 'preparing');--> statement-breakpoint
CREATE INDEX "orders_open_by_guest" ON "orders" USING btree ("profile_id") WHERE "orders"."status" in ('placed', 'accepted', 'preparing');--> statement-breakpoint
CREATE INDEX "orders_finished" ON "orders" USING btree ("venue_id","updated_at","id") WHERE not "orders"."status" in ('placed', 'accepted', 'preparing');--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_one_live_per_night" ON "reservations" USING btree ("profile_id","venue_id","night") WHERE "reservations"."status" in ('pending', 'confirmed');--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_one_per_key" ON "reservations" USING btree ("profile_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_one_per_check_in_code" ON "reservations" USING btree ("venue_id","check_in_code");--> statement-breakpoint
CREATE INDEX "reservations_by_guest" ON "reservations" USING btree ("profile_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "reservations_by_night" ON "reservations" USING btree ("venue_id","night");--> statement-breakpoint
CREATE INDEX "reservations_by_age" ON "reservations" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "reservations_awaiting_answer" ON "reservations" USING btree ("venue_id") WHERE "reservations"."status" = 'pending' or "reservations"."change_asked_at" is not null;--> statement-breakpoint
CREATE INDEX "reservations_to_remind" ON "reservations" USING btree ("starts_at") WHERE "reservations"."status" = 'confirmed' and "reservations"."reminded_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "tables_one_per_code" ON "tables" USING btree (upper("qr_code"));--> statement-breakpoint
CREATE INDEX "tables_by_venue" ON "tables" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "venue_photos_by_venue" ON "venue_photos" USING btree ("venue_id","sort_order");--> statement-breakpoint
CREATE INDEX "venues_by_distance" ON "venues" USING gist ("position") WHERE "venues"."active";--> statement-breakpoint
CREATE INDEX "venues_by_rating" ON "venues" USING btree ((-coalesce("rating", -1)::float8),"id") WHERE "venues"."active";--> statement-breakpoint
CREATE INDEX "venues_by_name" ON "venues" USING gin ("search_name" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE UNIQUE INDEX "wallet_transactions_one_payment_per_order" ON "wallet_transactions" USING btree ("order_id") WHERE "wallet_transactions"."type" = 'payment';--> statement-breakpoint
CREATE UNIQUE INDEX "wallet_transactions_one_per_reference" ON "wallet_transactions" USING btree ("provider_ref","type") WHERE "wallet_transactions"."provider_ref" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "wallet_transactions_one_per_key" ON "wallet_transactions" USING btree ("profile_id","idempotency_key") WHERE "wallet_transactions"."idempotency_key" is not null;--> statement-breakpoint
CREATE INDEX "wallet_transactions_by_guest" ON "wallet_transactions" USING btree ("profile_id","created_at","id");--> statement-breakpoint
CREATE INDEX "wallet_transactions_pending" ON "wallet_transactions" USING btree ("created_at") WHERE "wallet_transactions"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "venue_words_by_spelling" ON "venue_words" USING gin ("word" gin_trgm_ops) WITH (fastupdate=false);