import { html } from 'hono/html';
import type { ApiError } from '../../../errors';
import { CONSOLE_PATH } from '../../../http/consolePath';
import type { PageContext, Site } from '../site';
import { render } from '../views/layout';
import { heading } from '../views/parts';

export function errorPage(
  site: Site,
  context: PageContext,
  { status, message }: ApiError,
): Promise<Response> {
  const title = status === 404 ? 'Not found' : 'That did not work';
  const explanation =
    status === 403 ? 'This form was not sent from the console, so nothing was done.' : message;
  const canResend = context.req.method === 'POST' && (status >= 500 || status === 429);

  const body = html`<div class="card">
    ${heading(title, explanation)}
    ${canResend && html`<p>Reload this page to send the form again.</p>`}
    <a class="button" href="${site.link('')}">Back to the console</a>
  </div>`;
  return render(site, context, { title, shape: 'narrow', status, body });
}

/** A page that may hold typed text stays open, and staff sign in again beside it. */
export async function askToSignIn(site: Site, context: PageContext): Promise<Response> {
  const signIn = html`<a href="${site.link('/sign-in')}" target="_blank"
    >Sign in again in a new tab</a
  >`;

  if (context.req.header('HX-Request')) {
    const notice = html`<p class="banner warning">
      Your sign-in has ended. ${signIn} to go on here.
    </p>`;
    return context.html(notice, 401, {
      'HX-Retarget': '#signed-out',
      'HX-Reswap': 'innerHTML',
      'HX-Reselect': 'p',
    });
  }
  if (context.req.method !== 'POST') {
    const to = context.req.path.slice(CONSOLE_PATH.length);
    return context.redirect(site.link('/sign-in', to ? { to } : undefined), 303);
  }

  const body = html`<div class="card">
    ${heading('Your sign-in has ended', 'Nothing was sent.')}
    <p>${signIn}, then reload this page to send it.</p>
  </div>`;
  return render(site, context, { title: 'Signed out', shape: 'narrow', status: 401, body });
}
