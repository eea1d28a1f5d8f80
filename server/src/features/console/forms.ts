import { z } from 'zod';
import { ApiError } from '../../errors';
import type { PageContext } from './site';

/** A form that was refused, to be shown again with the reason and what was typed. */
export interface RefusedForm {
  /** The row that the form belongs to. */
  id: string;
  typed: string;
  error: ApiError;
}

/** Browsers send each line break as two characters, but count it as one. */
export async function formField(context: PageContext, name: string): Promise<string> {
  const fields = new URLSearchParams(await context.req.text());
  return (fields.get(name) ?? '').replaceAll('\r\n', '\n');
}

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError(400, 'invalid_request', result.error.issues[0].message);
  return result.data;
}

/** For what a link or a hidden field carries, where a fault is no typing error. */
export function parseParam<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  return result.data;
}

export function idInPath(context: PageContext): string {
  return parseParam(z.uuid(), context.req.param('id'));
}

/** Null if the action went through. */
export async function refusalOf(action: () => Promise<unknown>): Promise<ApiError | null> {
  try {
    await action();
    return null;
  } catch (error) {
    if (error instanceof ApiError && error.status < 500) return error;
    throw error;
  }
}
