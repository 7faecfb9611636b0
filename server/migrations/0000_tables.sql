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
CREATE TABLE "disputed_threads" (
	"call_up_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"call_up_id" uuid NOT NULL,
	"place" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"text" text,
	"hidden_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "thread_reads" (
	"user_id" uuid NOT NULL,
	"call_up_id" uuid NOT NULL,
	"through_place" integer NOT NULL,
	CONSTRAINT "thread_reads_user_id_call_up_id_pk" PRIMARY KEY("user_id","call_up_id")
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"owner_id" uuid NOT NULL,
	"athlete_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favourites_owner_id_athlete_id_pk" PRIMARY KEY("owner_id","athlete_id")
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
CREATE TABLE "venues" (
	"name_key" text NOT NULL,
	"town" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"words" "tsvector" NOT NULL,
	CONSTRAINT "venues_name_key_town_pk" PRIMARY KEY("name_key","town")
);
--> statement-breakpoint
CREATE TABLE "waves" (
	"call_up_id" uuid PRIMARY KEY NOT NULL,
	"number" integer NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"state" text DEFAULT 'held' NOT NULL,
	"call_up_id" uuid NOT NULL,
	"athlete_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"pay_cents" integer NOT NULL,
	"fee_cents" integer NOT NULL,
	"confirm_by" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "follow_ups" (
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	"stage" text NOT NULL,
	"stage_since" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"sending_until" timestamp (3) with time zone,
	CONSTRAINT "follow_ups_id_kind_pk" PRIMARY KEY("id","kind")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"posting_key" text NOT NULL,
	"line" smallint NOT NULL,
	"account" text NOT NULL,
	"user_id" uuid,
	"amount_cents" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "posting_key_used_once" PRIMARY KEY("posting_key","line"),
	CONSTRAINT "user_accounts_name_their_user" CHECK (("ledger_entries"."account" in ('pending', 'available')) = ("ledger_entries"."user_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"available_cents" integer DEFAULT 0 NOT NULL,
	"pending_cents" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "wallet_not_negative" CHECK ("wallets"."available_cents" >= 0 and "wallets"."pending_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"method" text NOT NULL,
	"call_up_id" uuid NOT NULL,
	"organizer_id" uuid NOT NULL,
	"athlete_ids" uuid[] NOT NULL,
	"pay_cents" integer NOT NULL,
	"fee_cents" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	"charged_cents" integer DEFAULT 0 NOT NULL,
	"refunded_cents" integer DEFAULT 0 NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"reason" text,
	"stranded" boolean DEFAULT false NOT NULL,
	"phone" text,
	"action_url" text,
	"provider_ref" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	CONSTRAINT "refunds_within_charge" CHECK ("payments"."refunded_cents" between 0 and "payments"."charged_cents")
);
--> statement-breakpoint
CREATE TABLE "payout_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"last_digits" text,
	"readings" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sent_reminders" (
	"call_up_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sent_reminders_call_up_id_kind_pk" PRIMARY KEY("call_up_id","kind")
);
--> statement-breakpoint
CREATE TABLE "applied_remedies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"remedy" text NOT NULL,
	"admin_id" uuid NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"payment_id" uuid,
	"destination_ref" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"provider_ref" text,
	"missent_cents" integer DEFAULT 0 NOT NULL,
	"stranded" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"state_since" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "transfers_order_id_unique" UNIQUE("order_id"),
	CONSTRAINT "transfers_move_money" CHECK ("transfers"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "wallet_txns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "wallet_txns_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"user_id" uuid NOT NULL,
	"state" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"call_up_id" uuid,
	"counterpart_id" uuid,
	"booking_id" uuid,
	"payment_id" uuid,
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
CREATE TABLE "alert_mails" (
	"user_id" uuid NOT NULL,
	"call_up_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alert_mails_user_id_call_up_id_pk" PRIMARY KEY("user_id","call_up_id")
);
--> statement-breakpoint
CREATE TABLE "alert_reads" (
	"user_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	CONSTRAINT "alert_reads_user_id_alert_id_pk" PRIMARY KEY("user_id","alert_id")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint DEFAULT 0 NOT NULL,
	"kind" text NOT NULL,
	"call_up_id" uuid NOT NULL,
	"organizer_id" uuid NOT NULL,
	"sport" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"game" jsonb NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inboxes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"alerts_read_through" bigint DEFAULT 0 NOT NULL,
	"polled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint DEFAULT 0 NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"call_up_id" uuid,
	"game" jsonb,
	"person_id" uuid,
	"amount_cents" integer,
	"shown" boolean DEFAULT true NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"mail_due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wakes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint DEFAULT 0 NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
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
	"sport_bits" integer GENERATED ALWAYS AS (1 * (sports @> '[{"sport": "soccer"}]')::integer + 2 * (sports @> '[{"sport": "futsal"}]')::integer + 4 * (sports @> '[{"sport": "padel"}]')::integer + 8 * (sports @> '[{"sport": "paddle_tennis"}]')::integer + 16 * (sports @> '[{"sport": "tennis"}]')::integer + 32 * (sports @> '[{"sport": "basketball"}]')::integer + 64 * (sports @> '[{"sport": "volleyball"}]')::integer + 128 * (sports @> '[{"sport": "other"}]')::integer) STORED NOT NULL,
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
CREATE TABLE "disputes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"opened_by" uuid NOT NULL,
	"reason" text NOT NULL,
	"answer" text,
	"answered_at" timestamp (3) with time zone,
	"state" text DEFAULT 'open' NOT NULL,
	"verdict" text,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "disputes_by_booking" UNIQUE("booking_id")
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"admin_id" uuid NOT NULL,
	"action" text NOT NULL,
	"user_id" uuid NOT NULL,
	"report_id" uuid,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reported_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"details" text,
	"closed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"call_up_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"comment" text,
	"hidden_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_once" UNIQUE("author_id","call_up_id","target_id")
);
--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_call_up_id_call_ups_id_fk" FOREIGN KEY ("call_up_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_athlete_id_users_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_ups" ADD CONSTRAINT "call_ups_organizer_id_users_id_fk" FOREIGN KEY ("organizer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_ups" ADD CONSTRAINT "call_ups_replaces_id_call_ups_id_fk" FOREIGN KEY ("replaces_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputed_threads" ADD CONSTRAINT "disputed_threads_call_up_id_call_ups_id_fk" FOREIGN KEY ("call_up_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_call_up_id_call_ups_id_fk" FOREIGN KEY ("call_up_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_call_up_id_call_ups_id_fk" FOREIGN KEY ("call_up_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_athlete_id_users_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_call_up_id_call_ups_id_fk" FOREIGN KEY ("call_up_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_athlete_id_users_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waves" ADD CONSTRAINT "waves_call_up_id_call_ups_id_fk" FOREIGN KEY ("call_up_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_call_up_id_call_ups_id_fk" FOREIGN KEY ("call_up_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_athlete_id_users_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_call_up_id_call_ups_id_fk" FOREIGN KEY ("call_up_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_organizer_id_users_id_fk" FOREIGN KEY ("organizer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD CONSTRAINT "payout_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_reminders" ADD CONSTRAINT "sent_reminders_call_up_id_call_ups_id_fk" FOREIGN KEY ("call_up_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_remedies" ADD CONSTRAINT "applied_remedies_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_id_wallet_txns_id_fk" FOREIGN KEY ("id") REFERENCES "public"."wallet_txns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_txns" ADD CONSTRAINT "wallet_txns_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_txns" ADD CONSTRAINT "wallet_txns_call_up_id_call_ups_id_fk" FOREIGN KEY ("call_up_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_mails" ADD CONSTRAINT "alert_mails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_reads" ADD CONSTRAINT "alert_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_reads" ADD CONSTRAINT "alert_reads_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inboxes" ADD CONSTRAINT "inboxes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "athlete_reach" ADD CONSTRAINT "athlete_reach_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_opened_by_users_id_fk" FOREIGN KEY ("opened_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_id_users_id_fk" FOREIGN KEY ("reported_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_call_up_id_call_ups_id_fk" FOREIGN KEY ("call_up_id") REFERENCES "public"."call_ups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_target_id_users_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "applications_one_per_athlete" ON "applications" USING btree ("call_up_id","athlete_id");--> statement-breakpoint
CREATE INDEX "applications_by_athlete" ON "applications" USING btree ("athlete_id","starts_at","call_up_id");--> statement-breakpoint
CREATE INDEX "call_ups_open" ON "call_ups" USING btree ("sport","starts_at","id","lat","lng") WHERE "call_ups"."state" = 'open';--> statement-breakpoint
CREATE INDEX "call_ups_awaiting_start" ON "call_ups" USING btree ("state","starts_at") WHERE "call_ups"."state" in ('open', 'filled', 'paid');--> statement-breakpoint
CREATE INDEX "call_ups_by_organizer" ON "call_ups" USING btree ("organizer_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "call_ups_unfinished_by_organizer" ON "call_ups" USING btree ("organizer_id","starts_at","id") WHERE "call_ups"."state" not in ('completed', 'cancelled');--> statement-breakpoint
CREATE UNIQUE INDEX "messages_in_order" ON "messages" USING btree ("call_up_id","place");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sent_once" ON "messages" USING btree ("sender_id","call_up_id","client_id");--> statement-breakpoint
CREATE INDEX "favourites_by_athlete" ON "favourites" USING btree ("athlete_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_one_per_athlete" ON "invitations" USING btree ("call_up_id","athlete_id");--> statement-breakpoint
CREATE INDEX "invitations_by_athlete" ON "invitations" USING btree ("athlete_id","starts_at","call_up_id");--> statement-breakpoint
CREATE INDEX "invitations_by_sender" ON "invitations" USING btree ("sender_id","created_at");--> statement-breakpoint
CREATE INDEX "venues_by_words" ON "venues" USING gin ("words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "waves_by_due_time" ON "waves" USING btree ("due_at");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_per_athlete" ON "bookings" USING btree ("call_up_id","athlete_id");--> statement-breakpoint
CREATE INDEX "bookings_by_athlete" ON "bookings" USING btree ("athlete_id","state");--> statement-breakpoint
CREATE INDEX "bookings_awaiting_release" ON "bookings" USING btree ("confirm_by") WHERE "bookings"."state" = 'held';--> statement-breakpoint
CREATE INDEX "follow_ups_due" ON "follow_ups" USING btree ("due_at") WHERE "follow_ups"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_by_call_up" ON "payments" USING btree ("call_up_id","position");--> statement-breakpoint
CREATE INDEX "payments_by_organizer" ON "payments" USING btree ("organizer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_pending" ON "payments" USING btree ("call_up_id") WHERE "payments"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "payments_stranded" ON "payments" USING btree ("created_at") WHERE "payments"."stranded";--> statement-breakpoint
CREATE INDEX "sent_reminders_by_age" ON "sent_reminders" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "transfers_by_payment" ON "transfers" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "transfers_unfinished" ON "transfers" USING btree ("user_id") WHERE "transfers"."state" = 'pending' or "transfers"."stranded";--> statement-breakpoint
CREATE INDEX "wallet_txns_by_user" ON "wallet_txns" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "wallet_txns_open_holds" ON "wallet_txns" USING btree ("booking_id") WHERE "wallet_txns"."type" = 'hold' and "wallet_txns"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "passkeys_by_user" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_by_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_by_use" ON "sign_ins" USING btree ("used_at");--> statement-breakpoint
CREATE INDEX "alert_mails_by_age" ON "alert_mails" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "alert_reads_by_alert" ON "alert_reads" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "alerts_in_order" ON "alerts" USING btree ("seq","sport","lat","lng");--> statement-breakpoint
CREATE INDEX "alerts_by_place" ON "alerts" USING btree ("sport","lat","lng","seq");--> statement-breakpoint
CREATE INDEX "alerts_by_call_up" ON "alerts" USING btree ("call_up_id");--> statement-breakpoint
CREATE INDEX "alerts_by_expiry" ON "alerts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "notices_by_user" ON "notices" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "notices_in_order" ON "notices" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("user_id","shown","seq") WHERE not "notices"."read";--> statement-breakpoint
CREATE UNIQUE INDEX "notices_one_per_thread" ON "notices" USING btree ("user_id","call_up_id") WHERE "notices"."kind" = 'message';--> statement-breakpoint
CREATE INDEX "notices_awaiting_mail" ON "notices" USING btree ("mail_due_at") WHERE "notices"."mail_due_at" is not null;--> statement-breakpoint
CREATE INDEX "wakes_by_user" ON "wakes" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "wakes_in_order" ON "wakes" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "wakes_by_age" ON "wakes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "rate_counters_by_expiry" ON "rate_counters" USING btree ("expire");--> statement-breakpoint
CREATE INDEX "submissions_by_age" ON "submissions" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "disputes_open" ON "disputes" USING btree ("created_at","id") WHERE "disputes"."state" = 'open';--> statement-breakpoint
CREATE INDEX "disputes_by_opener" ON "disputes" USING btree ("opened_by");--> statement-breakpoint
CREATE INDEX "moderation_log_suspensions" ON "moderation_log" USING btree ("created_at","user_id") WHERE "moderation_log"."action" = 'suspend';--> statement-breakpoint
CREATE INDEX "moderation_log_by_user" ON "moderation_log" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("created_at","id") WHERE "reports"."closed_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open_each" ON "reports" USING btree ("subject_id","reporter_id") WHERE "reports"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_by_reported" ON "reports" USING btree ("reported_id");--> statement-breakpoint
CREATE INDEX "reviews_by_target" ON "reviews" USING btree ("target_id","created_at","id");