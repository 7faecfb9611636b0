import { describe, expect, test } from 'vitest';
import { balancesOf, noticesOf, startAuditedWorld, transactionsOf } from '../support/books';
import type { User } from '../support/client';

const world = await startAuditedWorld();

const accountOf = async (user: User) => (await user.get('/wallet')).payoutAccount;

describe('the payout account', () => {
  test('is made ready, and unready again, by the provider alone', async () => {
    const user = await world.signUp();
    expect((await accountOf(user)).state).toBe('none');

    expect((await user.post('/wallet/payout-account')).url).toContain('/onboarding/');
    await world.anonymous.get('/provider/return');
    await world.advance(0);
    expect((await accountOf(user)).state).toBe('pending');
    expect((await world.mailTo(user.email))[0].subject).toBe('Your bank account is being set up');

    await world.bankDecides('accounts', user.id);
    expect(await accountOf(user)).toEqual({ state: 'ready', lastDigits: '0154' });
    expect((await user.get('/me')).payoutReady).toBe(true);

    await world.bankFaults({ callbacks: 'repeat' });
    await world.bankDecides('accounts', user.id, 'failed');
    expect((await user.get('/me')).payoutReady).toBe(false);
    expect(await noticesOf(user)).toEqual(['payout_account_refused', 'payout_account_ready']);
  });

  test('needs a recent sign-in', async () => {
    const user = await world.signUp();
    await world.sql(
      "update sign_ins set proved_at = now() - interval '1 hour' where user_id = $1",
      [user.id],
    );

    expect((await user.refused('POST', '/wallet/payout-account')).code).toBe(
      'recent_sign_in_required',
    );
  });

  test('is not started while the provider is down, and is found ready with no callback', async () => {
    const user = await world.signUp();
    await world.bankFaults({ service: 'down' });
    expect((await user.refused('POST', '/wallet/payout-account')).code).toBe(
      'provider_unavailable',
    );
    expect((await accountOf(user)).state).toBe('none');

    await world.bankFaults({ service: 'up', callbacks: 'drop' });
    await user.post('/wallet/payout-account');
    await world.advance(0);
    await world.bankDecides('accounts', user.id);
    await world.advance(1);

    expect((await accountOf(user)).state).toBe('ready');
  });
});

describe('a withdrawal', () => {
  test('is checked for the minimum, then the balance, then the account', async () => {
    const [athlete] = (await world.completedCallUp({ spots: 1 })).athletes;
    const answerTo = async (amountCents: number) =>
      (await athlete.refused('POST', '/wallet/withdrawals', { amountCents })).message;

    expect(await answerTo(999)).toBe('Minimum withdrawal is €10');
    expect(await answerTo(1501)).toBe('You have only €15.00 available');
    expect(await answerTo(2 ** 40)).toBe('You have only €15.00 available');
    expect(await answerTo(1500)).toBe('Set up your bank account first');
    expect(await transactionsOf(athlete)).toEqual(['release done 1500', 'hold done 1500']);
  });

  test('sent many times under one key is made once, and two cannot spend one balance', async () => {
    const athlete = await world.athleteWith(2500);
    const withdraw = (key: string) =>
      athlete.request(
        'POST',
        '/wallet/withdrawals',
        { amountCents: 1000 },
        { 'idempotency-key': key },
      );

    const repeats = await Promise.all(['a', 'a', 'a'].map(withdraw));
    const rivals = await Promise.all(['b', 'c', 'd'].map(withdraw));

    expect(repeats.map(({ body }) => body.id)).toEqual(Array(3).fill(repeats[0].body.id));
    expect(rivals.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    expect((await balancesOf(athlete)).availableCents).toBe(500);
  });

  test.each([
    { when: 'fails', outcomes: ['failed'], notices: ['payout_failed'] },
    {
      when: 'is returned',
      outcomes: ['succeeded', 'failed', 'failed'],
      notices: ['payout_failed', 'payout_sent'],
    },
  ] as const)('that $when is credited back once', async ({ outcomes, notices }) => {
    const athlete = await world.athleteWith(1500);
    const payout = await athlete.post('/wallet/withdrawals', { amountCents: 1200 });
    expect(payout).toMatchObject({ type: 'withdrawal', state: 'pending' });
    expect((await balancesOf(athlete)).availableCents).toBe(300);

    for (const outcome of outcomes) await world.bankDecides('payouts', payout.id, outcome);

    expect((await balancesOf(athlete)).availableCents).toBe(1500);
    expect((await transactionsOf(athlete)).slice(0, 2)).toEqual([
      'withdrawal_failed done 1200',
      'withdrawal failed 1200',
    ]);
    expect((await noticesOf(athlete)).filter((kind) => /^payout_(sent|failed)/.test(kind))).toEqual(
      notices,
    );
  });
});

test('transactions come in pages, newest first, naming the game and the other party', async () => {
  const athlete = await world.athleteWith(1500);
  await athlete.post('/wallet/withdrawals', { amountCents: 1500 });

  const first = await athlete.get('/wallet/transactions?limit=2');
  const second = await athlete.get(`/wallet/transactions?limit=2&cursor=${first.nextCursor}`);

  expect(first.items).toMatchObject([
    { type: 'withdrawal', counterpartName: null },
    { type: 'release', sport: 'soccer', counterpartName: 'Rui Lopes' },
  ]);
  expect(second).toMatchObject({ items: [{ type: 'hold' }], nextCursor: null });
  expect((await athlete.refused('GET', '/wallet/transactions?cursor=x')).code).toBe('bad_cursor');
});

test("the yearly statement suits a Portuguese Excel, and users' text stays text", async () => {
  const organizer = await world.signUp({ displayName: '@Zé; "Mister"' });
  const athlete = await world.signUp();
  const venues = ['=1+1', '5-1', 'Pavilhão'];
  for (const [place, venueName] of venues.entries()) {
    const startsAt = await world.hoursFromNow(2 + 2 * place);
    const callUp = await world.publish(organizer, {
      venueName,
      startsAt,
      spots: 1,
      payCents: 1250,
    });
    await world.recruit(organizer, callUp, athlete);
    await world.pay(organizer, callUp);
  }
  const year = (await world.now()).getUTCFullYear() + 1;
  await world.advanceTo(`${year}-03-01T12:00:00Z`);

  const response = await fetch(`${athlete.baseUrl}/wallet/statement.csv?year=${year}`, {
    headers: { authorization: `Bearer ${athlete.token}`, 'accept-language': 'pt' },
  });
  const [heading, ...lines] = Buffer.from(await response.arrayBuffer())
    .toString()
    .trimEnd()
    .split('\r\n');

  expect(response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(heading).toBe('\uFEFFRecebido;Jogo;Desporto;Local;Organizador;Valor (€);Referência');
  expect(lines).toHaveLength(3);
  for (const venue of ["'=1+1", "'5-1", 'Pavilhão'])
    expect(lines).toContainEqual(
      expect.stringContaining(`;Futebol;${venue};"'@Zé; ""Mister""";12,50;`),
    );
  expect(lines[0]).toMatch(`${year}-03-01;`);
  expect(await athlete.get(`/wallet/statement.csv?year=${year - 1}`)).not.toContain('12,50');
});
