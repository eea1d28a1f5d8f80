/** A list that keeps its memory when it is emptied, so that a search allocates nothing. */
export class IntList {
  items = new Int32Array(256);
  length = 0;

  push(item: number): void {
    this.reserve(1);
    this.items[this.length++] = item;
  }

  /** Hot loops make room first and then write to `items`, since a call in them slows every read. */
  reserve(count: number): Int32Array {
    if (this.length + count > this.items.length) this.grow(2 * (this.length + count));
    return this.items;
  }

  private grow(capacity: number): void {
    const larger = new Int32Array(capacity);
    larger.set(this.items);
    this.items = larger;
  }
}
