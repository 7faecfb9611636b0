import { photoForm } from '../support/photos';
import { RoleFixture } from '../support/role-fixture';
import type { World } from '../support/world';

/** Calls the API until every table has rows. The athlete ends with €5 available and €30 pending. */
export async function fillEveryTable(world: World) {
  // Alert mails are not sent at night, so start at 09:00.
  await world.advanceTo(`${(await world.hoursFromNow(24)).slice(0, 10)}T09:00Z`);
  const fixture = await RoleFixture.create(world);
  const { organizer, athlete, stranger, admin } = fixture.users;

  const { callUp: completedCallUp } = await fixture.createCompletedCallUp();
  await athlete.post(`/call-ups/${completedCallUp.id}/reviews`, {
    targetId: organizer.id,
    stars: 4,
  });
  await world.setUpPayouts(athlete);
  await athlete.request(
    'POST',
    '/wallet/withdrawals',
    { amountCents: 1000 },
    { 'idempotency-key': 'a' },
  );
  await fixture.createDispute();
  const stuckRefund = await fixture.createStuckRefund();
  await admin.post(`/admin/stuck-money/${stuckRefund.id}/settle`, { action: 'retry' });
  await stranger.put(`/me/blocks/${(await fixture.createSuspendedUser()).id}`);

  const { callUp: paidCallUp } = await fixture.createPaidCallUp();
  await athlete.post(`/call-ups/${paidCallUp.id}/messages`, {
    clientId: 'a',
    text: 'Levo luvas 🧤',
  });
  await organizer.post(`/call-ups/${paidCallUp.id}/messages/read`);
  const { callUp: openCallUp } = await fixture.createOpenCallUp();
  await organizer.post(`/call-ups/${openCallUp.id}/invitations`, { athleteId: admin.id });
  await organizer.put(`/me/favourites/${athlete.id}`);
  await stranger.post(`/notifications/${(await stranger.get('/notifications')).items[0].id}/read`);
  await organizer.post('/notifications/read');

  await athlete.put('/me/photo', await photoForm());
  await world.advanceTo(paidCallUp.startsAt, -30);
  await fixture.createPasskey();
  await fixture.createPasskeyRegistration();
  await fixture.requestSignInCode();
}
