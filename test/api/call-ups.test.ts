import { expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
const world = await startWorld();
test('x', async () => {
  const { organizer, callUp } = await world.filledCallUp();
  await world.publish(organizer);
  const a = await world.signUp();
  console.log(await a.get('/call-ups'), await a.get('/call-ups/pins'), await organizer.get(`/call-ups/${callUp.id}/calendar.ics`));
  expect(1).toBe(1);
});
