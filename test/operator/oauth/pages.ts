import { html, raw } from 'hono/html';
import { COMPANY, type OperatorCustomer } from '../company';

type Markup = ReturnType<typeof html>;

const STYLE = `
  * { box-sizing: border-box; }
  body { margin: 0; font: 16px/1.45 system-ui, sans-serif; color: #10282f; background: #f2f7f6; }
  header { display: flex; align-items: center; gap: 10px; padding: 18px 24px; color: #fff; background: #0b5563; font-size: 21px; font-weight: 700; }
  header small { margin-left: auto; font-size: 13px; font-weight: 400; }
  main { max-width: 440px; margin: 0 auto; padding: 28px 24px; }
  h1 { margin: 0 0 6px; font-size: 24px; line-height: 1.2; }
  p { margin: 0 0 20px; color: #415a61; overflow-wrap: anywhere; }
  label { display: block; margin-bottom: 16px; font-size: 14px; font-weight: 600; }
  input { width: 100%; height: 48px; margin-top: 6px; padding: 0 14px; border: 1px solid #6f8a90; border-radius: 6px; font: 16px system-ui, sans-serif; }
  button { width: 100%; height: 50px; margin-top: 10px; border: 2px solid #0b5563; border-radius: 25px; color: #fff; background: #0b5563; font: 600 16px system-ui, sans-serif; cursor: pointer; }
  button[value=decline] { color: #0b5563; background: none; }
  ul { margin: 0 0 16px; padding: 4px 18px; border-radius: 10px; background: #fff; list-style: none; }
  li { padding: 13px 0; }
  li + li { border-top: 1px solid #dde8e7; }
  [role=alert] { padding: 12px 14px; border-radius: 6px; color: #9c1c1c; background: #fde9e9; }
`;

function page(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${COMPANY.name}</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <header>
          <svg width="28" height="28" viewBox="0 0 28 28" aria-hidden="true">
            <path
              d="M14 1C20 7 26 11 26 17a7 7 0 0 1-12 5 7 7 0 0 1-12-5C2 11 8 7 14 1"
              fill="#b7e36b"
            />
            <path d="M14 10v17" stroke="#0b5563" stroke-width="2" stroke-dasharray="4 2" />
          </svg>
          ${COMPANY.name} <small>Car sharing in Lindach</small>
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

export function signInPage(refusedEmail?: string): Markup {
  return page(
    'Sign in',
    html`<p>Halto would like to connect to your ${COMPANY.name} account.</p>
      ${refusedEmail !== undefined && html`<p role="alert">The e-mail address or the password is wrong.</p>`}
      <form method="post">
        <label
          >E-mail address
          <input name="email" type="email" value="${refusedEmail}" autocomplete="username" required
        /></label>
        <label
          >Password <input name="password" type="password" autocomplete="current-password" required
        /></label>
        <button>Sign in</button>
      </form>`,
  );
}

export function consentPage({ id, email }: OperatorCustomer): Markup {
  return page(
    'Connect Halto?',
    html`<p>You are signed in as ${email}, customer ${id}. Halto will be able to:</p>
      <ul>
        <li>See your customer number</li>
        <li>Book, change and cancel cars in your name</li>
        <li>Unlock and lock the cars you book</li>
        <li>See what those bookings cost</li>
      </ul>
      <p>We bill you as usual. You can disconnect at any time.</p>
      <form method="post">
        <button name="answer" value="allow">Allow</button>
        <button name="answer" value="decline">Decline</button>
      </form>`,
  );
}

export function errorPage(): Markup {
  return page('This page has expired', html`<p>Close it and start again in Halto.</p>`);
}
