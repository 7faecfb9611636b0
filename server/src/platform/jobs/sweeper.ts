import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { SECOND_MS } from '@reforco/contract';
import { Clock } from '../clock';
import { LOG, type Log } from '../monitoring/log';

const PAUSE_MS = 10 * SECOND_MS;

type Duty = (now: Date) => Promise<unknown>;

/** Does what has fallen due. Every process sweeps, so a duty locks and re-checks what it changes. */
@Injectable()
export class Sweeper implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly duties = new Map<string, Duty>();
  private latestSweep: Promise<void> = Promise.resolve();
  private timer?: NodeJS.Timeout;
  private stopping = false;

  constructor(
    private readonly clock: Clock,
    @Inject(LOG) private readonly log: Log,
  ) {}

  add(name: string, duty: Duty): void {
    this.duties.set(name, duty);
  }

  /** A duty over many items, where one that fails holds up no other. */
  addForEach<Item>(
    name: string,
    findDue: (now: Date) => Promise<Item[]>,
    handle: (item: Item) => Promise<unknown>,
  ): void {
    this.add(name, async (now) => {
      for (const item of await findDue(now)) await this.attempt(name, () => handle(item));
    });
  }

  /** Runs every duty once, after any sweep that is under way. */
  sweep(): Promise<void> {
    this.latestSweep = this.latestSweep.then(async () => {
      for (const [name, duty] of this.duties) await this.attempt(name, duty);
    });
    return this.latestSweep;
  }

  onApplicationBootstrap(): void {
    this.sweepAfter(0);
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping = true;
    clearTimeout(this.timer);
    await this.latestSweep;
  }

  private sweepAfter(delayMs: number): void {
    if (this.stopping) return;
    this.timer = setTimeout(() => void this.sweep().then(() => this.sweepAfter(PAUSE_MS)), delayMs);
  }

  private async attempt(name: string, duty: Duty): Promise<void> {
    if (this.stopping) return;
    try {
      await duty(this.clock.now());
    } catch (err) {
      this.log.error({ err, duty: name }, 'sweep failed');
    }
  }
}
