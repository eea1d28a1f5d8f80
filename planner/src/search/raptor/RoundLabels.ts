import { NEVER } from '../clock';

/**
 * For each item, the least value reached with at most so many rides. A search opens rounds as it
 * gets to them, so it pays nothing for the transfers that it does not need.
 *
 *   values  [round 0: item 0, item 1, … | round 1: item 0, item 1, … | not open yet]
 */
export class RoundLabels {
  values = new Int32Array();
  private openLength = 0;
  private itemCount = 0;

  reset(itemCount: number, lastRound: number): void {
    this.itemCount = itemCount;
    const length = (lastRound + 1) * this.itemCount;
    if (this.values.length < length) this.values = new Int32Array(length);

    this.values.fill(NEVER, 0, this.itemCount);
    this.openLength = this.itemCount;
  }

  /** Returns where the round's values start. Rounds are opened in order. */
  open(round: number): number {
    const row = round * this.itemCount;
    if (row === this.openLength) {
      this.values.copyWithin(row, row - this.itemCount, row);
      this.openLength += this.itemCount;
    }
    return row;
  }

  /** What some rides reach, more rides reach too. It must follow once a cell has been lowered. */
  handOn(cell: number): void {
    const { values, openLength, itemCount } = this;
    const value = values[cell];
    for (let at = cell + itemCount; at < openLength && values[at] > value; at += itemCount)
      values[at] = value;
  }
}
