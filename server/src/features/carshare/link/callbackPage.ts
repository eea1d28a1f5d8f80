import { currentLanguage, t } from '@halto/contract';
import { html } from 'hono/html';
import type { Api } from '../../../http/api';
import { APP_NAME } from '../../../language';

const CALLBACK_PATH = '/linked-accounts/callback';

function page(): ReturnType<typeof html> {
  return html`<!doctype html>
    <html lang="${currentLanguage()}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light dark" />
      <title>${APP_NAME}</title>
      <main style="font: 16px/1.5 system-ui, sans-serif; margin: 4rem 1.5rem; text-align: center">
        <h1 style="font-size: 1.25rem">${t('carBooking.callback.title')}</h1>
        <p>${t('carBooking.callback.text')}</p>
      </main>
    </html>`;
}

export function redirectUriOf(publicUrl: string): string {
  return new URL(publicUrl + CALLBACK_PATH).href;
}

/**
 * The page redeems nothing. If it did, anyone could send their consent address to someone else
 * and end up booking on that person's account.
 */
export function serveCallbackPage(api: Api): void {
  api.pages.get(CALLBACK_PATH, context =>
    context.html(page(), 200, {
      'Referrer-Policy': 'no-referrer',
      'Content-Security-Policy':
        "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'self'",
    }),
  );
}
