import { randomUUID } from 'node:crypto';
import { withClient } from '@reforco/dev/server/database';
import { Client, type Json, User } from './client';
import { buildMbWayPayment } from './mb-way';
import { waitUntil } from './wait-until';
import { lisbon } from './places';

type Outcome = 'succeeded' | 'failed';

export interface Addresses {
  PORT: string;
  DEV_CONSOLE_PORT: string;
  DATABASE_URL: string;
}

/** A running server and its dev console, with the steps that tests keep taking. */
export class World {
  readonly anonymous: Client;
  readonly console: Client;

  constructor(readonly addresses: Addresses) {
    this.anonymous = new Client(`http://127.0.0.1:${addresses.PORT}`);
    this.console = new Client(`http://127.0.0.1:${addresses.DEV_CONSOLE_PORT}`);
  }

  async sql(text: string, values?: unknown[]): Promise<Json[]> {
    return (await withClient(this.addresses.DATABASE_URL, (client) => client.query(text, values)))
      .rows;
  }

  async now() {
    return new Date((await this.console.get('/clock')).now);
  }

  /** Moves the clock, and waits for the work that falls due. With 0, only the waiting. */
  async advance(minutes: number) {
    await this.console.post('/clock', { advanceMinutes: minutes });
  }

  async advanceTo(instant: string | Date, plusMinutes = 0) {
    const aheadMs = new Date(instant).getTime() - (await this.now()).getTime();
    await this.advance(Math.max(0, aheadMs / 60_000 + plusMinutes));
  }

  async hoursFromNow(hours: number) {
    return new Date((await this.now()).getTime() + hours * 3_600_000).toISOString();
  }

  async mailTo(email: string): Promise<Json[]> {
    return (await this.console.get(`/mail?to=${encodeURIComponent(email)}`)).items;
  }

  async latestCode(email: string): Promise<string> {
    return waitUntil(async () =>
      (await this.mailTo(email)).map(({ text }) => /^\d{6}$/m.exec(text)?.[0]).find(Boolean),
    );
  }

  async signIn(email = `${randomUUID()}@example.pt`) {
    await this.anonymous.post('/auth/codes', { email });
    const { token, userId } = await this.anonymous.post('/auth/sign-in', {
      email,
      code: await this.latestCode(email),
    });
    return new User(this.anonymous.baseUrl, token, userId, email);
  }

  /** A new user with a profile: by default, a soccer player in Lisbon. */
  async signUp({
    displayName = 'Tiago Matos',
    home = lisbon,
    radiusKm = 15,
    sports = ['soccer'],
  } = {}) {
    const user = await this.signIn();
    await user.put('/me/profile', {
      displayName,
      homeLat: home.lat,
      homeLng: home.lng,
      radiusKm,
      sports: sports.map((sport) => ({ sport, positions: [], level: 'intermediate' })),
    });
    return user;
  }

  support() {
    return this.signIn('support@reforco.test');
  }

  /** Two soccer spots at €15 in Lisbon, two days from now. */
  async newCallUp(changes: Json = {}) {
    return {
      sport: 'soccer',
      position: 'goalkeeper',
      venueName: 'Campo da Boavista',
      ...lisbon,
      startsAt: await this.hoursFromNow(48),
      durationMin: 60,
      spots: 2,
      payCents: 1500,
      ...changes,
    };
  }

  async publish(organizer: User, changes: Json = {}) {
    return organizer.post('/call-ups', await this.newCallUp(changes));
  }

  /** Has the athlete apply and the organizer accept. Gives the application. */
  async recruit(organizer: User, callUp: Json, athlete: User) {
    const application = await athlete.post(`/call-ups/${callUp.id}/applications`);
    return organizer.post(`/applications/${application.id}/accept`);
  }

  /** Decides something at the bank, as soon as the server has asked for it. */
  async bankDecides(
    kind: 'payments' | 'payouts' | 'accounts',
    id: string,
    outcome: Outcome = 'succeeded',
  ) {
    await waitUntil(() => this.console.post(`/bank/${kind}/${id}`, { outcome }).then(() => true));
  }

  /** Pays by MB Way, and gives the payment once it is settled. */
  async pay(organizer: User, callUp: Json, outcome: Outcome = 'succeeded') {
    const { id } = await organizer.post('/payments', buildMbWayPayment(callUp));
    await this.bankDecides('payments', id, outcome);
    return waitUntil(async () => {
      const payment = await organizer.get(`/payments/${id}`);
      return payment.state !== 'pending' && payment;
    });
  }

  /** A new organizer's call-up, with a new athlete accepted for every spot. */
  async filledCallUp(changes: Json = {}) {
    const organizer = await this.signUp({ displayName: 'Rui Lopes', sports: [] });
    const callUp = await this.publish(organizer, changes);
    const names = ['Tiago Matos', 'Inês Faria', 'Nuno Reis'];
    const athletes = await Promise.all(
      Array.from({ length: callUp.spots }, (_, place) =>
        this.signUp({ displayName: names[place] ?? `Atleta ${place + 1}`, sports: [callUp.sport] }),
      ),
    );
    const applications = [];
    for (const athlete of athletes)
      applications.push(await this.recruit(organizer, callUp, athlete));
    return { organizer, callUp, athletes, applications };
  }

  /** The same, paid. `bookings` are in the order of `athletes`. */
  async paidCallUp(changes: Json = {}) {
    const game = await this.filledCallUp(changes);
    const payment = await this.pay(game.organizer, game.callUp);
    const detail = await game.organizer.get(`/call-ups/${game.callUp.id}`);
    const bookings = game.athletes.map(({ id }) =>
      detail.bookings.find(({ athleteId }: Json) => athleteId === id),
    );
    return { ...game, payment, bookings };
  }

  /** The same, played and confirmed. Moves the clock past the match. */
  async completedCallUp(changes: Json = {}) {
    const game = await this.paidCallUp(changes);
    await this.advanceTo(game.callUp.startsAt, game.callUp.durationMin);
    for (const { id } of game.bookings) await game.organizer.post(`/bookings/${id}/confirm`);
    return game;
  }

  async setUpPayouts(user: User) {
    await user.post('/wallet/payout-account');
    await this.bankDecides('accounts', user.id);
    await waitUntil(async () => (await user.get('/me')).payoutReady);
  }
}
