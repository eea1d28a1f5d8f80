import { readFile } from 'node:fs/promises';
import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import { dataPath } from './realData';

export async function readStandard(...parts: string[]) {
  return JSON.parse(await readFile(dataPath('standards', ...parts), 'utf8'));
}

/** Not strict, and silent: TOMP's schema writes prose where formats belong. */
export function createValidator() {
  return addFormats(new Ajv({ strict: false, logger: false }));
}
