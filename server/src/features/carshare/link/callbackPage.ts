import type { Api } from '../../../http/api';

const CALLBACK_PATH = '/linked-accounts/callback';

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Halto</title>
<main style="font: 16px/1.5 system-ui, sans-serif; margin: 4rem 1.5rem; text-align: center">
<h1 style="font-size: 1.25rem">Back to Halto</h1>
<p>An account is linked only in the Halto app that asked for it. You can close this page.</p>
</main>
</html>`;

export function redirectUriOf(publicUrl: string): string {
  return new URL(publicUrl + CALLBACK_PATH).href;
}

/**
 * The page redeems nothing. If it did, anyone could send their consent address to someone else
 * and end up booking on that person's account.
 */
export function serveCallbackPage(api: Api): void {
  api.pages.get(CALLBACK_PATH, context =>
    context.html(PAGE, 200, {
      'Referrer-Policy': 'no-referrer',
      'Content-Security-Policy':
        "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'self'",
    }),
  );
}
