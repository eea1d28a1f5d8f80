/**
 * For each item, the last value that it was lowered to, and in which round. That prunes the round
 * and all later ones. A value for every round would prune little more, and cost more to keep.
 *
 *   [value: 27 bits | round: 5 bits]
 */
export class Labels {
  private labels = new Int32Array();

  reset(itemCount: number): void {
    if (this.labels.length < itemCount) this.labels = new Int32Array(itemCount);
    this.labels.fill(31, 0, itemCount);
  }

  /** NEVER is added to a later round's value, without a branch that would be mispredicted. */
  get(item: number, round: number): number {
    const label = this.labels[item];
    const isLater = (round - (label & 31)) >>> 31;
    return (label >> 5) + (isLater << 29);
  }

  set(item: number, round: number, value: number): void {
    this.labels[item] = (value << 5) | round;
  }
}
