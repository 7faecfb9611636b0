import type { RouteName } from '@reforco/contract';
import type { Json } from '../support/client';
import { buildMbWayPayment } from '../support/mb-way';
import { photoForm } from '../support/photos';
import { lisbon } from '../support/places';
import { type Role, type RoleFixture, USER_ROLES } from '../support/role-fixture';
import type { RouteRequest } from './send-request';

interface RouteAccess {
  /** Every other role must get a 4xx response. */
  allowedRoles: readonly Role[];
  /** Creates the records that the route needs, and returns a request valid for `allowedRoles`. */
  buildRequest?: (fixture: RoleFixture) => RouteRequest | Promise<RouteRequest>;
  /** The route revokes the caller's token or changes their profile. */
  needsOwnFixture?: true;
}

const TEAM_ROLES = ['organizer', 'athlete'] as const;

const publicRoute: RouteAccess = { allowedRoles: ['anonymous', ...USER_ROLES] };
const signedInRoute: RouteAccess = { allowedRoles: USER_ROLES };

const note = 'Falei com os dois';

async function buildCallUpRequest(fixture: RoleFixture, body?: Json) {
  const { callUp } = await fixture.createOpenCallUp();
  return { params: callUp, body };
}

async function buildNewUserRequest({ world }: RoleFixture) {
  return { params: { userId: (await world.signUp()).id } };
}

function buildOrganizerRequest({ users }: RoleFixture) {
  return { params: { id: users.organizer.id } };
}

async function buildUnsubscribeRequest(fixture: RoleFixture) {
  return { params: await fixture.createUnsubscribeLink() };
}

