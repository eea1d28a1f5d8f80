import { z } from 'zod';

export function isLoopback(url: URL): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(url.hostname);
}

function isSecure(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const url = new URL(address);
  return url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url));
}

// Each message finishes a sentence that starts with the setting's name.

const SECURE_URL = 'must be an https address (plain http only on loopback)';
export const secureUrlSetting = z.string(SECURE_URL).refine(isSecure, SECURE_URL);

export function wholeNumberSetting(least: number, most: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(error).int(error).min(least, error).max(most, error);
}

export function listSetting<Item>(item: z.ZodType<Item, string>): z.ZodType<Item[]> {
  return z
    .string()
    .default('')
    .transform(text => text.split(/[\s,;]+/).filter(entry => entry !== ''))
    .pipe(z.array(item));
}
