import { hash } from 'node:crypto';

/** Random choices that are the same for the same seed. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: string) {}

  between(least: number, most: number) {
    const bytes = hash('sha256', `${this.seed}/${this.throws++}`, 'buffer');
    return least + (bytes.readUInt32BE() % (most - least + 1));
  }

  oneIn(chances: number) {
    return this.between(1, chances) === 1;
  }

  pick<const Item>(items: readonly Item[]) {
    return items[this.between(0, items.length - 1)]!;
  }

  byWeight<Item extends { weight: number }>(items: readonly Item[]) {
    const total = items.reduce((sum, { weight }) => sum + weight, 0);
    let left = (total * this.between(0, 999_999)) / 1_000_000;
    return items.find(({ weight }) => (left -= weight) < 0)!;
  }
}
