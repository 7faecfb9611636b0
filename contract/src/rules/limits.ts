export interface Range {
  min: number;
  max: number;
}

export const limits = {
  displayName: { min: 2, max: 40 },
  radiusKm: { min: 1, max: 50, usual: 15 },
  position: { min: 1, max: 40 },
  positionsPerSport: 10,
  venueName: { min: 1, max: 120 },
  durationMin: { min: 15, max: 480 },
  spots: { min: 1, max: 10 },
  payCents: { min: 500, max: 20_000 },
  notes: { min: 0, max: 300 },
  applicationMessage: { min: 0, max: 300 },
  chatMessage: { min: 1, max: 1000 },
  stars: { min: 1, max: 5 },
  reviewComment: { min: 0, max: 500 },
  statement: { min: 1, max: 1000 },
  supportNote: { min: 0, max: 1000 },
  addressQuery: { min: 0, max: 200 },
  shortestAddress: 2,
  pageSize: { min: 1, max: 100, usual: 30 },
  minPayoutCents: 1000,
  mbWayDailyCents: 100_000,
  nearbyAthletesKm: 15,
  raisesPerCallUp: 2,
  invitationsPerDay: 30,
  photoBytes: 15 * 1024 * 1024,
  photoMegapixels: 64,
  photoSide: 512,
} as const;
