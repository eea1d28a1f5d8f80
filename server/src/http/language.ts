import { DEFAULT_LANGUAGE, pickLanguage } from '@halto/contract';
import type { MiddlewareHandler } from 'hono';
import { parseAccept } from 'hono/utils/accept';
import { inLanguage } from '../language';
import { isConsolePath } from './consolePath';
import type { HttpEnvironment } from './environment';

export const followAcceptLanguage: MiddlewareHandler<HttpEnvironment> = (context, next) => {
  // The console has English pages only, and its refusals, dates and money must match them.
  if (isConsolePath(context.req.path)) return inLanguage(DEFAULT_LANGUAGE, next);

  const tags = parseAccept(context.req.header('Accept-Language') ?? '')
    .filter(({ type, q }) => q > 0 && type !== '*')
    .map(({ type }) => type);
  const language = tags.length > 0 ? pickLanguage(tags) : null;

  context.set('language', language);
  return inLanguage(language ?? DEFAULT_LANGUAGE, next);
};
