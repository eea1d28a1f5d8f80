const NEWLINE = '\n'.charCodeAt(0);
const SPACE = ' '.charCodeAt(0);
const NO_BREAK_SPACE = 0xa0;

/**
 * A row's values, as stretches of one text without their padding. A large feed has tens of millions
 * of values, and most are numbers that need never become a string of their own.
 */
export class CsvRow {
  length = 0;
  /** The text's characters, which V8 reads several times faster from here than from a string. */
  codes = new Uint16Array();
  readonly starts: number[] = [];
  readonly ends: number[] = [];
  private text = '';
  private bytes = Buffer.from(this.codes.buffer);

  /** Becomes each line of a text in turn. The text has no quotes, and ends with a line end. */
  forEachLine(text: string, delimiter: string, visit: (row: CsvRow) => void): void {
    const codes = this.load(text);
    const separator = delimiter.charCodeAt(0);

    for (let at = 0, start = 0, end = text.length; at < end; at++) {
      const code = codes[at];
      if (code !== separator && code !== NEWLINE) continue;

      this.add(start, at);
      start = at + 1;
      if (code === NEWLINE) {
        visit(this);
        this.length = 0;
      }
    }
  }

  takeCells(cells: readonly string[]): this {
    this.load(cells.join(''));

    let end = 0;
    for (const cell of cells) this.add(end, (end += cell.length));
    return this;
  }

  /** Empty for a column that the row does not have. */
  at(index: number): string {
    return this.lengthAt(index) === 0 ? '' : this.text.slice(this.starts[index], this.ends[index]);
  }

  lengthAt(index: number): number {
    return index >= 0 && index < this.length ? this.ends[index] - this.starts[index] : 0;
  }

  isBlankFrom(first: number): boolean {
    for (let index = first; index < this.length; index++)
      if (this.lengthAt(index) > 0) return false;
    return true;
  }

  private load(text: string): Uint16Array {
    if (this.codes.length < text.length) {
      this.codes = new Uint16Array(2 * text.length);
      this.bytes = Buffer.from(this.codes.buffer);
    }

    this.bytes.write(text, 'utf16le');
    this.text = text;
    this.length = 0;
    return this.codes;
  }

  private add(from: number, to: number): void {
    let start = from;
    let end = to;
    while (start < end && this.isSpaceAt(start)) start++;
    while (start < end && this.isSpaceAt(end - 1)) end--;

    this.starts[this.length] = start;
    this.ends[this.length++] = end;
  }

  private isSpaceAt(at: number): boolean {
    const code = this.codes[at];
    return (code <= SPACE || code >= NO_BREAK_SPACE) && this.text[at].trim() === '';
  }
}
