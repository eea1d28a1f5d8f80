import { DAY_SECONDS } from '../timetable/layout';
import { getOrCompute } from '../timetable/lists';
import type { CsvRow } from './CsvRow';
import { BadRow } from './skips';

export const NO_TIME = -1;
export const LAST_SEQUENCE = 2 ** 32 - 1;

const LATEST_HOUR = 7 * 24;
const LONGEST_ID = 1000;
const LONGEST_NAME = 200;
const MAYBE_THOUSANDS = /^[1-9]\d*[.,]\d{3}$/;
const ZERO = '0'.charCodeAt(0);
const COLON = ':'.charCodeAt(0);

/** The row that a table's reader stands on. */
export interface Cursor {
  cells: CsvRow;
  /** Reports a value that is left out while the rest of its row is kept. */
  ignore(reason: string, value: string): void;
}

/** One column of the current row. A value that cannot be read throws `BadRow`. */
export class Field {
  /** The column's place in the header, or -1 if the file has no such column. */
  index = -1;
  private readonly lastCodes = new Uint16Array(LONGEST_ID);
  private lastLength = 0;
  private readonly knownNames = new Map<string, string>();
  private readonly knownDays = new Map<string, number>();

  constructor(
    private readonly column: string,
    private readonly cursor: Cursor,
  ) {}

  text(): string {
    return this.cursor.cells.at(this.index);
  }

  isEmpty(): boolean {
    return this.cursor.cells.lengthAt(this.index) === 0;
  }

  name(): string {
    const text = this.text();
    return text && getOrCompute(this.knownNames, text, () => nameOf(text));
  }

  id(): string {
    const id = this.text();
    if (id === '') this.refuse('is empty');
    if (id.length > LONGEST_ID) this.refuse(`is longer than ${LONGEST_ID} characters`);
    return id;
  }

  newId(known: ReadonlyMap<string, unknown>): string {
    const id = this.id();
    return known.has(id) ? this.refuse('is used by an earlier row') : id;
  }

  /** The row of another file that this value names. */
  lookUp<Row>(known: ReadonlyMap<string, Row>, file: string): Row {
    return known.get(this.id()) ?? this.refuse(`is not in ${file}`);
  }

  /** Whether this value is that row's id. */
  names({ id }: { id: string }): boolean {
    const { cells } = this.cursor;
    if (cells.lengthAt(this.index) !== id.length) return false;

    const { codes } = cells;
    const start = cells.starts[this.index];
    for (let at = 0; at < id.length; at++)
      if (codes[start + at] !== id.charCodeAt(at)) return false;
    return true;
  }

  /** Whether the value differs from the one it had when this was last asked. */
  hasChanged(): boolean {
    const { cells } = this.cursor;
    const { lastCodes } = this;
    const length = cells.lengthAt(this.index);
    if (length === 0 || length > lastCodes.length) {
      this.lastLength = 0;
      return true;
    }

    const { codes } = cells;
    const start = cells.starts[this.index];
    let same = 0;
    while (same < length && lastCodes[same] === codes[start + same]) same++;
    if (same === length && length === this.lastLength) return false;

    for (let at = same; at < length; at++) lastCodes[at] = codes[start + at];
    this.lastLength = length;
    return true;
  }

  optionalLookUp<Row>(known: ReadonlyMap<string, Row>, file: string): Row | null {
    return this.isEmpty() ? null : this.lookUp(known, file);
  }

  integer(most: number, ifEmpty?: number): number {
    if (this.isEmpty()) return ifEmpty ?? this.refuse('is empty');

    const { codes, starts, ends } = this.cursor.cells;
    const plain = digits(codes, starts[this.index], ends[this.index]);
    const value = plain >= 0 || MAYBE_THOUSANDS.test(this.text()) ? plain : this.decimal();
    return Number.isInteger(value) && value >= 0 && value <= most
      ? value
      : this.refuse(`is not a whole number from 0 to ${most}`);
  }

  /** NaN if there is no number. Spreadsheets that save semicolons also save decimal commas. */
  decimal(): number {
    return this.isEmpty() ? NaN : Number(this.text().replace(',', '.'));
  }

