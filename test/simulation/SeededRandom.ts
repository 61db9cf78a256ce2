import {createHash} from 'node:crypto';

export interface Weighted {
  weight: number;
}

export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** Returns an integer from `min` to `max`, inclusive. */
  pickInteger(min: number, max: number): number {
    const digest = createHash('sha256')
      .update(`${this.seed}:${this.drawCount++}`)
      .digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }

  pickBoolean(): boolean {
    return this.pickInteger(0, 1) === 1;
  }

  /** `items` must not be empty. */
  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(0, items.length - 1)];
  }

  /** Returns a `[name, option]` entry, in proportion to the options' weights. */
  pickWeighted<Option extends Weighted>(
    options: Record<string, Option>,
  ): [string, Option] {
    return this.pickItem(
      Object.entries(options).flatMap(entry =>
        Array.from({length: entry[1].weight}, () => entry),
      ),
    );
  }
}
