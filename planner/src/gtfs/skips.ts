/** Rows of one file that were left out, wholly or in part, for one reason. */
export interface Skipped {
  file: string;
  reason: string;
  count: number;
  /** The first few rows, each with the value at fault. */
  examples: { line: number; value: string }[];
}

export type Skip = (file: string, line: number, reason: string, value?: string) => void;

const MOST_EXAMPLES = 10;
const LONGEST_VALUE = 60;

export function createSkipLog(): { skip: Skip; skipped: Skipped[] } {
  const skipped: Skipped[] = [];

  const skip: Skip = (file, line, reason, value = '') => {
    let kind = skipped.find(other => other.file === file && other.reason === reason);
    if (!kind) skipped.push((kind = { file, reason, count: 0, examples: [] }));

    kind.count++;
    if (kind.count <= MOST_EXAMPLES)
      kind.examples.push({ line, value: value.slice(0, LONGEST_VALUE) });
  };

  return { skip, skipped };
}

/** Thrown to skip the row being read. No Error, since a million stack traces would take minutes. */
export class BadRow {
  constructor(
    readonly reason: string,
    readonly value = '',
  ) {}
}
