import { randomUUID } from 'node:crypto';
import { Authenticator } from './authenticator';
import type { Json, User } from './client';
import { waitUntil } from './wait-until';
import type { World } from './world';

export const USER_ROLES = ['stranger', 'applicant', 'athlete', 'organizer', 'admin'] as const;
type UserRole = (typeof USER_ROLES)[number];
export type Role = UserRole | 'anonymous';

const START_INTERVAL_MS = 2 * 3_600_000;

/** Returns coordinates whose digits are unique to `role`, so that tests can search for leaks. */
export function getHomeCoordinates(role: UserRole) {
  const index = USER_ROLES.indexOf(role);
  return { lat: Number(`38.72${index}3917`), lng: Number(`-9.14${index}8261`) };
}

/** One user per role, and factories for records in each state that involve those users. */
export class RoleFixture {
  private lastStartMs = 0;

  private constructor(
    readonly world: World,
    readonly users: Record<UserRole, User>,
  ) {}

  static async create(world: World) {
    const entries = await Promise.all(
      USER_ROLES.map(async (role) => [
        role,
        await world.signUp({ home: getHomeCoordinates(role) }),
      ]),
    );
    const users = Object.fromEntries(entries);
    await world.sql('update users set admin = true where id = $1', [users.admin.id]);
    return new RoleFixture(world, users);
  }

  /** `athlete` is accepted and `applicant` has applied. Start times never overlap. */
  async createOpenCallUp() {
    const { organizer, athlete, applicant } = this.users;
    const nowMs = (await this.world.now()).getTime();
    this.lastStartMs = Math.max(this.lastStartMs, nowMs) + START_INTERVAL_MS;
    const callUp = await this.world.publish(organizer, {
      startsAt: new Date(this.lastStartMs).toISOString(),
    });
    const acceptedApplication = await this.world.recruit(organizer, callUp, athlete);
    const pendingApplication = await applicant.post(`/call-ups/${callUp.id}/applications`);
    return { callUp, acceptedApplication, pendingApplication };
  }

  async createPaidCallUp() {
    const { callUp, acceptedApplication } = await this.createOpenCallUp();
    const payment = await this.world.pay(this.users.organizer, callUp);
    const { bookings } = await this.users.organizer.get(`/call-ups/${callUp.id}`);
    return { callUp, acceptedApplication, payment, booking: bookings[0] };
  }

  async createDropOut() {
    const game = await this.createPaidCallUp();
    await this.users.athlete.post(`/applications/${game.acceptedApplication.id}/withdraw`);
    return game;
  }

  async createPlayedCallUp() {
    const game = await this.createPaidCallUp();
    await this.world.advanceTo(game.callUp.startsAt, game.callUp.durationMin);
    return game;
  }

  async createCompletedCallUp() {
    const game = await this.createPlayedCallUp();
    await this.users.organizer.post(`/bookings/${game.booking.id}/confirm`);
    return game;
  }

  async createDispute() {
    const { booking } = await this.createPlayedCallUp();
    return this.users.organizer.post(`/bookings/${booking.id}/disputes`, {
      reason: 'Não apareceu',
    });
  }

  async createStuckRefund() {
    await this.world.console.post('/bank/faults', { refunds: 'fail' });
    const { callUp } = await this.createDropOut();
    const stuckRefund = await waitUntil(async () => {
      const { items } = await this.users.admin.get('/admin/stuck-money');
      return items.find(({ callUpId }: Json) => callUpId === callUp.id);
    });
    await this.world.console.delete('/bank/faults');
    return stuckRefund;
  }

  async createReport() {
    const reportedUser = await this.world.signUp();
    const report = await this.users.stranger.post('/reports', {
      subject: 'user',
      subjectId: reportedUser.id,
      reason: 'scam',
    });
    return { reportedUser, report };
  }

  async createSuspendedUser() {
    const { reportedUser, report } = await this.createReport();
    const decision = { action: 'suspend', note: 'Burla' };
    await this.users.admin.post(`/admin/reports/${report.id}/resolve`, decision);
    return reportedUser;
  }

  /** Returns a WebAuthn registration response for `athlete`, not yet sent to the server. */
  async createPasskeyRegistration() {
    const authenticator = new Authenticator(this.world.anonymous.baseUrl);
    const options = await this.users.athlete.post('/auth/passkeys/options');
    return { authenticator, registration: authenticator.create(options) };
  }

  async createPasskey() {
    const { authenticator, registration } = await this.createPasskeyRegistration();
    const passkey = await this.users.athlete.post('/auth/passkeys', registration);
    return { authenticator, passkey };
  }

  async requestSignInCode(email = `${randomUUID()}@example.pt`) {
    await this.world.anonymous.post('/auth/codes', { email });
    return { email, code: await this.world.latestCode(email) };
  }

  /** Triggers a mail to `organizer`, and returns the path parameters of its unsubscribe link. */
  async createUnsubscribeLink() {
    await this.createOpenCallUp();
    const [, userId, topic, signature] = await waitUntil(
      async () => {
        await this.world.advance(1);
        const mails = await this.world.mailTo(this.users.organizer.email);
        const text = mails.map((mail) => mail.text).join('\n');
        return /\/unsubscribe\/([\w-]+)\/(\w+)\/([\w-]+)/.exec(text);
      },
      { intervalMs: 300 },
    );
    return { userId, topic, signature };
  }
}
