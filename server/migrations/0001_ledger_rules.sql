-- A posting is the entries that one statement inserts under one key. Each needs a line 1,
-- so the primary key refuses both a repeated key and additions to an earlier posting.
CREATE FUNCTION book_postings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change record;
BEGIN
  IF EXISTS (
    SELECT FROM new_entries GROUP BY posting_key HAVING sum(amount_cents) <> 0 OR min(line) <> 1
  ) THEN
    RAISE check_violation USING MESSAGE = 'a posting must be whole and sum to zero';
  END IF;

  FOR change IN
    SELECT user_id,
      coalesce(sum(amount_cents) FILTER (WHERE account = 'available'), 0) AS available_cents,
      coalesce(sum(amount_cents) FILTER (WHERE account = 'pending'), 0) AS pending_cents
    FROM new_entries WHERE user_id IS NOT NULL GROUP BY user_id ORDER BY user_id
  LOOP
    INSERT INTO wallets (user_id) VALUES (change.user_id) ON CONFLICT DO NOTHING;
    UPDATE wallets
    SET available_cents = available_cents + change.available_cents,
      pending_cents = pending_cents + change.pending_cents
    WHERE user_id = change.user_id;
  END LOOP;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER book_postings AFTER INSERT ON ledger_entries
  REFERENCING NEW TABLE AS new_entries FOR EACH STATEMENT EXECUTE FUNCTION book_postings();
--> statement-breakpoint
CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE restrict_violation USING MESSAGE = 'ledger entries cannot be changed or removed';
END $$;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
