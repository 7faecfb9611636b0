ALTER TABLE "bookings" ADD COLUMN "confirm_reminder_sent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "bookings" SET "confirm_reminder_sent" = true
WHERE "call_up_id" IN (SELECT "call_up_id" FROM "sent_reminders" WHERE "kind" = 'confirm_reminder');--> statement-breakpoint
CREATE INDEX "bookings_awaiting_reminder" ON "bookings" USING btree ("confirm_by") WHERE "bookings"."state" = 'held' and not "bookings"."confirm_reminder_sent";--> statement-breakpoint
CREATE INDEX "passkey_challenges_by_expiry" ON "passkey_challenges" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_expiry" ON "sign_in_codes" USING btree ("expires_at");