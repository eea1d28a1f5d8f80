import { firstsOf } from '../timetable/lists';

/** Rows sorted into lists: list i holds `rows[first[i]]` up to `rows[first[i + 1]]`. */
export interface RowLists {
  first: Int32Array;
  rows: Int32Array;
}

/** Timed links, listed by the stop that they leave. */
export interface Edges {
  first: Int32Array;
  to: Int32Array;
  seconds: Int32Array;
}

export function listRows(listOfRow: ArrayLike<number>, listCount: number): RowLists {
  const lengths = new Int32Array(listCount);
  for (let row = 0; row < listOfRow.length; row++) lengths[listOfRow[row]]++;

  const first = firstsOf(lengths);
  const next = first.slice();
  const rows = new Int32Array(listOfRow.length);
  for (let row = 0; row < listOfRow.length; row++) rows[next[listOfRow[row]]++] = row;
  return { first, rows };
}

/** The list of each row, given the `first…` column of a list of lists. */
export function listOfEachRow(first: Int32Array): Int32Array {
  const lists = new Int32Array(first[first.length - 1]);
  for (let list = 0; list < first.length - 1; list++)
    lists.fill(list, first[list], first[list + 1]);
  return lists;
}

export function reverseEdges(edges: Edges): Edges {
  const from = listOfEachRow(edges.first);
  const { first, rows } = listRows(edges.to, edges.first.length - 1);
  return { first, to: rows.map(row => from[row]), seconds: rows.map(row => edges.seconds[row]) };
}

export class EdgeCollector {
  private readonly from: number[] = [];
  private readonly to: number[] = [];
  private readonly seconds: number[] = [];

  add(from: number, to: number, seconds: number): void {
    this.from.push(from);
    this.to.push(to);
    this.seconds.push(seconds);
  }

  /** Of several edges between two stops, the quickest stays. */
  pack(stopCount: number): Edges {
    const { first: firstRow, rows } = listRows(this.from, stopCount);
    const first = new Int32Array(stopCount + 1);
    const to = new Int32Array(rows.length);
    const seconds = new Int32Array(rows.length);
    const lastEdgeTo = new Int32Array(stopCount).fill(-1);

    for (let stop = 0, count = 0; stop < stopCount; first[++stop] = count) {
      for (let at = firstRow[stop]; at < firstRow[stop + 1]; at++) {
        const row = rows[at];
        const known = lastEdgeTo[this.to[row]];

        if (known >= first[stop]) {
          seconds[known] = Math.min(seconds[known], this.seconds[row]);
        } else {
          to[count] = this.to[row];
          seconds[count] = this.seconds[row];
          lastEdgeTo[this.to[row]] = count++;
        }
      }
    }
    return {
      first,
      to: to.slice(0, first[stopCount]),
      seconds: seconds.slice(0, first[stopCount]),
    };
  }
}
