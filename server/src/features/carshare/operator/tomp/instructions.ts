import type { CarInstruction } from '@halto/contract';
import { plainText } from '@halto/planner';
import { z } from 'zod';
import { oneLine } from '../../../../feeds/oneLine';
import type { Instructions } from '../CarshareOperator';
import { detail, readableItems } from './fields';

const MOST_INSTRUCTIONS = 20;
const MAX_TEXT_LENGTH = 4000;
/** Anything longer is a sentence, and not something to key in. */
const MAX_CODE_LENGTH = 16;

const LINK_TARGETS = /(?<=\shref=["'])[^"']+/gi;

const httpsUrl = z.url({ protocol: /^https$/, normalize: true }).max(2000);

/** The other kinds of token are for a scanner or a Bluetooth lock. */
const tokenSchema = z.object({
  tokenType: z.enum(['tokenDefault', 'tokenDeeplink']),
  tokenData: z.record(z.string(), z.unknown()),
});

const informationSchema = z.object({
  type: detail(z.string()),
  goal: detail(z.string()),
  text: detail(z.string()),
  url: detail(z.string()),
});

/** The fields of a booking or leg that are meant for the rider. */
export const instructionsSchema = z.object({
  assetAccessData: detail(tokenSchema),
  allAssetAccessData: detail(readableItems(tokenSchema)),
  userCommunication: detail(readableItems(informationSchema)),
});

function fromText(given: string): CarInstruction[] {
  const text = given
    .replace(/[^\P{Cc}\n]+/gu, ' ')
    .trim()
    .slice(0, MAX_TEXT_LENGTH)
    .toWellFormed();
  return text ? [{ kind: 'text', text }] : [];
}

function fromUrl(given: unknown): CarInstruction[] {
  const url = httpsUrl.safeParse(given).data;
  return url ? [{ kind: 'link', url }] : [];
}

/** "keySafePin" and "key_safe_pin" both give "Key safe PIN". */
function labelOf(field: string): string {
  return oneLine(field.replace(/(?<=\p{Ll})(?=\p{Lu})|[_-]/gu, ' '))
    .toLowerCase()
    .replace(/\bpin\b|^./gu, letters => letters.toUpperCase());
}

/** TOMP leaves the names of a token's fields to the operator. */
function fromToken({ tokenData }: z.infer<typeof tokenSchema>): CarInstruction[] {
  return Object.entries(tokenData).flatMap(([field, value]): CarInstruction[] => {
    const links = fromUrl(value);
    if (links.length > 0) return links;

    const isReadable = typeof value === 'string' || typeof value === 'number';
    const code = isReadable && field !== 'tokenType' && field !== 'url' && oneLine(String(value));
    if (!code) return [];

    const label = labelOf(field);
    return code.length > MAX_CODE_LENGTH
      ? fromText(`${label}: ${value}`)
      : [{ kind: 'code', label, code }];
  });
}

function fromInformation({
  type,
  goal = 'INSTRUCTIONS',
  text = '',
  url,
}: z.infer<typeof informationSchema>): CarInstruction[] {
  if (goal !== 'INSTRUCTIONS') return [];
  if (type !== 'HTML') return [...fromText(text), ...fromUrl(url)];

  const targets = text.match(LINK_TARGETS) ?? [];
  return [...fromText(plainText(text)), ...targets.map(plainText).flatMap(fromUrl)];
}

function distinct(instructions: CarInstruction[]): CarInstruction[] {
  const byContent = new Map(instructions.map(one => [JSON.stringify(one), one]));
  return [...byContent.values()].slice(0, MOST_INSTRUCTIONS);
}

export function toInstructions(sources: z.infer<typeof instructionsSchema>[]): Instructions {
  const tokens = sources.flatMap(source =>
    [source.assetAccessData ?? [], source.allAssetAccessData ?? []].flat(),
  );
  const access = distinct(tokens.flatMap(fromToken));
  const advice = distinct(
    sources.flatMap(source => source.userCommunication ?? []).flatMap(fromInformation),
  );

  return { ...(access.length > 0 && { access }), ...(advice.length > 0 && { advice }) };
}
