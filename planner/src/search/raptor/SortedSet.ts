/**
 * Whole numbers that come out in order, at a cost that grows with how many there are.
 *
 *   blocks  one bit for each word that is not 0
 *   words   one bit for each number
 */
export class SortedSet {
  readonly drained: Int32Array;
  private readonly words: Int32Array;
  private readonly blocks: Int32Array;

  constructor(size: number) {
    this.drained = new Int32Array(size);
    this.words = new Int32Array((size >> 5) + 1);
    this.blocks = new Int32Array((size >> 10) + 1);
  }

  /** Adds the item unless `condition` is 0. A branch would be mispredicted every other time. */
  addIf(item: number, condition: number): void {
    const bit = 1 - (Math.clz32(condition) >> 5);
    this.words[item >> 5] |= bit << item;
    this.blocks[item >> 10] |= bit << (item >> 5);
  }

  /** Moves all items to the start of `drained`, and returns how many they are. */
  drain(): number {
    const { drained, words, blocks } = this;
    let count = 0;

    for (let block = 0; block < blocks.length; block++) {
      for (let used = blocks[block]; used !== 0; used &= used - 1) {
        const word = (block << 5) + lowestBit(used);
        for (let bits = words[word]; bits !== 0; bits &= bits - 1)
          drained[count++] = (word << 5) + lowestBit(bits);
        words[word] = 0;
      }
      blocks[block] = 0;
    }
    return count;
  }
}

function lowestBit(bits: number): number {
  return 31 - Math.clz32(bits ^ (bits - 1));
}
