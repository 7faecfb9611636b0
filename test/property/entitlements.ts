import type { Json } from '../support/client';

/**
 * Whose each cent should be, worked out from the actions that succeeded. It shares no code with
 * the server, so that a wrong rule there cannot agree with itself here.
 */
export class Entitlements {
  private readonly absences = new Set<string>();
  private readonly cancellations = new Map<string, 'early' | 'late'>();
  /** Cents that left by another way than the bank, by payment or user. */
  private readonly elsewhere = new Map<string, number>();

  plays({ call_up_id, athlete_id }: Json, isPaid: boolean) {
    this.absences[isPaid ? 'delete' : 'add'](call_up_id + athlete_id);
  }

  cancelled({ id, minutes_ahead }: Json) {
    this.cancellations.set(id, minutes_ahead >= 24 * 60 ? 'early' : 'late');
  }

  leftElsewhere(id: string, cents: number) {
    this.elsewhere.set(id, this.centsElsewhere(id) + cents);
  }

  centsElsewhere(id: string) {
    return this.elsewhere.get(id) ?? 0;
  }

  /** What a booking leaves with its athlete and with us, once everything is over. */
  of({ call_up_id, athlete_id, pay_cents, athlete_ids }: Json) {
    const players = athlete_ids.length;
    const wholeFee = Math.round((pay_cents * players) / 10);
    const fee = Math.ceil((wholeFee - athlete_ids.indexOf(athlete_id)) / players);
    const cancellation = this.cancellations.get(call_up_id);
    if (this.absences.has(call_up_id + athlete_id) || cancellation === 'early')
      return { pay: 0, fee: 0 };
    return { pay: cancellation ? 0 : pay_cents, fee };
  }
}
