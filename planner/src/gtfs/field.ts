import { DAY_SECONDS } from '../timetable/layout';
import { BadRow } from './skips';

export const NO_TIME = -1;
export const LAST_SEQUENCE = 2 ** 32 - 1;

const LATEST_HOUR = 7 * 24;
const LONGEST_ID = 1000;
const LONGEST_NAME = 200;
const MAYBE_THOUSANDS = /^[1-9]\d*[.,]\d{3}$/;
const ZERO = '0'.charCodeAt(0);
const SPACE = ' '.charCodeAt(0);
const NO_BREAK_SPACE = 0xa0;
const COLON = ':'.charCodeAt(0);

/** The row that a table's reader stands on. */
export interface Cursor {
  cells: string[];
  /** Reports a value that is left out while the rest of its row is kept. */
  ignore(reason: string, value: string): void;
}

/** One column of the current row. A value that cannot be read throws `BadRow`. */
export class Field {
  /** The column's place in the header, or -1 if the file has no such column. */
  index = -1;

  constructor(
    private readonly column: string,
    private readonly cursor: Cursor,
  ) {}

  text(): string {
    const { cells } = this.cursor;
    return this.index >= 0 && this.index < cells.length ? trimmed(cells[this.index]) : '';
  }

  name(): string {
    return nameOf(this.text());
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

  /** Whether this value is that row's id. V8's `===` is slow on slices of a longer text. */
  names({ id }: { id: string }): boolean {
    const text = this.text();
    return text.length === id.length && text.includes(id);
  }

  optionalLookUp<Row>(known: ReadonlyMap<string, Row>, file: string): Row | null {
    return this.text() === '' ? null : this.lookUp(known, file);
  }

  integer(most: number, ifEmpty?: number): number {
    const text = this.text();
    if (text === '') return ifEmpty ?? this.refuse('is empty');

    const plain = digits(text, 0, text.length);
    const value = plain >= 0 || MAYBE_THOUSANDS.test(text) ? plain : this.decimal();
    return Number.isInteger(value) && value >= 0 && value <= most
      ? value
      : this.refuse(`is not a whole number from 0 to ${most}`);
  }

  /** NaN if there is no number. Spreadsheets that save semicolons also save decimal commas. */
  decimal(): number {
    const text = this.text();
    return text === '' ? NaN : Number(text.replace(',', '.'));
  }

  degrees(most: number): number {
    return this.decimalBetween(-most, most);
  }

  optionalDecimal(least: number, most: number): number | null {
    return this.text() === '' ? null : this.decimalBetween(least, most);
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
    const text = this.text();
    if (text === '') return NO_TIME;

    const seconds = secondsOf(text);
    return seconds < LATEST_HOUR * 3600 ? seconds : this.refuse('is not a time such as 08:05:00');
  }

  /** Days since 1970. */
  date(): number {
    const day = dayOf(this.text());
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

// What follows reads character codes, since a large feed has tens of millions of values.

export function trimmed(text: string): string {
  if (text === '') return text;
  return maybeSpace(text.charCodeAt(0)) || maybeSpace(text.charCodeAt(text.length - 1))
    ? text.trim()
    : text;
}

function maybeSpace(code: number): boolean {
  return code <= SPACE || code >= NO_BREAK_SPACE;
}

/** The number that a stretch of text spells, or -1 if it holds anything but digits. */
function digits(text: string, start: number, end: number): number {
  let value = 0;
  for (let at = start; at < end; at++) {
    const digit = text.charCodeAt(at) - ZERO;
    if (digit < 0 || digit > 9) return -1;
    value = value * 10 + digit;
  }
  return value;
}

/** Reads `:MM` or `:SS` after at least one character, else gives -1. */
function sixtieths(text: string, colon: number): number {
  if (colon < 1 || text.charCodeAt(colon) !== COLON) return -1;
  const value = digits(text, colon + 1, colon + 3);
  return value < 60 ? value : -1;
}

/** `H:MM:SS` or `H:MM`, else NaN. */
export function secondsOf(text: string): number {
  const last = sixtieths(text, text.length - 3);
  const middle = sixtieths(text, text.length - 6);
  const hours = digits(text, 0, text.length - (middle < 0 ? 3 : 6));
  if (last < 0 || hours < 0) return NaN;

  return hours * 3600 + (middle < 0 ? last * 60 : middle * 60 + last);
}

/** `YYYYMMDD` or `YYYY-MM-DD` as days since 1970, else NaN. */
export function dayOf(text: string): number {
  const [, year, month, day] = /^(\d{4})-?(\d\d)-?(\d\d)(?:\.0)?$/.exec(text) ?? [];
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  return date.getUTCMonth() === Number(month) - 1 ? date.getTime() / 1000 / DAY_SECONDS : NaN;
}
