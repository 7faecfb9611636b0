-- One index for each bit of sport_bits. A call-up's audience is read from its sport's index alone,
-- where the home narrows it to one ring of a wave.
DO $$
BEGIN
  FOR bit_index IN 0..7 LOOP
    EXECUTE format(
      'CREATE INDEX %I ON "athlete_reach" USING gist ("area", point("lng", "lat"))
        INCLUDE ("lat", "lng", "user_id", "radius_km") WHERE "sport_bits" & %s <> 0',
      'athlete_reach_sport_' || bit_index, 1 << bit_index
    );
  END LOOP;
END $$;
--> statement-breakpoint
-- Nearby athletes walks each zone from the best reputation down, and stops when its page is full.
CREATE INDEX "users_discoverable" ON "users" ("home_zone", "reputation", "id")
  INCLUDE ("home_cell_lat", "home_cell_lng", "sport_bits")
  WHERE "discoverable" AND "suspended_at" IS NULL AND "sport_bits" <> 0;
