import { RegionFileError } from '../errors';
import { CsvReader, type CsvListener } from './csv';
import { CsvRow } from './CsvRow';
import { Field, type Cursor } from './field';
import { BadRow, type Skip } from './skips';

/** How one file of a feed is read. */
export interface Table<Column extends string = string> {
  file: string;
  required: readonly Column[];
  optional: readonly Column[];
  /** Sets of optional columns: the file needs at least one of each set. */
  oneOf?: readonly NoInfer<Column>[][];
  read(row: Record<Column, Field>, line: number): void;
  /** Runs after the last row. */
  finish?(): void;
}

export function table<const Column extends string>(definition: Table<Column>): Table {
  return definition;
}

export interface TextSink {
  write(text: string): void;
  end(): void;
}

export function openTable(definition: Table, skip: Skip, mayBeEmpty: boolean): TextSink {
  const rows = new RowReader(definition, skip);
  const csv = new CsvReader(definition.file, rows);

  return {
    write: text => csv.write(text),
    end() {
      csv.end();
      rows.end(mayBeEmpty);
    },
  };
}

class RowReader implements CsvListener, Cursor {
  cells = new CsvRow();
  private line = 0;
  private columns: string[] = [];
  private readonly fields: Record<string, Field>;

  constructor(
    private readonly table: Table,
    private readonly skip: Skip,
  ) {
    const columns = [...table.required, ...table.optional];
    this.fields = Object.fromEntries(columns.map(column => [column, new Field(column, this)]));
  }

  header(cells: string[]): boolean {
    if (cells.every(cell => cell.trim() === '')) return false;

    this.columns = cells.map(cell =>
      cell
        .trim()
        .toLowerCase()
        .replace(/[\s-]+/g, '_'),
    );
    if (!this.columns.some(column => Object.hasOwn(this.fields, column))) return false;

    this.checkColumns();
    for (const [column, field] of Object.entries(this.fields)) {
      field.index = this.columns.indexOf(column);
      if (field.index !== this.columns.lastIndexOf(column)) {
        throw new RegionFileError(`${this.table.file} has two columns named ${column}.`);
      }
    }
    return true;
  }

  row(cells: CsvRow, line: number): void {
    if (cells.isBlankFrom(0)) return;
    this.cells = cells;
    this.line = line;

    try {
      if (!cells.isBlankFrom(this.columns.length)) {
        throw new BadRow('the row has more values than the header has columns');
      }
      this.table.read(this.fields, line);
    } catch (problem) {
      if (!(problem instanceof BadRow)) throw problem;
      this.ignore(problem.reason, problem.value);
    }
  }

  unclosedQuote(line: number): void {
    this.skip(this.table.file, line, 'a quote is never closed');
  }

  ignore(reason: string, value: string): void {
    this.skip(this.table.file, this.line, reason, value);
  }

  end(mayBeEmpty: boolean): void {
    if (this.columns.length > 0) this.checkColumns();
    else if (!mayBeEmpty) throw new RegionFileError(`${this.table.file} is empty.`);

    this.table.finish?.();
  }

  private checkColumns(): void {
    const { file, required, oneOf = [] } = this.table;
    const has = (column: string): boolean => this.columns.includes(column);

    const missing = required.filter(column => !has(column));
    for (const set of oneOf) if (!set.some(has)) missing.push(set[0]);
    if (missing.length > 0)
      throw new RegionFileError(`${file} has no column ${missing.join(' or ')}.`);
  }
}
