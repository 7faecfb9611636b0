import { Client, User } from '../client';
import { fromSource, startNode } from '../processes';
import { waitUntil } from '../wait-until';

/** A server in a child process, which can be killed and restarted on the same port. */
export class ServerProcess {
  readonly url: string;
  private readonly runs: ReturnType<typeof startNode>[] = [];

  constructor(private readonly environment: NodeJS.ProcessEnv) {
    this.url = `http://127.0.0.1:${environment.PORT}`;
  }

  async start() {
    const run = startNode(fromSource('test/support/cluster/server-entry.ts'), this.environment);
    this.runs.push(run);
    await run.ready(() => new Client(this.url).get('/health'));
  }

  kill() {
    return this.runs.at(-1)!.stop('SIGKILL');
  }

  triggerSweep() {
    this.runs.at(-1)!.signal('SIGUSR2');
  }

  /** Returns a client with the user's token and this process's URL. */
  createClient({ token, id, email }: User) {
    return new User(this.url, token!, id, email);
  }

  async waitForPollCount(pollCount: number) {
    const metrics = new Client(`http://127.0.0.1:${this.environment.METRICS_PORT}`);
    await waitUntil(async () =>
      (await metrics.get('/metrics')).includes(`\nreforco_waiting_polls ${pollCount}\n`),
    );
  }

  /** Returns stdout and stderr of every run. */
  getLog() {
    return this.runs.map((run) => run.output()).join('');
  }
}
