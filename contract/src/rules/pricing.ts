export const feePercent = 10;

export interface Price {
  feeCents: number;
  totalCents: number;
}

/** The one price calculation, for the form's preview and for the charge. Rounds half up. */
export function priceFor(payCents: number, players: number): Price {
  const payTotalCents = payCents * players;
  const feeCents = Math.floor((payTotalCents * feePercent + 50) / 100);
  return { feeCents, totalCents: payTotalCents + feeCents };
}

/** The fee split between players, in order of acceptance. The earliest carry the spare cents. */
export function feeSlices(feeCents: number, players: number): number[] {
  const spareCents = feeCents % players;
  const evenSlice = (feeCents - spareCents) / players;
  return Array.from({ length: players }, (_, place) => evenSlice + (place < spareCents ? 1 : 0));
}