  degrees(most: number): number {
    return this.decimalBetween(-most, most);
  }

  optionalDecimal(least: number, most: number): number | null {
    return this.isEmpty() ? null : this.decimalBetween(least, most);
  }

  /** GTFS's three states: 1 is yes, 2 is no, and 0 or nothing is unknown. */
  yesNo(): boolean | null {
    const value = Number(this.text());
    if (value === 1 || value === 2) return value === 1;
    if (value !== 0) this.ignore('is not 0, 1 or 2');
    return null;
  }

  /** Seconds into the service day, or `NO_TIME` if the value is empty. */
  time(): number {
    if (this.isEmpty()) return NO_TIME;

    const { codes, starts, ends } = this.cursor.cells;
    const seconds = secondsIn(codes, starts[this.index], ends[this.index]);
    return seconds < LATEST_HOUR * 3600 ? seconds : this.refuse('is not a time such as 08:05:00');
  }

  /** Days since 1970. */
  date(): number {
    const text = this.text();
    const day = getOrCompute(this.knownDays, text, () => dayOf(text));
    return Number.isNaN(day) ? this.refuse('is not a date such as 20270131') : day;
  }

  ignore(fault: string): void {
    this.cursor.ignore(`${this.column} ${fault}, so it counts as empty`, this.text());
  }

  refuse(fault: string): never {
    throw new BadRow(`${this.column} ${fault}`, this.text());
  }

  private decimalBetween(least: number, most: number): number {
    const value = this.decimal();
    return value >= least && value <= most
      ? value
      : this.refuse(`is not a number from ${least} to ${most}`);
  }
}

/** Text for riders, on one line. */
export function nameOf(text: string): string {
  const oneLine = text.replace(/[\s\p{Cc}]+/gu, ' ');
  return oneLine.normalize().slice(0, LONGEST_NAME).toWellFormed().trim();
}

/** "de" for "de-CH" and "deu" too. Null for what names no one language. */
export function languageOf(tag: string): string | null {
  try {
    const { language } = new Intl.Locale(tag.trim().replaceAll('_', '-'));
    return /^(?!mul|und)[a-z]{2,3}$/.test(language) ? language : null;
  } catch {
    return null;
  }
}

// What follows reads character codes, since a large feed has tens of millions of values.

/** The number that a stretch of text spells, or -1 if it holds anything but digits. */
function digits(codes: Uint16Array, start: number, end: number): number {
  let value = 0;
  for (let at = start; at < end; at++) {
    const digit = codes[at] - ZERO;
    if (digit < 0 || digit > 9) return -1;
    value = value * 10 + digit;
  }
  return value;
}

/** Reads `:MM` or `:SS` after at least one character, else gives -1. */
function sixtieths(codes: Uint16Array, start: number, colon: number): number {
  if (colon <= start || codes[colon] !== COLON) return -1;
  const value = digits(codes, colon + 1, colon + 3);
  return value < 60 ? value : -1;
}

/** `H:MM:SS` or `H:MM`, else NaN. */
export function secondsOf(text: string): number {
  const codes = Uint16Array.from(Buffer.from(text));
  return secondsIn(codes, 0, codes.length);
}

function secondsIn(codes: Uint16Array, start: number, end: number): number {
  const last = sixtieths(codes, start, end - 3);
  const middle = sixtieths(codes, start, end - 6);
  const hours = digits(codes, start, end - (middle < 0 ? 3 : 6));
  if (last < 0 || hours < 0) return NaN;

  return hours * 3600 + (middle < 0 ? last * 60 : middle * 60 + last);
}

/** `YYYYMMDD` or `YYYY-MM-DD` as days since 1970, else NaN. */
export function dayOf(text: string): number {
  const [, year, month, day] = /^(\d{4})-?(\d\d)-?(\d\d)(?:\.0)?$/.exec(text) ?? [];
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  return date.getUTCMonth() === Number(month) - 1 ? date.getTime() / 1000 / DAY_SECONDS : NaN;
}