/** The expected access to each route. Independent of the contract's `access`, which it tests. */
export const routeAccess: Record<RouteName, RouteAccess> = {
  health: publicRoute,
  openApi: publicRoute,
  operator: publicRoute,
  appleAppLinks: publicRoute,
  androidAppLinks: publicRoute,
  providerReturn: publicRoute,
  providerCallback: {
    allowedRoles: [],
    buildRequest: () => ({ body: { kind: 'payment', id: 'unsigned' } }),
  },
  providerCallbackByGet: { allowedRoles: [] },

  requestCode: { ...publicRoute, buildRequest: () => ({ body: { email: 'novo@example.pt' } }) },
  signIn: {
    ...publicRoute,
    buildRequest: async (fixture) => ({ body: await fixture.requestSignInCode() }),
  },
  confirmIdentity: {
    allowedRoles: ['athlete'],
    buildRequest: async (fixture) => ({
      body: await fixture.requestSignInCode(fixture.users.athlete.email),
    }),
  },
  signOut: { ...signedInRoute, needsOwnFixture: true },
  signOutEverywhere: { ...signedInRoute, needsOwnFixture: true },
  listPasskeys: signedInRoute,
  startAddingPasskey: signedInRoute,
  addPasskey: {
    allowedRoles: ['athlete'],
    buildRequest: async (fixture) => ({
      body: (await fixture.createPasskeyRegistration()).registration,
    }),
  },
  removePasskey: {
    allowedRoles: ['athlete'],
    buildRequest: async (fixture) => ({ params: (await fixture.createPasskey()).passkey }),
  },
  startPasskeySignIn: publicRoute,
  signInWithPasskey: {
    ...publicRoute,
    async buildRequest(fixture) {
      const { authenticator } = await fixture.createPasskey();
      return {
        body: authenticator.get(
          await fixture.world.anonymous.post('/auth/passkeys/sign-in/options'),
        ),
      };
    },
  },

  me: signedInRoute,
  saveProfile: {
    ...signedInRoute,
    needsOwnFixture: true,
    buildRequest: () => ({
      body: {
        displayName: 'Rui',
        homeLat: lisbon.lat,
        homeLng: lisbon.lng,
        radiusKm: 10,
        sports: [{ sport: 'padel', positions: ['left'], level: 'casual' }],
      },
    }),
  },
  savePreferences: {
    ...signedInRoute,
    buildRequest: () => ({
      body: { language: 'en', discoverable: true, mutedInApp: [], mutedByMail: [], pushToken: 'a' },
    }),
  },
  savePhoto: { ...signedInRoute, buildRequest: async () => ({ body: await photoForm() }) },
  removePhoto: signedInRoute,
  photo: {
    ...publicRoute,
    async buildRequest({ users }) {
      const { photoUrl } = await users.athlete.put('/me/photo', await photoForm());
      return { params: { id: photoUrl.split('/').at(-1) } };
    },
  },
  deletionOutlook: signedInRoute,
  deleteAccount: { ...signedInRoute, needsOwnFixture: true },
  exportData: signedInRoute,

  geocode: { ...signedInRoute, buildRequest: () => ({ query: { q: 'Lisboa' } }) },
  nearestPlace: { ...signedInRoute, buildRequest: () => ({ query: lisbon }) },
  nearbyAthletes: { ...signedInRoute, buildRequest: () => ({ query: lisbon }) },
  publicProfile: { ...signedInRoute, buildRequest: buildOrganizerRequest },
  reviewsOfUser: { ...signedInRoute, buildRequest: buildOrganizerRequest },
  favourites: signedInRoute,
  addFavourite: { ...signedInRoute, buildRequest: buildNewUserRequest },
  removeFavourite: { ...signedInRoute, buildRequest: buildNewUserRequest },
  blockedPeople: signedInRoute,
  block: { ...signedInRoute, buildRequest: buildNewUserRequest },
  unblock: { ...signedInRoute, buildRequest: buildNewUserRequest },

  nearbyCallUps: signedInRoute,
  callUpPins: {
    ...signedInRoute,
    buildRequest: () => ({ query: { west: -10, south: 38, east: -9, north: 39 } }),
  },
  organizedCallUps: signedInRoute,
  games: signedInRoute,
  history: signedInRoute,
  recentVenues: signedInRoute,
  publishCallUp: {
    ...signedInRoute,
    buildRequest: async ({ world }) => ({ body: await world.newCallUp() }),
  },
  callUp: {
    ...signedInRoute,
    buildRequest: async (fixture) => ({ params: (await fixture.createPaidCallUp()).callUp }),
  },
  calendarEntry: { allowedRoles: TEAM_ROLES, buildRequest: buildCallUpRequest },
  sharePage: { ...publicRoute, buildRequest: buildCallUpRequest },
  raisePay: {
    allowedRoles: ['organizer'],
    buildRequest: (fixture) => buildCallUpRequest(fixture, { payCents: 2000 }),
  },
  cancelCallUp: { allowedRoles: ['organizer'], buildRequest: buildCallUpRequest },
  invitations: { allowedRoles: ['organizer'], buildRequest: buildCallUpRequest },
  invite: {
    allowedRoles: ['organizer'],
    buildRequest: (fixture) =>
      buildCallUpRequest(fixture, { athleteId: fixture.users.stranger.id }),
  },
  findReplacement: {
    allowedRoles: ['organizer'],
    buildRequest: async (fixture) => ({ params: (await fixture.createDropOut()).callUp }),
  },

  apply: {
    allowedRoles: ['stranger', 'admin'],
    buildRequest: (fixture) => buildCallUpRequest(fixture, { message: 'Posso ir' }),
  },
  acceptApplication: {
    allowedRoles: ['organizer'],
    buildRequest: async (fixture) => ({
      params: (await fixture.createOpenCallUp()).pendingApplication,
    }),
  },
  rejectApplication: {
    allowedRoles: ['organizer'],
    buildRequest: async (fixture) => ({
      params: (await fixture.createOpenCallUp()).pendingApplication,
    }),
  },
  withdrawApplication: {
    allowedRoles: ['applicant'],
    buildRequest: async (fixture) => ({
      params: (await fixture.createOpenCallUp()).pendingApplication,
    }),
  },
  messages: { allowedRoles: TEAM_ROLES, buildRequest: buildCallUpRequest },
  sendMessage: {
    allowedRoles: TEAM_ROLES,
    buildRequest: (fixture) => buildCallUpRequest(fixture, { clientId: 'a', text: 'Levo bola' }),
  },
  markThreadRead: { allowedRoles: TEAM_ROLES, buildRequest: buildCallUpRequest },

  notifications: signedInRoute,
  markAllNotificationsRead: signedInRoute,
  unsubscribePage: { ...publicRoute, buildRequest: buildUnsubscribeRequest },
  unsubscribe: { ...publicRoute, buildRequest: buildUnsubscribeRequest },
  markNotificationRead: {
    allowedRoles: ['organizer'],
    async buildRequest(fixture) {
      await fixture.createOpenCallUp();
      return { params: (await fixture.users.organizer.get('/notifications')).items[0] };
    },
  },

  pay: {
    allowedRoles: ['organizer'],
    buildRequest: async (fixture) => ({
      body: buildMbWayPayment((await fixture.createOpenCallUp()).callUp),
    }),
  },
  payment: {
    allowedRoles: ['organizer'],
    buildRequest: async (fixture) => ({ params: (await fixture.createPaidCallUp()).payment }),
  },
  confirmBooking: {
    allowedRoles: ['organizer'],
    buildRequest: async (fixture) => ({ params: (await fixture.createPlayedCallUp()).booking }),
  },
  wallet: signedInRoute,
  walletTransactions: signedInRoute,
  earningsStatement: { ...signedInRoute, buildRequest: () => ({ query: { year: 2027 } }) },
  startPayoutOnboarding: signedInRoute,
  withdraw: {
    allowedRoles: ['athlete'],
    async buildRequest(fixture) {
      await fixture.createCompletedCallUp();
      await fixture.world.setUpPayouts(fixture.users.athlete);
      return { body: { amountCents: 1000 } };
    },
  },

  review: {
    allowedRoles: ['athlete'],
    buildRequest: async (fixture) => ({
      params: (await fixture.createCompletedCallUp()).callUp,
      body: { targetId: fixture.users.organizer.id, stars: 4, comment: 'Tudo certo' },
    }),
  },
  openDispute: {
    allowedRoles: ['organizer'],
    buildRequest: async (fixture) => ({
      params: (await fixture.createPlayedCallUp()).booking,
      body: { reason: note },
    }),
  },
  answerDispute: {
    allowedRoles: ['athlete'],
    buildRequest: async (fixture) => ({
      params: await fixture.createDispute(),
      body: { answer: note },
    }),
  },
  report: {
    ...signedInRoute,
    buildRequest: async ({ world }) => ({
      body: {
        subject: 'user',
        subjectId: (await world.signUp()).id,
        reason: 'spam',
        details: note,
      },
    }),
  },

  openDisputes: { allowedRoles: ['admin'] },
  disputeCase: {
    allowedRoles: ['admin'],
    buildRequest: async (fixture) => ({ params: await fixture.createDispute() }),
  },
  resolveDispute: {
    allowedRoles: ['admin'],
    buildRequest: async (fixture) => ({
      params: await fixture.createDispute(),
      body: { verdict: 'release', note },
    }),
  },
  stuckMoney: { allowedRoles: ['admin'] },
  settleStuckMoney: {
    allowedRoles: ['admin'],
    buildRequest: async (fixture) => ({
      params: await fixture.createStuckRefund(),
      body: { action: 'retry', note },
    }),
  },
  openReports: { allowedRoles: ['admin'] },
  resolveReport: {
    allowedRoles: ['admin'],
    buildRequest: async (fixture) => ({
      params: (await fixture.createReport()).report,
      body: { action: 'dismiss', note },
    }),
  },
  suspensions: { allowedRoles: ['admin'] },
  reinstate: {
    allowedRoles: ['admin'],
    buildRequest: async (fixture) => ({
      params: { userId: (await fixture.createSuspendedUser()).id },
      body: { note },
    }),
  },
};
