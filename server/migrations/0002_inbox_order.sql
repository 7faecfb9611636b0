-- Numbers taken at insert commit out of order, and a reader would step over the late ones. These are
-- taken at commit, under a lock that is held until the commit shows, so that whoever sees a number has
-- seen every smaller one. It is a transaction's last lock, and its holder touches only rows of its own,
-- so it cannot be part of a deadlock.
CREATE SEQUENCE "inbox_order";
--> statement-breakpoint
CREATE FUNCTION "stamp_inbox_order"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext('inbox_order'));
  -- Spelled out because a dynamic statement would be planned anew each time, under the lock.
  CASE TG_TABLE_NAME
    WHEN 'notices' THEN UPDATE "notices" SET "seq" = nextval('inbox_order') WHERE "id" = NEW."id";
    WHEN 'alerts' THEN UPDATE "alerts" SET "seq" = nextval('inbox_order') WHERE "id" = NEW."id";
    WHEN 'wakes' THEN UPDATE "wakes" SET "seq" = nextval('inbox_order') WHERE "id" = NEW."id";
  END CASE;
  PERFORM pg_notify('inbox', '');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER "stamp_order" AFTER INSERT ON "notices" DEFERRABLE INITIALLY DEFERRED
  FOR EACH ROW WHEN (NEW."seq" = 0) EXECUTE FUNCTION "stamp_inbox_order"();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER "stamp_order" AFTER INSERT ON "alerts" DEFERRABLE INITIALLY DEFERRED
  FOR EACH ROW WHEN (NEW."seq" = 0) EXECUTE FUNCTION "stamp_inbox_order"();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER "stamp_order" AFTER INSERT ON "wakes" DEFERRABLE INITIALLY DEFERRED
  FOR EACH ROW WHEN (NEW."seq" = 0) EXECUTE FUNCTION "stamp_inbox_order"();
--> statement-breakpoint
-- A held poll goes by the profile, blocks and sign-in that it began with, so it must hear when they
-- change. The arguments name the columns that hold the users concerned.
CREATE FUNCTION "outdate_polls"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO "wakes" ("user_id")
    SELECT (to_jsonb(coalesce(NEW, OLD)) ->> "name")::uuid FROM unnest(TG_ARGV) AS "name";
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER "outdate_polls"
  AFTER UPDATE OF "reach_changed_at", "muted_in_app", "suspended_at" ON "users"
  FOR EACH ROW EXECUTE FUNCTION "outdate_polls"('id');
--> statement-breakpoint
CREATE TRIGGER "outdate_polls" AFTER INSERT OR DELETE ON "blocks"
  FOR EACH ROW EXECUTE FUNCTION "outdate_polls"('blocker_id', 'blocked_id');
--> statement-breakpoint
CREATE TRIGGER "outdate_polls" AFTER DELETE ON "sign_ins"
  FOR EACH ROW EXECUTE FUNCTION "outdate_polls"('user_id');
