ALTER TABLE "transfers" ADD COLUMN "order_cents" integer;--> statement-breakpoint
UPDATE "transfers" SET "order_cents" = "amount_cents";--> statement-breakpoint
ALTER TABLE "transfers" ALTER COLUMN "order_cents" SET NOT NULL;
