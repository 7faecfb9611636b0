import { Authenticator } from '../support/authenticator';
import { disputedCallUp } from '../support/disputes';
import { fromSource, startNode } from '../support/processes';
import { dropDatabase, throwawayEnvironment } from '../support/throwaway';
import { World } from '../support/world';

export async function startServer() {
  const environment = await throwawayEnvironment();
  const world = new World(environment);
  const server = startNode(fromSource('dev/server/main.ts'), environment);
  await server.ready(() => world.anonymous.get('/health'));
  async function stopServer() {
    await server.stop();
    await dropDatabase(environment.DATABASE_URL);
  }
  return { world, stopServer };
}

/** Creates content for every screen. Both platforms read it concurrently, so no test changes it. */
export async function createScenario(world: World) {
  const { dispute } = await disputedCallUp(world);
  const { organizer, athletes, callUp, payment } = await world.completedCallUp();
  const [athlete] = athletes;
  const callUpPath = `/call-ups/${callUp.id}`;
  await organizer.post(`${callUpPath}/messages`, { clientId: 'first', text: 'Bom jogo!' });
  await organizer.post(`${callUpPath}/reviews`, {
    targetId: athlete.id,
    stars: 5,
    comment: 'Defendeu tudo.',
  });
  await organizer.put(`/me/favourites/${athlete.id}`);

  const openCallUp = await world.publish(organizer, { venueName: 'Campo do Lumiar', spots: 3 });
  await world.recruit(organizer, openCallUp, await world.signUp({ displayName: 'Nuno Reis' }));
  const applicant = await world.signUp({ displayName: 'Sofia Brandão' });
  await applicant.post(`/call-ups/${openCallUp.id}/applications`, { message: 'Levo luvas.' });
  const secondOpenCallUp = await world.publish(organizer, { notes: 'Traz colete.' });

  const blockedUser = await world.signUp({ displayName: 'Duarte Pires' });
  await athlete.put(`/me/blocks/${blockedUser.id}`);
  const authenticator = new Authenticator(`http://localhost:${world.addresses.PORT}`);
  const passkeyOptions = await athlete.post('/auth/passkeys/options');
  await athlete.post('/auth/passkeys', authenticator.create(passkeyOptions));

  return {
    apiUrl: world.anonymous.baseUrl,
    users: { athlete, organizer, admin: await world.support(), newUser: await world.signIn() },
    completedCallUpId: callUp.id,
    openCallUpId: openCallUp.id,
    secondOpenCallUpId: secondOpenCallUp.id,
    paymentId: payment.id,
    disputeId: dispute.id,
  };
}
