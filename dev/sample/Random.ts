const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that sample data is the same on every run. */
export class Random {
  private state = 1;

  constructor(seed: string) {
    for (const character of seed) {
      this.state = ((this.state + character.charCodeAt(0)) * MULTIPLIER) % MODULUS;
    }
  }

  /** Returns a number from `minimum` up to, but excluding, `maximum`. */
  getNumber(minimum = 0, maximum = 1): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return minimum + (this.state / MODULUS) * (maximum - minimum);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getNumber(0, items.length))];
  }
}
