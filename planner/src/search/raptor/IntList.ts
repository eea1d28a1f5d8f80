/** A list that keeps its memory when it is emptied, so that a search allocates nothing. */
export class IntList {
  items = new Int32Array(256);
  length = 0;

  push(item: number): void {
    if (this.length === this.items.length) this.grow();
    this.items[this.length++] = item;
  }

  /** Makes room for a few items at the end, and returns where they go. */
  extend(count: number): number {
    this.length += count;
    if (this.length > this.items.length) this.grow();
    return this.length - count;
  }

  private grow(): void {
    const larger = new Int32Array(2 * this.items.length);
    larger.set(this.items);
    this.items = larger;
  }
}
