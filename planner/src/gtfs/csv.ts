import Papa from 'papaparse';
import { RegionFileError } from '../errors';

const LONGEST_LINE = 1_000_000;
const MOST_LINES_PER_ROW = 30;
const MOST_LINES_ABOVE_HEADER = 20;
const DELIMITERS = [',', ';', '\t', '|'];

export interface CsvListener {
  /** Whether these cells are the header, and not a title above it. */
  header(cells: string[]): boolean;
  row(cells: string[], line: number): void;
  unclosedQuote(line: number): void;
}

/**
 * Turns pieces of text into rows with their true line numbers. papaparse is handed whole lines
 * only, since on a stream one stray quote would swallow the rest of the file.
 */
export class CsvReader {
  private unread = '';
  private line = 1;
  private delimiter = ',';
  /** The number of columns, once the header is found. */
  private width = 0;
  private titleLines = 0;

  constructor(
    private readonly file: string,
    private readonly listener: CsvListener,
  ) {}

  write(piece: string): void {
    // A CR at the very end may be the first half of a CRLF.
    const text = (this.unread + piece).replace(/\r\n|\r(?!$)/g, '\n');
    const cut = text.lastIndexOf('\n') + 1;

    this.unread = this.readLines(text.slice(0, cut), false) + text.slice(cut);
    if (this.unread.length > LONGEST_LINE) {
      throw new RegionFileError(`${this.file} line ${this.line} is longer than the limit of 1 MB.`);
    }
  }

  end(): void {
    this.write('\n');
    this.readLines(this.unread, true);
  }

  /** Returns the lines that have to wait for more text. */
  private readLines(lines: string, atEnd: boolean): string {
    const text = this.unpadQuotes(this.width === 0 ? this.readHeader(lines) : lines);
    let start = 0;

    // Row by row, since whole results outlive the young heap and cost three times as much.
    Papa.parse<string[]>(text, {
      ...this.dialect(),
      step: ({ data, errors, meta }, parser) => {
        const isOneSoundLine = errors.length === 0 && meta.cursor === text.indexOf('\n', start) + 1;
        if (!isOneSoundLine) return parser.abort();

        start = meta.cursor;
        this.listener.row(data, this.line++);
      },
    });
    return start < text.length ? this.readLineByLine(text.slice(start), atEnd) : '';
  }

  /** Returns the text below the header. */
  private readHeader(text: string): string {
    for (let start = 0; start < text.length && this.titleLines <= MOST_LINES_ABOVE_HEADER;) {
      const line = text.slice(start, text.indexOf('\n', start));
      start += line.length + 1;
      this.line++;
      if (line.trim() === '') continue;

      this.delimiter = DELIMITERS.find(delimiter => line.includes(delimiter)) ?? ',';
      const [cells = []] = this.parse(this.unpadQuotes(line)).data;
      if (this.listener.header(cells)) {
        this.width = cells.length;
        return text.slice(start);
      }
      this.titleLines++;
    }
    return '';
  }

  private readLineByLine(text: string, atEnd: boolean): string {
    const lines = text.slice(0, -1).split('\n');

    for (let first = 0; first < lines.length;) {
      const candidates = lines.slice(first, first + MOST_LINES_PER_ROW);
      const row = this.firstRow(candidates);
      if (!row && !atEnd && candidates.length < MOST_LINES_PER_ROW)
        return `${candidates.join('\n')}\n`;

      if (row) this.listener.row(row.cells, this.line);
      else this.listener.unclosedQuote(this.line);

      this.line += row?.lineCount ?? 1;
      first += row?.lineCount ?? 1;
    }
    return '';
  }

  /** A quoted value may span lines, if that gives a flawless row. Otherwise its quote is a stray. */
  private firstRow(lines: string[]): { cells: string[]; lineCount: number } | null {
    const alone = this.parse(lines[0]);
    if (!isUnclosed(alone)) return { cells: alone.data[0] ?? [], lineCount: 1 };

    const last = lines.findIndex(
      (line, index) =>
        index > 0 &&
        line.replaceAll('""', '').includes('"') &&
        !isUnclosed(this.parse(lines.slice(0, index + 1).join('\n'))),
    );
    if (last < 0) return null;

    const { data, errors } = this.parse(lines.slice(0, last + 1).join('\n'));
    return errors.length === 0 && data[0].length === this.width
      ? { cells: data[0], lineCount: last + 1 }
      : null;
  }

  /** To papaparse, a quote after a space is part of the value. */
  private unpadQuotes(text: string): string {
    if (!text.includes(' "')) return text;
    return text.replace(new RegExp(`(^|[${this.delimiter}]) *((?:"[^"\\n]*")+)`, 'gm'), '$1$2');
  }

  private parse(text: string): Papa.ParseResult<string[]> {
    return Papa.parse<string[]>(text, this.dialect());
  }

  private dialect(): Papa.ParseConfig<string[]> {
    return { delimiter: this.delimiter, newline: '\n', fastMode: false };
  }
}

function isUnclosed({ errors }: Papa.ParseResult<string[]>): boolean {
  return errors.at(-1)?.code === 'MissingQuotes';
}
