/**
 * Sorts distinct whole numbers, at a cost that grows with how many there are.
 *
 *   blocks  one bit for each word that is not 0
 *   words   one bit for each number
 */
export class BitSorter {
  readonly items: Int32Array;
  private readonly words: Int32Array;
  private readonly blocks: Int32Array;

  constructor(size: number) {
    this.items = new Int32Array(size);
    this.words = new Int32Array((size >> 5) + 1);
    this.blocks = new Int32Array((size >> 10) + 1);
  }

  /** Sorts so many at the start of `items`, in place. */
  sort(length: number): Int32Array {
    const { items, words, blocks } = this;
    for (let at = 0; at < length; at++) {
      const item = items[at];
      words[item >> 5] |= 1 << item;
      blocks[item >> 10] |= 1 << (item >> 5);
    }

    let count = 0;
    for (let block = 0; block < blocks.length; block++) {
      for (let used = blocks[block]; used !== 0; used &= used - 1) {
        const word = (block << 5) + lowestBit(used);
        for (let bits = words[word]; bits !== 0; bits &= bits - 1)
          items[count++] = (word << 5) + lowestBit(bits);
        words[word] = 0;
      }
      blocks[block] = 0;
    }
    return items;
  }
}

function lowestBit(bits: number): number {
  return 31 - Math.clz32(bits ^ (bits - 1));
}
