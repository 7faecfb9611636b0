import { SECOND_MS } from '@reforco/contract';
import type { CallbackSubject } from '@reforco/server/money/provider/payment-provider';
import type { Faults } from './faults';
import { SIGNATURE_HEADER, signatureOf } from './protocol';

/** Carries the bank's callbacks to the merchant, as badly as it is told to. */
export class Courier {
  private heldBack?: CallbackSubject;
  private readonly onTheWay = new Set<Promise<void>>();

  constructor(private readonly callbackUrl: () => string) {}

  /** Resolves once the merchant has answered. One that does not answer is not called again. */
  async send(subject: CallbackSubject, manner: Faults['callbacks']): Promise<void> {
    const delivery = this.deliver(this.dueWith(subject, manner));
    this.onTheWay.add(delivery);
    await delivery;
    this.onTheWay.delete(delivery);
  }

  sendHeldBack(): Promise<void> {
    return this.deliver(this.takeHeldBack());
  }

  get isBusy(): boolean {
    return this.onTheWay.size > 0;
  }

  private dueWith(subject: CallbackSubject, manner: Faults['callbacks']): CallbackSubject[] {
    if (manner === 'drop') return [];
    if (manner === 'repeat') return [subject, subject, subject];
    if (manner !== 'reorder' || this.heldBack) return [subject, ...this.takeHeldBack()];
    this.heldBack = subject;
    return [];
  }

  private takeHeldBack(): CallbackSubject[] {
    const subjects = this.heldBack ? [this.heldBack] : [];
    this.heldBack = undefined;
    return subjects;
  }

  private async deliver(subjects: CallbackSubject[]): Promise<void> {
    for (const { kind, id } of subjects) {
      const body = JSON.stringify({ kind, id });
      await fetch(this.callbackUrl(), {
        method: 'POST',
        headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: signatureOf(body) },
        body,
        signal: AbortSignal.timeout(10 * SECOND_MS),
      })
        .then((response) => response.text())
        .catch(() => undefined);
    }
  }
}
