import { html } from 'hono/html';
import type { RefusedForm } from '../forms';

export type Html = ReturnType<typeof html>;

export type Status = [label: string, tone: 'neutral' | 'good' | 'warning' | 'danger'];

export function badge([label, tone]: Status): Html {
  return html`<span class="badge ${tone}">${label}</span>`;
}

export function problem(message: string | undefined): Html | null {
  return message ? html`<p class="banner danger" role="alert">${message}</p>` : null;
}

export function success(message: string): Html {
  return html`<p class="banner good" role="status">${message}</p>`;
}

/** A refusal is shown beside its form, or here if a colleague has dealt with that row meanwhile. */
export function strayProblem(
  refused: RefusedForm | undefined,
  rowsWithForm: { id: string }[],
): Html | null {
  return rowsWithForm.some(row => row.id === refused?.id) ? null : problem(refused?.error.message);
}

export function heading(title: string, explanation: string): Html {
  return html`<hgroup>
    <h1 dir="auto">${title}</h1>
    <p>${explanation}</p>
  </hgroup>`;
}

export function orEmpty(cards: Html[], whenEmpty: string): Html | Html[] {
  return cards.length > 0 ? cards : html`<p class="card empty">${whenEmpty}</p>`;
}

interface Entry {
  title: string;
  status: Status;
  /** Those that are null are left out. */
  facts: Record<string, string | number | null>;
  actions: Html | false;
}

export function entry({ title, status, facts, actions }: Entry): Html {
  const rows = Object.entries(facts).map(
    ([name, value]) =>
      value !== null &&
      html`<dt>${name}</dt>
        <dd>${value}</dd>`,
  );

  return html`<article class="card" aria-label="${title}">
    <div class="spread">
      <h2>${title}</h2>
      ${badge(status)}
    </div>
    <dl>${rows}</dl>
    ${actions}
  </article>`;
}

/** Two steps, since money that has gone back cannot be taken again. */
export function refundForm(action: string, amount: string): Html {
  return html`<details>
    <summary>Refund</summary>
    <form class="row" method="post" action="${action}">
      <p class="grow">The whole amount goes back the way it was paid. This cannot be undone.</p>
      <button class="destructive">Refund ${amount}</button>
    </form>
  </details>`;
}
