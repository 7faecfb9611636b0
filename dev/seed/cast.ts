import {
  type Credential,
  pathOf,
  type RouteAnswer,
  type RouteName,
  type RouteRequest,
  routes,
} from '@reforco/contract';
import type { Server } from '@reforco/server/create-server';
import { SignInsService } from '@reforco/server/people/auth/sign-ins.service';
import { Database } from '@reforco/server/platform/database/database';
import { ensureAccount } from './accounts';
import { type Name, people, support } from './people';

type Role = Name | 'support';

/** The API said no. */
export class Refused extends Error {}

/** Gives a refusal back as a value, and lets any other error through. */
export function asRefusal(error: unknown): Refused {
  if (error instanceof Refused) return error;
  throw error;
}

/** The seeded people, who use the real API as their phones would. */
export class Cast {
  private readonly credentials = new Map<Role, Credential>();

  constructor(private readonly server: Server) {}

  async idOf(role: Role): Promise<string> {
    return (await this.signIn(role)).userId;
  }

  async call<Route extends RouteName>(
    role: Role,
    route: Route,
    request: Partial<RouteRequest<Route>> = {},
  ): Promise<RouteAnswer<Route>> {
    const { params, query, body } = Object(request);
    const { token } = await this.signIn(role);
    const answer = await this.server.inject({
      method: routes[route].method,
      url: pathOf(route, params),
      headers: { authorization: `Bearer ${token}`, 'accept-language': 'en' },
      query,
      body,
    });
    if (answer.statusCode < 400) return JSON.parse(answer.body || 'null');
    const Failure = answer.statusCode < 500 ? Refused : Error;
    throw new Failure(`${route} failed for ${role}: ${answer.body}`);
  }

  async signOut(): Promise<void> {
    for (const role of this.credentials.keys()) await this.call(role, 'signOut');
  }

  /** Asks for no code, which would replace one that someone is about to type. */
  private async signIn(role: Role): Promise<Credential> {
    const known = this.credentials.get(role);
    if (known) return known;
    const id = await ensureAccount(this.server, role === 'support' ? support : people[role]);
    const credential = await this.server
      .get(Database)
      .transaction((tx) => this.server.get(SignInsService).begin(tx, id));
    this.credentials.set(role, credential);
    return credential;
  }
}
