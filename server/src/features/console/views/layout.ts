import { html } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { APP_NAME } from '../../../language';
import type { PageContext, Site } from '../site';
import { badge, type Html } from './parts';

const SECTIONS = {
  Conversations: '',
  'Taxi-bus': '/taxi-bus',
  Tickets: '/tickets',
  'Refunds due': '/refunds',
  'Check-ins': '/check-ins',
};

// htmx only polls and reports typing, so all that would need inline code or styles is off.
const HTMX_CONFIG = JSON.stringify({
  allowEval: false,
  allowScriptTags: false,
  historyEnabled: false,
  includeIndicatorStyles: false,
  responseHandling: [{ code: '200|401', swap: true }],
});

interface Page {
  title: string;
  section?: keyof typeof SECTIONS;
  status?: ContentfulStatusCode;
  /** `narrow` is for one small card; `full-height` keeps its last part at the window's bottom. */
  shape?: 'narrow' | 'full-height';
  body: Html;
}

async function openRequests(site: Site): Promise<Html> {
  // The page that tells of a database outage has this header too.
  const count = await site.taxiBus.countUnanswered().catch(() => 0);
  return html`<span id="open-requests">${count > 0 && badge([`${count} open`, 'warning'])}</span>`;
}

function navigation(site: Site, staffEmail: string, { section }: Page): Html {
  const links = Object.entries(SECTIONS).map(
    ([name, path]) =>
      html`<a href="${site.link(path)}" aria-current="${name === section ? 'page' : 'false'}"
        >${name} ${name === 'Taxi-bus' && openRequests(site)}</a
      >`,
  );

  return html`
    <form class="account" method="post" action="${site.link('/sign-out')}">
      <small>${staffEmail}</small>
      <button class="link">Sign out</button>
    </form>
    <nav aria-label="Console">${links}</nav>
  `;
}

export async function render(site: Site, context: PageContext, page: Page): Promise<Response> {
  const { staffEmail } = context.var;

  const document = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="htmx-config" content="${HTMX_CONFIG}" />
        <title>${page.title} · ${APP_NAME} service</title>
        <link rel="stylesheet" href="${site.link('/assets/console.css')}" />
        <script defer src="${site.link('/assets/htmx.js')}"></script>
      </head>
      <body class="${page.shape}">
        <header>
          <p class="brand"><strong>${APP_NAME}</strong> service</p>
          ${staffEmail && navigation(site, staffEmail, page)}
        </header>
        <main>
          <div id="signed-out" role="status"></div>
          ${page.body}
        </main>
      </body>
    </html>`;
  return context.html(document, page.status);
}
