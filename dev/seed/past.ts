import { DAY_MS, shifted } from '@reforco/contract';
import type { Bank } from '@reforco/test/bank/bank';
import { runDueWork } from '../server/due-work';
import type { Parts } from '../server/parts';
import { arrangedGames } from './arranged-games';
import type { Cast } from './cast';
import { names } from './people';
import { type Story, storyOf } from './story';

/** What people do between games. */
async function* everydayLife(cast: Cast, bank: Bank, today: Date): Story {
  yield shifted(today, -40 * DAY_MS);
  for (const name of names) await cast.idOf(name);

  yield shifted(today, -10 * DAY_MS);
  for (const name of ['tiago', 'ines'] as const)
    await cast.call('rui', 'addFavourite', { params: { userId: await cast.idOf(name) } });
  await cast.call('tiago', 'startPayoutOnboarding');
  await bank.endOnboarding(await cast.idOf('tiago'), 'succeeded');

  yield shifted(today, -9 * DAY_MS);
  await cast.call('tiago', 'withdraw', { body: { amountCents: 4000 } });

  yield shifted(today, -3 * DAY_MS);
  for (const name of names) await cast.call(name, 'markAllNotificationsRead');

  yield shifted(today, -DAY_MS);
  await cast.call('ana', 'report', {
    body: {
      subject: 'user',
      subjectId: await cast.idOf('nuno'),
      reason: 'other',
      details: 'Pediu-me para lhe pagar por fora da aplicação.',
    },
  });
}

/** Winds the clock back, and lives through every story in order of time up to the present. */
export async function playThePast(parts: Parts, cast: Cast): Promise<void> {
  const { clock, bank } = parts;
  const today = clock.now();

  async function goTo(instant: Date): Promise<void> {
    await runDueWork(parts);
    await clock.advance(instant.getTime() - clock.now().getTime());
  }

  await bank.setFaults({ payments: 'succeed', payouts: 'succeed' });
  const waiting: { story: Story; until: Date }[] = [];
  async function resume(story: Story): Promise<void> {
    const { done, value } = await story.next();
    if (!done) waiting.push({ story, until: value });
    waiting.sort((a, b) => a.until.getTime() - b.until.getTime());
  }

  await resume(everydayLife(cast, bank, today));
  for (const game of arrangedGames) await resume(storyOf(cast, game, today));
  for (let next = waiting.shift(); next; next = waiting.shift()) {
    await goTo(next.until);
    await resume(next.story);
  }
  await goTo(today);
}
