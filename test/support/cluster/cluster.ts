import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type StandIns, startStandIns } from '../../bank/beside-release';
import { allocatePort } from '../ports';
import { releaseSettings } from '../release-settings';
import { dropDatabase, throwawayEnvironment } from '../throwaway';
import { type Addresses, World } from '../world';
import { ServerProcess } from './server-process';

/**
 * Server processes that share one database, payment stand-in, mailbox and clock.
 * `servers[0]` receives the provider's callbacks.
 */
export class Cluster extends World {
  readonly servers: ServerProcess[] = [];
  private readonly tempDirectory = mkdtempSync(join(tmpdir(), 'reforco-cluster-'));
  private readonly clockFile = join(this.tempDirectory, 'clock');
  private clockOffsetMs = 0;

  private constructor(
    addresses: Addresses,
    readonly standIns: StandIns,
    private readonly standInDatabaseUrl: string,
  ) {
    super(addresses);
  }

  /** If `settings` has a `DATABASE_URL`, the payment stand-in uses a separate database. */
  static async start(serverCount: number, settings: Record<string, string> = {}) {
    const defaults = await throwawayEnvironment();
    const environment = { ...defaults, ...settings };
    const cluster = new Cluster(environment, await startStandIns(defaults), defaults.DATABASE_URL);
    cluster.moveClock(0);
    for (let index = 0; index < serverCount; index++) {
      cluster.servers.push(
        new ServerProcess({
          ...releaseSettings(cluster.anonymous.baseUrl),
          ...cluster.standIns.environment,
          ...environment,
          PORT: index === 0 ? environment.PORT : String(await allocatePort()),
          METRICS_PORT: String(await allocatePort()),
          CLOCK_FILE: cluster.clockFile,
        }),
      );
    }
    await Promise.all(cluster.servers.map((server) => server.start()));
    return cluster;
  }

  override async now() {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  /** Moves the clock and triggers a sweep in every process. Does not wait for the sweeps. */
  override async advance(minutes: number) {
    this.moveClock(minutes);
    for (const server of this.servers) server.triggerSweep();
  }

  async stop() {
    await Promise.all(this.servers.map((server) => server.kill()));
    await this.standIns.stop();
    await dropDatabase(this.standInDatabaseUrl);
    rmSync(this.tempDirectory, { recursive: true });
  }

  private moveClock(minutes: number) {
    this.clockOffsetMs += minutes * 60_000;
    // The rename is atomic, so no server reads a partly written file.
    writeFileSync(`${this.clockFile}.next`, String(this.clockOffsetMs));
    renameSync(`${this.clockFile}.next`, this.clockFile);
  }
}
