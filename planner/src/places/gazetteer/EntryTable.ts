import type { Point } from '@halto/contract';
import { Columns } from '../../gtfs/columns';
import { sharedColumns } from '../sharedColumns';
import type { TextPool } from '../text/texts';
import type { Kind } from './categories';
import type { Entries, Gazetteer, TownIndex } from './gazetteer';

export interface NewEntry extends Point, Pick<Kind, 'importance'> {
  name: string;
  /** A point of interest's `Category`. For others, the words that riders add to the name. */
  category: string;
  /** What else it goes by, each with its weight. */
  otherNames: [string, number][];
  town: TownIndex;
  street?: string;
  houseNumber?: string;
}

type Names = Gazetteer['names'] & { text: Int32Array };

export interface EntryRows {
  entries: Entries;
  names: Names;
}

export const NAME_WEIGHT = { own: 1, alias: 0.9, category: 0.75 };

/** Gathers entries and their names into columns. */
export class EntryTable {
  readonly entries = new Columns<Entries>(rows => ({
    name: new Int32Array(rows),
    category: new Int32Array(rows),
    street: new Int32Array(rows),
    houseNumber: new Int32Array(rows),
    town: new Int32Array(rows),
    importance: new Float32Array(rows),
    lat: new Float64Array(rows),
    lon: new Float64Array(rows),
  }));
  readonly names = new Columns<Names>(rows => ({
    text: new Int32Array(rows),
    entry: new Uint32Array(rows),
    weight: new Float32Array(rows),
  }));

  constructor(
    private readonly pool: TextPool,
    earlier?: EntryRows,
  ) {
    if (!earlier) return;
    refill(this.entries, earlier.entries, earlier.entries.name.length);
    refill(this.names, earlier.names, earlier.names.text.length);
  }

  add(entry: NewEntry): void {
    const row = this.entries.addRow();
    const { arrays } = this.entries;
    arrays.name[row] = this.pool.idOf(entry.name);
    arrays.category[row] = this.pool.idOf(entry.category);
    arrays.street[row] = this.pool.idOf(entry.street);
    arrays.houseNumber[row] = this.pool.idOf(entry.houseNumber);
    arrays.town[row] = entry.town;
    arrays.importance[row] = entry.importance;
    arrays.lat[row] = entry.lat;
    arrays.lon[row] = entry.lon;

    this.addName(row, entry.name, NAME_WEIGHT.own);
    for (const [text, weight] of entry.otherNames) this.addName(row, text, weight);
  }

  rows(): EntryRows {
    return {
      entries: sharedColumns(this.entries.arrays, this.entries.length),
      names: sharedColumns(this.names.arrays, this.names.length),
    };
  }

  private addName(entry: number, text: string, weight: number): void {
    const row = this.names.addRow();
    this.names.arrays.text[row] = this.pool.idOf(text);
    this.names.arrays.entry[row] = entry;
    this.names.arrays.weight[row] = weight;
  }
}

function refill<Arrays extends Entries | Names>(
  columns: { arrays: Arrays; addRow(): number },
  arrays: Arrays,
  rows: number,
): void {
  for (let row = 0; row < rows; row++) columns.addRow();
  for (const name in arrays) (columns.arrays[name] as Int32Array).set(arrays[name] as Int32Array);
}
