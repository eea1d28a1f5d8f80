import { z } from 'zod';

/** Epoch seconds up to the year 2200, which keeps every later sum a valid date. */
export const timeSchema = z.int().min(0).max(7_258_118_400);

/** Ids and cursors are JSON in base64url, so they fit into a URL and the server keeps nothing. */
export function encodeToken(content: unknown): string {
  return Buffer.from(JSON.stringify(content)).toString('base64url');
}

/** Null for a token that is damaged. */
export function decodeToken<Content>(schema: z.ZodType<Content>, token: string): Content | null {
  try {
    return schema.parse(JSON.parse(Buffer.from(token, 'base64url').toString()));
  } catch {
    return null;
  }
}
