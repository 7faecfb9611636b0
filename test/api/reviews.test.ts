import { describe, expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import { noticesOf } from '../support/books';
import type { Json, User } from '../support/client';

const world = await startWorld();

const pathOf = (callUp: Json) => `/call-ups/${callUp.id}/reviews`;
const review = (author: User, callUp: Json, target: User, stars = 5, comment?: string) =>
  author.post(pathOf(callUp), { targetId: target.id, stars, comment });
const refusal = async (author: User, callUp: Json, target: User, changes: Json = {}) =>
  author.refused('POST', pathOf(callUp), { targetId: target.id, stars: 5, ...changes });

describe('reviews', () => {
  test('both sides review once, and the profile shows it at once', async () => {
    const {
      organizer,
      athletes: [athlete],
      callUp,
    } = await world.completedCallUp({ spots: 1 });
    const written = await review(athlete, callUp, organizer, 4, '  Boa organização <b>⚽</b> ');
    expect(written).toMatchObject({
      authorId: athlete.id,
      authorName: 'Tiago Matos',
      targetId: organizer.id,
      stars: 4,
      comment: 'Boa organização <b>⚽</b>',
    });
    expect(await refusal(athlete, callUp, organizer)).toMatchObject({
      status: 409,
      code: 'already_reviewed',
    });
    expect(await athlete.get(`/users/${organizer.id}`)).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
      reviews: [written],
    });
    expect(await noticesOf(organizer)).toContain('reviewed');

    await review(organizer, callUp, athlete, 2);
    expect(await athlete.get('/me')).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  });

  test('reviews sent together all count, each once, and page without a gap', async () => {
    const { organizer, athletes, callUp } = await world.completedCallUp({ spots: 4 });
    const answers = await Promise.all(
      [...athletes, ...athletes].map((athlete, place) =>
        athlete.request('POST', pathOf(callUp), { targetId: organizer.id, stars: (place % 4) + 2 }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([
      201, 201, 201, 201, 409, 409, 409, 409,
    ]);
    expect(await organizer.get('/me')).toMatchObject({ ratingAvg: 3.5, ratingCount: 4 });

    const first = await organizer.get(`/users/${organizer.id}/reviews?limit=3`);
    const second = await organizer.get(`/users/${organizer.id}/reviews?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ stars }) => stars).sort()).toEqual([
      2, 3, 4, 5,
    ]);
  });

  test('they run only between the organizer and those who played or were absent', async () => {
    const { organizer, athletes, callUp, bookings } = await world.paidCallUp({ spots: 3 });
    const [played, absent, refunded] = athletes;
    const [support, stranger] = await Promise.all([world.support(), world.signUp()]);
    await world.advanceTo(callUp.startsAt, 60);
    await organizer.post(`/bookings/${bookings[0].id}/confirm`);
    expect(await refusal(played, callUp, organizer)).toMatchObject({ code: 'reviews_not_open' });

    for (const [place, verdict] of [
      [1, 'no_show'],
      [2, 'refund'],
    ] as const) {
      const { id } = await organizer.post(`/bookings/${bookings[place].id}/disputes`, {
        reason: 'Faltou',
      });
      await support.post(`/admin/disputes/${id}/resolve`, { verdict });
    }
    const strangers = [
      [played, absent],
      [refunded, organizer],
      [organizer, refunded],
      [stranger, organizer],
      [organizer, stranger],
      [organizer, organizer],
      [played, played],
    ];
    for (const [author, target] of strangers)
      expect(await refusal(author, callUp, target)).toMatchObject({ code: 'not_reviewable' });
    expect(await review(absent, callUp, organizer)).toMatchObject({ stars: 5 });
    expect(await review(organizer, callUp, absent, 1)).toMatchObject({ stars: 1 });
  });

  test('they close exactly 14 days after completion', async () => {
    const {
      organizer,
      athletes: [athlete],
      callUp,
    } = await world.completedCallUp({ spots: 1 });
    const [{ completed_at }] = await world.sql('select completed_at from call_ups where id = $1', [
      callUp.id,
    ]);
    const closing = completed_at.getTime() + 14 * 24 * 3_600_000;
    await world.runAt(new Date(closing - 1), () => review(athlete, callUp, organizer));
    expect(
      await world.runAt(new Date(closing), () => refusal(organizer, callUp, athlete)),
    ).toMatchObject({ code: 'reviews_closed' });
  });

  test('stars and comments keep to their limits, and a block dodges no review', async () => {
    const {
      organizer,
      athletes: [athlete],
      callUp,
    } = await world.completedCallUp({ spots: 1 });
    for (const stars of [0, 6, 4.5, null])
      expect((await refusal(athlete, callUp, organizer, { stars })).fields).toEqual({
        stars: 'Choose from 1 to 5 stars',
      });
    expect(
      (await refusal(athlete, callUp, organizer, { comment: 'a'.repeat(501) })).fields,
    ).toEqual({ comment: 'Use at most 500 characters' });

    await organizer.put(`/me/blocks/${athlete.id}`);
    const comment = '👎'.repeat(500);
    expect(await review(athlete, callUp, organizer, 1, comment)).toMatchObject({ comment });
  });
});

describe('a public profile', () => {
  test('shows the record and nothing private', async () => {
    const {
      organizer,
      athletes: [athlete],
    } = await world.completedCallUp({ spots: 1 });
    await organizer.put(`/me/favourites/${athlete.id}`);
    expect(await organizer.get(`/users/${athlete.id}`)).toEqual({
      id: athlete.id,
      displayName: 'Tiago Matos',
      photoUrl: null,
      ratingAvg: 0,
      ratingCount: 0,
      matchesPlayed: 1,
      noShows: 0,
      dropOuts: 0,
      lateCancellations: 0,
      unpaidCallUps: 0,
      sports: [{ sport: 'soccer', positions: [], level: 'intermediate' }],
      reviews: [],
      favourite: true,
      blocked: false,
      deleted: false,
      createdAt: expect.any(String),
    });
    expect(await athlete.get(`/users/${organizer.id}`)).toMatchObject({ favourite: false });
  });

  test('does not exist before it is set up', async () => {
    const [viewer, newcomer] = await Promise.all([world.signUp(), world.signIn()]);
    for (const path of [`/users/${newcomer.id}`, `/users/${newcomer.id}/reviews`, '/users/nobody'])
      expect(await viewer.refused('GET', path)).toMatchObject({ status: 404 });
  });
});
