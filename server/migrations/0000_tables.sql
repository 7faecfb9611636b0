CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"call_up_id" uuid NOT NULL,
	"athlete_id" uuid NOT NULL,
	"message" text,
	"state" text NOT NULL,
	"acceptance_order" integer,
	"dropped_out_at" timestamp (3) with time zone,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_ups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"organizer_id" uuid NOT NULL,
	"sport" text NOT NULL,
	"position" text NOT NULL,
	"venue_name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"geohash" text NOT NULL,
	"time_zone" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"spots" integer NOT NULL,
	"spots_filled" integer DEFAULT 0 NOT NULL,
	"spots_replaced" integer DEFAULT 0 NOT NULL,
	"pay_cents" integer NOT NULL,
	"fee_cents" integer NOT NULL,
	"total_cents" integer NOT NULL,
	"notes" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"cancel_reason" text,
	"roster_frozen" boolean DEFAULT false NOT NULL,
	"raises" integer DEFAULT 0 NOT NULL,
	"replaces_id" uuid,
	"hidden_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "call_ups_spots_not_exceeded" CHECK ("call_ups"."spots_filled" between 0 and "call_ups"."spots")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"call_up_id" uuid NOT NULL,
	"athlete_id" uuid NOT NULL,
	"sender_id" uuid,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_by_credential" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"proved_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_ins_by_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "athlete_reach" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"area" "box" NOT NULL,
	"radius_km" smallint NOT NULL,
	"sport_bits" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "photos_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text,
	"photo_url" text,
	"home_lat" double precision,
	"home_lng" double precision,
	"home_zone" text,
	"home_cell_lat" double precision,
	"home_cell_lng" double precision,
	"radius_km" integer DEFAULT 15 NOT NULL,
	"sports" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"reach_changed_at" timestamp (3) with time zone,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"matches_played" integer DEFAULT 0 NOT NULL,
	"no_shows" integer DEFAULT 0 NOT NULL,
	"drop_outs" integer DEFAULT 0 NOT NULL,
	"late_cancellations" integer DEFAULT 0 NOT NULL,
	"unpaid_call_ups" integer DEFAULT 0 NOT NULL,
	"reputation" integer GENERATED ALWAYS AS ((round(
  1000 * (rating_avg * rating_count + 10.5) / (rating_count + 3)
  * (matches_played + 5) / (matches_played + no_shows + 5)
) * 1000 + least(matches_played, 999))::integer) STORED NOT NULL,
	"language" text NOT NULL,
	"discoverable" boolean DEFAULT true NOT NULL,
	"muted_in_app" text[] DEFAULT '{}' NOT NULL,
	"muted_by_mail" text[] DEFAULT '{}' NOT NULL,
	"push_token" text,
	"payout_account_id" text,
	"payout_ready" boolean DEFAULT false NOT NULL,
	"admin" boolean DEFAULT false NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"content_hash" text NOT NULL,
	"created_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_call_up_id_call_ups_id_fk" FOREIGN KEY ("call_up_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_athlete_id_users_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_ups" ADD CONSTRAINT "call_ups_organizer_id_users_id_fk" FOREIGN KEY ("organizer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_ups" ADD CONSTRAINT "call_ups_replaces_id_call_ups_id_fk" FOREIGN KEY ("replaces_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_call_up_id_call_ups_id_fk" FOREIGN KEY ("call_up_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_athlete_id_users_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "athlete_reach" ADD CONSTRAINT "athlete_reach_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "applications_one_per_athlete" ON "applications" USING btree ("call_up_id","athlete_id");--> statement-breakpoint
CREATE INDEX "applications_by_athlete" ON "applications" USING btree ("athlete_id","starts_at","call_up_id");--> statement-breakpoint
CREATE INDEX "call_ups_open" ON "call_ups" USING btree ("starts_at","id","sport","lat","lng") WHERE "call_ups"."state" = 'open';--> statement-breakpoint
CREATE INDEX "call_ups_awaiting_start" ON "call_ups" USING btree ("state","starts_at") WHERE "call_ups"."state" in ('open', 'filled', 'paid');--> statement-breakpoint
CREATE INDEX "call_ups_by_organizer" ON "call_ups" USING btree ("organizer_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "call_ups_unfinished_by_organizer" ON "call_ups" USING btree ("organizer_id","starts_at","id") WHERE "call_ups"."state" not in ('completed', 'cancelled');--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_one_per_athlete" ON "invitations" USING btree ("call_up_id","athlete_id");--> statement-breakpoint
CREATE INDEX "invitations_by_athlete" ON "invitations" USING btree ("athlete_id","starts_at","call_up_id");--> statement-breakpoint
CREATE INDEX "invitations_by_sender" ON "invitations" USING btree ("sender_id","created_at");--> statement-breakpoint
CREATE INDEX "passkeys_by_user" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_by_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_by_use" ON "sign_ins" USING btree ("used_at");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "rate_counters_by_expiry" ON "rate_counters" USING btree ("expire");--> statement-breakpoint
CREATE INDEX "submissions_by_age" ON "submissions" USING btree ("created_at");