-- A call-up's audience is read from this index alone. The home narrows it to one ring of a wave.
CREATE INDEX "athlete_reach_area" ON "athlete_reach" USING gist ("area", point("lng", "lat"))
  INCLUDE ("lat", "lng", "user_id", "sport_bits", "radius_km");
--> statement-breakpoint
-- Nearby athletes walks each zone from the best reputation down, and stops when its page is full.
CREATE INDEX "users_discoverable" ON "users" ("home_zone", "reputation", "id")
  INCLUDE ("home_cell_lat", "home_cell_lng", "sport_bits")
  WHERE "discoverable" AND "suspended_at" IS NULL AND "sport_bits" <> 0;
