import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type StandIns, startStandIns } from '../../bank/beside-release';
import { Client, User } from '../client';
import { waitUntil } from '../wait-until';
import { fromSource, startNode } from '../processes';
import { releaseSettings } from '../release-settings';
import { dropDatabase, freePort, throwawayEnvironment } from '../throwaway';
import { type Addresses, World } from '../world';

/** A server process that can be killed and started again on the same port. */
class Member {
  readonly url: string;
  private readonly runs: ReturnType<typeof startNode>[] = [];

  constructor(private readonly environment: NodeJS.ProcessEnv) {
    this.url = `http://127.0.0.1:${environment.PORT}`;
  }

  async start() {
    const run = startNode(fromSource('test/support/cluster/member.ts'), this.environment);
    this.runs.push(run);
    await run.ready(() => new Client(this.url).get('/health'));
  }

  kill() {
    return this.runs.at(-1)!.stop('SIGKILL');
  }

  sweep() {
    this.runs.at(-1)!.signal('SIGUSR2');
  }

  /** The same user, talking to this process. */
  as({ token, id, email }: User) {
    return new User(this.url, token!, id, email);
  }

  async holdsPolls(count: number) {
    const metrics = new Client(`http://127.0.0.1:${this.environment.METRICS_PORT}`);
    await waitUntil(async () =>
      (await metrics.get('/metrics')).includes(`\nreforco_waiting_polls ${count}\n`),
    );
  }

  log() {
    return this.runs.map((run) => run.output()).join('');
  }
}

/** Server processes on one database, with one bank, mailbox and clock. The first takes callbacks. */
export class Cluster extends World {
  readonly members: Member[] = [];
  private readonly folder = mkdtempSync(join(tmpdir(), 'reforco-cluster-'));
  private readonly clockFile = join(this.folder, 'clock');
  private leadMs = 0;

  private constructor(
    addresses: Addresses,
    readonly standIns: StandIns,
    private readonly ownDatabase: string,
  ) {
    super(addresses);
  }

  /** With `DATABASE_URL` among the settings, the bank keeps its records elsewhere. */
  static async start(size: number, settings: Record<string, string> = {}) {
    const own = await throwawayEnvironment();
    const environment = { ...own, ...settings };
    const cluster = new Cluster(environment, await startStandIns(own), own.DATABASE_URL);
    cluster.moveClock(0);
    for (let place = 0; place < size; place++) {
      cluster.members.push(
        new Member({
          ...releaseSettings(cluster.anonymous.baseUrl),
          ...cluster.standIns.environment,
          ...environment,
          PORT: place === 0 ? environment.PORT : String(await freePort()),
          METRICS_PORT: String(await freePort()),
          CLOCK_FILE: cluster.clockFile,
        }),
      );
    }
    await Promise.all(cluster.members.map((member) => member.start()));
    return cluster;
  }

  override async now() {
    return new Date(Date.now() + this.leadMs);
  }

  /** Moves the clock and has every running process sweep, without waiting for them. */
  override async advance(minutes: number) {
    this.moveClock(minutes);
    for (const member of this.members) member.sweep();
  }

  async stop() {
    await Promise.all(this.members.map((member) => member.kill()));
    await this.standIns.stop();
    await dropDatabase(this.ownDatabase);
    rmSync(this.folder, { recursive: true });
  }

  private moveClock(minutes: number) {
    this.leadMs += minutes * 60_000;
    writeFileSync(`${this.clockFile}.next`, String(this.leadMs));
    renameSync(`${this.clockFile}.next`, this.clockFile);
  }
}
