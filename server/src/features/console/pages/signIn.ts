import { emailSchema, SIGN_IN_CODE_MINUTES, signInCodeSchema } from '@halto/contract';
import { html } from 'hono/html';
import { z } from 'zod';
import type { ApiError } from '../../../errors';
import type { Mail } from '../../../mail/mailer';
import { formField, parseInput, refusalOf } from '../forms';
import { openSession } from '../sessions';
import type { PageContext, Pages, Site } from '../site';
import { render } from '../views/layout';
import { heading, problem, type Html } from '../views/parts';

const returnPathSchema = z
  .string()
  .regex(/^(\/[\w-]+)*$/)
  .catch('');

/** The console page that was asked for before signing in, such as the one that a mail links to. */
const returnPath = (context: PageContext): string =>
  returnPathSchema.parse(context.req.query('to'));

function addressForm(site: Site, to: string, email: string, error: ApiError | null): Html {
  return html`<form class="card" method="post" action="${site.link('/sign-in/code', { to })}">
    ${heading('Sign in', `For the service staff of ${site.region.name}.`)}
    <label>
      E-mail address
      <input name="email" type="email" autocomplete="email" value="${email}" required autofocus />
    </label>
    ${problem(error?.message)}
    <button>Send code</button>
  </form>`;
}

function codeForm(site: Site, to: string, email: string, error: ApiError | null): Html {
  const explanation = `If ${email} is a staff address, a code is on its way. It works for ${SIGN_IN_CODE_MINUTES} minutes.`;

  return html`<form class="card" method="post" action="${site.link('/sign-in', { to })}">
    ${heading('Enter your code', explanation)}
    <input type="hidden" name="email" value="${email}" />
    <label>
      Code
      <input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus />
    </label>
    ${problem(error?.message)}
    <button>Sign in</button>
    <a class="button" href="${site.link('/sign-in', { to })}">Ask for a new code</a>
  </form>`;
}

/**
 * Every address gets a code, so answers and limits are the same for all. Only staff are mailed
 * theirs, and only after the answer, so that its timing tells nothing either.
 */
async function sendCodeIfStaff(site: Site, email: string, client: string): Promise<void> {
  const held: Mail[] = [];
  await site.auth.sendCode({ email, audience: 'console' }, client, {
    send: async mail => void held.push(mail),
  });

  setImmediate(() => {
    for (const mail of held.filter(({ to }) => site.settings.staffEmails.includes(to)))
      site.mailer
        .send(mail)
        .catch((err: unknown) => site.log.error({ err }, 'A staff code was not mailed'));
  });
}

export function serveSignIn(pages: Pages, site: Site): void {
  const show = (context: PageContext, body: Html, error: ApiError | null): Promise<Response> =>
    render(site, context, { title: 'Sign in', shape: 'narrow', status: error?.status, body });

  pages.on('GET', ['/sign-in', '/sign-in/code'], context =>
    show(context, addressForm(site, returnPath(context), '', null), null),
  );

  pages.post('/sign-in/code', async context => {
    const typed = await formField(context, 'email');
    const error = await refusalOf(() =>
      sendCodeIfStaff(site, parseInput(emailSchema, typed), context.var.client),
    );
    return show(
      context,
      (error ? addressForm : codeForm)(site, returnPath(context), typed, error),
      error,
    );
  });

  pages.post('/sign-in', async context => {
    const email = parseInput(emailSchema, await formField(context, 'email'));
    const code = await formField(context, 'code');

    const error = await refusalOf(() =>
      site.auth.redeemCode({ email, audience: 'console' }, parseInput(signInCodeSchema, code)),
    );
    if (error) return show(context, codeForm(site, returnPath(context), email, error), error);

    await openSession(site, context, email);
    return context.redirect(site.link(returnPath(context)), 303);
  });
}
