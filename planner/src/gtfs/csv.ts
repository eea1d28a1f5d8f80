import Papa from 'papaparse';
import { RegionFileError } from '../errors';
import { CsvRow } from './CsvRow';

const LONGEST_LINE = 1_000_000;
const MOST_LINES_PER_ROW = 30;
const MOST_LINES_ABOVE_HEADER = 20;
const DELIMITERS = [',', ';', '\t', '|'];

export interface CsvListener {
  /** Whether these cells are the header, and not a title above it. */
  header(cells: string[]): boolean;
  /** The row holds until the next one. */
  row(row: CsvRow, line: number): void;
  unclosedQuote(line: number): void;
}

/**
 * Turns pieces of text into rows with their true line numbers. papaparse is handed whole lines
 * only, since on a stream one stray quote would swallow the rest of the file.
 */
export class CsvReader {
  private readonly row = new CsvRow();
  private unread = '';
  private line = 1;
  private delimiter = ',';
  /** The number of columns, once the header is found. */
  private width = 0;
  private titleLines = 0;

  private readonly report = (row: CsvRow): void => this.listener.row(row, this.line++);

  constructor(
    private readonly file: string,
    private readonly listener: CsvListener,
  ) {}

  write(piece: string): void {
    const raw = this.unread + piece;
    // A CR at the very end may be the first half of a CRLF.
    const text = raw.includes('\r') ? raw.replace(/\r\n|\r(?!$)/g, '\n') : raw;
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
    const text = this.width === 0 ? this.readHeader(lines) : lines;
    if (text.includes('"')) return this.readQuotedLines(this.unpadQuotes(text), atEnd);

    this.row.forEachLine(text, this.delimiter, this.report);
    return '';
  }

  private readQuotedLines(text: string, atEnd: boolean): string {
    let start = 0;

    // Row by row, since whole results outlive the young heap and cost three times as much.
    Papa.parse<string[]>(text, {
      ...this.dialect(),
      step: ({ data, errors, meta }, parser) => {
        const isOneSoundLine = errors.length === 0 && meta.cursor === text.indexOf('\n', start) + 1;
        if (!isOneSoundLine) return parser.abort();

        start = meta.cursor;
        this.report(this.row.takeCells(data));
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
      const { cells } = this.parseRow(this.unpadQuotes(line));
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
      if (!atEnd && candidates.length < MOST_LINES_PER_ROW) return `${candidates.join('\n')}\n`;

      const cells = this.firstRow(candidates);
      if (cells) this.listener.row(this.row.takeCells(cells), this.line);
      else this.listener.unclosedQuote(this.line);

      const lineCount = cells?.join('').split('\n').length ?? 1;
      this.line += lineCount;
      first += lineCount;
    }
    return '';
  }

  /** The row that starts on the first line, or null if its quotes make no sense. */
  private firstRow(lines: string[]): string[] | null {
    const alone = this.parseRow(lines[0]);
    if (alone.faults.length === 0) return alone.cells;

    // A value may span lines, or hold quotes that were not doubled, if the row's width bears it out.
    const joined = this.parseRow(lines.join('\n'));
    const readings = [
      joined.faults.length === 0 ? joined.cells : [],
      alone.faults.includes('MissingQuotes') ? [] : alone.cells,
      lines[0].split('"').length % 2 === 1 ? lines[0].split(this.delimiter) : [],
    ];
    return readings.find(cells => cells.length === this.width) ?? null;
  }

  /** To papaparse, a quote after a space is part of the value. */
  private unpadQuotes(text: string): string {
    if (!text.includes(' "')) return text;
    return text.replace(new RegExp(`(^|[${this.delimiter}]) *((?:"[^"\\n]*")+)`, 'gm'), '$1$2');
  }

  private parseRow(text: string): { cells: string[]; faults: string[] } {
    const { data, errors } = Papa.parse<string[]>(`${text}\n`, { ...this.dialect(), preview: 1 });
    return { cells: data[0] ?? [], faults: errors.map(error => error.code) };
  }

  private dialect(): Papa.ParseConfig<string[]> {
    return { delimiter: this.delimiter, newline: '\n', fastMode: false };
  }
}
