import { beforeEach, describe, expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import type { Json, User } from '../support/client';
import { kindsTold } from '../support/inbox';
import { kmNorthOf, lisbon, pontaDelgada, porto } from '../support/places';

const world = await startWorld();

/** Oldest first, once all that is due has gone out. */
async function noticesMailedTo(user: User) {
  await world.advance(0);
  return (await world.mailTo(user.email)).filter(({ text }) => !/^\d{6}$/m.test(text)).reverse();
}

const subjectsFor = async (user: User) =>
  (await noticesMailedTo(user)).map(({ subject }) => subject);

async function advanceToHourUtc(hour: number, daysAhead: number) {
  const then = new Date(await world.hoursFromNow(24 * daysAhead));
  then.setUTCHours(hour, 0, 0, 0);
  await world.advanceTo(then);
}

/** Returns at once, since there is always something after the very start. */
const poll = (user: User) => user.get('/notifications?after=0&wait=1');

beforeEach(() => advanceToHourUtc(12, 3));

describe('notices', () => {
  test('go by mail to those whose app is closed', async () => {
    const { organizer, callUp, athletes, applications } = await world.paidCallUp();
    await athletes[1].post(`/applications/${applications[1].id}/withdraw`, {
      seenState: 'accepted',
    });
    await organizer.post(`/call-ups/${callUp.id}/cancel`);
    const disputed = await world.paidCallUp({ spots: 1, sport: 'futsal' });
    await world.advanceTo(disputed.callUp.startsAt, 1);
    await disputed.organizer.post(`/bookings/${disputed.bookings[0].id}/disputes`, {
      reason: 'Faltou',
    });

    expect(await subjectsFor(organizer)).toEqual(
      expect.arrayContaining(['Tiago Matos applied', 'Inês Faria dropped out']),
    );
    expect(await subjectsFor(athletes[0])).toEqual(
      expect.arrayContaining([
        'You were accepted',
        'The game is paid: €15.00 is held for you',
        'The call-up was cancelled',
      ]),
    );
    expect(await subjectsFor(disputed.athletes[0])).toContain('The organizer reported a problem');
  });

  test('are not mailed to an app that stays open, but are if it has just closed', async () => {
    const [organizer, first, second] = await Promise.all(
      ['Rui Lopes', 'Ana Melo', 'Nuno Reis'].map((displayName) => world.signUp({ displayName })),
    );
    const callUp = await world.publish(organizer);
    await poll(organizer);
    await first.post(`/call-ups/${callUp.id}/applications`);
    await world.advance(1);
    await poll(organizer);
    await second.post(`/call-ups/${callUp.id}/applications`);
    expect(await subjectsFor(organizer)).toEqual([]);

    await world.advance(2);
    expect(await subjectsFor(organizer)).toEqual(['Nuno Reis applied']);
  });

  test('about the account are mailed whatever the toggles, even to an open app', async () => {
    const user = await world.signUp();
    await user.patch('/me/preferences', { mutedByMail: ['money'], mutedInApp: ['money'] });
    await poll(user);
    await world.setUpPayouts(user);
    expect(await subjectsFor(user)).toContain('Your bank account is verified');
  });

  test('are in the reader’s language, keep names as text, and stop after one click', async () => {
    const [organizer, first, second] = await Promise.all(
      ['Rui Lopes', '<img src=x> Zé', 'Ana Melo'].map((displayName) =>
        world.signUp({ displayName }),
      ),
    );
    await organizer.patch('/me/preferences', { language: 'pt' });
    const callUp = await world.publish(organizer);
    await first.post(`/call-ups/${callUp.id}/applications`);
    await world.advance(0);
    const [mail] = world.stack.mailbox.list(organizer.email);
    expect(mail.subject).toBe('<img src=x> Zé candidatou-se');
    expect(mail.html).not.toContain('<img');
    expect(mail.text).toContain(`/c/${callUp.id}`);
    expect(mail.headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');

    const link = new URL(/List-Unsubscribe:\s+<(.+?)>/.exec(mail.headers.join('\n'))![1]).pathname;
    const muted = async () => (await organizer.get('/me')).mutedByMail;
    expect(await world.anonymous.get(link)).toContain('Deixar de receber');
    for (const altered of [link.replace(organizer.id, first.id), link.replace('roster', 'money')])
      expect((await world.anonymous.refused('POST', altered)).status).toBe(404);
    expect(await muted()).toEqual([]);

    for (const body of [new URLSearchParams(), new FormData()]) {
      body.set('List-Unsubscribe', 'One-Click');
      const answer = await fetch(organizer.baseUrl + link, { method: 'POST', body });
      expect(answer.status).toBe(200);
    }
    expect(await muted()).toEqual(['roster']);
    await second.post(`/call-ups/${callUp.id}/applications`);
    expect(await subjectsFor(organizer)).toHaveLength(1);
    expect(await kindsTold(organizer)).toEqual(['applied', 'applied']);
  });
});

test('a notice mail lists the game, its start and its venue', async () => {
  const { athletes } = await world.filledCallUp({ spots: 1, ...pontaDelgada });
  const [mail] = await noticesMailedTo(athletes[0]);
  expect(mail.text).toMatch(
    /Game: Soccer · Goalkeeper\nWhen: .+ \(Azores\)\nWhere: Campo da Boavista/,
  );
});

test('a truncated unsubscribe link gets a page that points to Settings', async () => {
  const { id } = await world.signUp();
  const { status, body } = await world.anonymous.request('GET', `/unsubscribe/${id}/roster/3f`);
  expect([status, body]).toEqual([404, expect.stringContaining('under Settings')]);
});

describe('a call-up', () => {
  const publish = async (changes: Json) =>
    world.publish(await world.signUp({ sports: [] }), changes);

  /** Basketball players `1@…` to `count@…`, every 40 m north of Porto. */
  function lineUp(count: number) {
    return world.sql(
      `with made as (
         insert into users (email, language, created_at)
         select n || '@fila.example', 'en', now() from generate_series(1, $1::int) n returning id, email)
       insert into athlete_reach (user_id, lat, lng, area, radius_km, sport_bits)
       select id, $2::float8 + split_part(email, '@', 1)::int * 0.04 / 111.195, $3, '(-9,41),(-8,42)', 15, 32
       from made`,
      [count, porto.lat, porto.lng],
    );
  }

  const placesMailed = () =>
    world.stack.mailbox
      .list()
      .filter(({ to }) => to.endsWith('@fila.example'))
      .map(({ to }) => parseInt(to))
      .sort((a, b) => a - b);

  test('goes out 50 at a time, nearest and most reliable first, for four waves', async () => {
    await lineUp(210);
    await world.sql("update users set no_shows = 3 where email = '30@fila.example'");
    await world.sql(
      "update users set rating_avg = 5, rating_count = 9 where email in ('70@fila.example', '210@fila.example')",
    );
    await publish({ sport: 'basketball', ...porto });

    await world.advance(0);
    const nearest = Array.from({ length: 50 }, (_, index) => index + 1);
    expect(placesMailed()).toEqual([...nearest.filter((place) => place !== 30), 70]);
    await world.advance(5);
    expect(placesMailed()).toHaveLength(50);

    const totals = [];
    for (let wave = 2; wave <= 5; wave++) {
      await world.advance(10);
      totals.push(placesMailed().length);
    }
    expect(totals).toEqual([100, 150, 200, 200]);
    expect(new Set(placesMailed()).size).toBe(200);
  });

  test('stops going out once it has two applicants for each spot', async () => {
    const callUp = await publish({ sport: 'tennis', spots: 1 });
    const mailed = [];
    for (let count = 0; count < 3; count++) {
      const athlete = await world.signUp({ sports: ['tennis'] });
      await world.advance(10);
      mailed.push((await subjectsFor(athlete)).length);
      await athlete.post(`/call-ups/${callUp.id}/applications`);
    }
    expect(mailed).toEqual([1, 1, 0]);
  });

  test('is not mailed to the far, the muted, the blocked, an open app or its organizer', async () => {
    const sports = ['volleyball'];
    const [reached, organizer, muted, blocker, present] = await Promise.all(
      Array.from({ length: 5 }, () => world.signUp({ sports })),
    );
    const far = await world.signUp({ sports, home: kmNorthOf(lisbon, 16) });
    await muted.patch('/me/preferences', { mutedByMail: ['callUps'] });
    await blocker.put(`/me/blocks/${organizer.id}`);
    await poll(present);
    await world.publish(organizer, { sport: 'volleyball' });

    expect(await subjectsFor(reached)).toEqual(['New call-up near you: €15.00']);
    for (const user of [organizer, muted, blocker, present, far])
      expect(await subjectsFor(user)).toEqual([]);
  });

  test('is one of at most three a day', async () => {
    const athlete = await world.signUp({ sports: ['padel'] });
    await Promise.all([1, 2, 3, 4].map(() => publish({ sport: 'padel' })));
    expect(await subjectsFor(athlete)).toHaveLength(3);
    await world.advance(24 * 60);
    expect(await subjectsFor(athlete)).toHaveLength(4);
  });

  test('waits for the morning at its venue', async () => {
    const islander = await world.signUp({ home: pontaDelgada });
    await advanceToHourUtc(1, 1);
    await publish(pontaDelgada);
    const hourThere = async () =>
      (await world.now()).toLocaleString('en-GB', { hour: 'numeric', timeZone: 'Atlantic/Azores' });

    while (Number(await hourThere()) < 8) {
      expect(await subjectsFor(islander)).toEqual([]);
      await world.advance(60);
    }
    expect(await subjectsFor(islander)).toHaveLength(1);
  });
});

test('reminders come once each: to pay, that the game is soon, and to confirm', async () => {
  const startsAt = await world.hoursFromNow(6);
  const unpaid = await world.filledCallUp({ startsAt, spots: 1 });
  const paid = await world.paidCallUp({ startsAt, spots: 1 });
  const prompt = await world.paidCallUp({ startsAt, spots: 1 });
  const remindersOf = async (user: User) =>
    (await kindsTold(user)).filter((kind) => kind.endsWith('_reminder'));

  await world.advanceTo(startsAt, -125);
  expect([await remindersOf(unpaid.organizer), await remindersOf(paid.organizer)]).toEqual([
    [],
    [],
  ]);
  for (const minutes of [-119, -45, 59]) await world.advanceTo(startsAt, minutes);
  expect(await remindersOf(paid.organizer)).toEqual(['game_reminder']);
  await prompt.organizer.post(`/bookings/${prompt.bookings[0].id}/confirm`);
  for (const minutes of [61, 600]) await world.advanceTo(startsAt, minutes);

  expect(await remindersOf(unpaid.organizer)).toEqual(['pay_reminder']);
  expect(await remindersOf(unpaid.athletes[0])).toEqual([]);
  expect(await remindersOf(paid.athletes[0])).toEqual(['game_reminder']);
  expect(await remindersOf(paid.organizer)).toEqual(['confirm_reminder', 'game_reminder']);
  expect(await remindersOf(prompt.organizer)).toEqual(['game_reminder']);
  expect(await subjectsFor(paid.organizer)).toContain('Confirm the match');
});

test('a call-up with two bookings gets one confirm reminder', async () => {
  const { organizer, callUp } = await world.paidCallUp({ spots: 2 });

  await world.advanceTo(callUp.startsAt, 61);

  const kinds = await kindsTold(organizer);
  expect(kinds.filter((kind) => kind === 'confirm_reminder')).toHaveLength(1);
});
