import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import JSON5 from 'json5';
import type { z } from 'zod';
import { RegionFileError } from '../errors';
import { notUtf8 } from '../gtfs';

const MOST_MEGABYTES = 20;
const MOST_NAMED_PROBLEMS = 10;

/** Throws one error that names the file and each problem in it. */
export async function readJsonFile<Value>(path: string, schema: z.ZodType<Value>): Promise<Value> {
  const file = basename(path);
  const result = schema.safeParse(parseJson(await readText(path), file), { reportInput: true });
  if (result.success) return result.data;

  const problems = result.error.issues.flatMap(describeIssue).slice(0, MOST_NAMED_PROBLEMS);
  throw new RegionFileError(
    problems.map(problem => `${file}: ${problem.replace(/\.?$/, '.')}`).join('\n'),
  );
}

export function refuseUnreadable(path: string): (error: NodeJS.ErrnoException) => never {
  return ({ code }) => {
    throw new RegionFileError(`${basename(path)} cannot be opened (${code}).`);
  };
}

async function readText(path: string): Promise<string> {
  const { size } = await stat(path).catch(refuseUnreadable(path));
  if (size > MOST_MEGABYTES * 1e6) {
    throw new RegionFileError(
      `${basename(path)} is larger than the limit of ${MOST_MEGABYTES} MB.`,
    );
  }

  const bytes = await readFile(path).catch(refuseUnreadable(path));
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8(basename(path));
  }
}

/** People write these files by hand, with comments and trailing commas. */
function parseJson(text: string, file: string): unknown {
  try {
    return JSON5.parse(text);
  } catch (error) {
    const cause = (error as SyntaxError).message
      .replace('JSON5: ', '')
      .replace(/at (\d+):(\d+)$/, 'in line $1, column $2');
    throw new RegionFileError(`${file} is not valid JSON: ${cause}.`);
  }
}

function describeIssue(issue: z.core.$ZodIssue): string[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map(key => `${nameOf([...issue.path, key])} is not a known key`);
  }
  if (issue.code === 'invalid_type' && issue.input === undefined)
    return [`${nameOf(issue.path)} is missing`];
  return [`${nameOf(issue.path)} is not valid. ${issue.message}`];
}

function nameOf(path: PropertyKey[]): string {
  const steps = path.map(step => (typeof step === 'number' ? `[${step}]` : `.${String(step)}`));
  return path.length === 0 ? 'Its content' : `"${steps.join('').replace(/^\./, '')}"`;
}
