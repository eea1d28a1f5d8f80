import { OPEN_TAXIBUS_STATUSES, taxiBusAnswerDue } from '@halto/contract';
import { html } from 'hono/html';
import type { StaffBooking } from '../../taxibus';
import { formField, idInPath, refusalOf, type RefusedForm } from '../forms';
import type { PageContext, Pages, Site } from '../site';
import { render } from '../views/layout';
import {
  entry,
  heading,
  orEmpty,
  problem,
  strayProblem,
  success,
  type Html,
  type Status,
} from '../views/parts';

const PATH = '/taxi-bus';

const STATUSES: Record<StaffBooking['status'], Status> = {
  requested: ['Requested', 'warning'],
  confirmed: ['Confirmed', 'good'],
  rejected: ['Rejected', 'danger'],
  cancelled: ['Cancelled', 'neutral'],
};

function reasonForm(action: string, label: string, refused?: RefusedForm): Html {
  return html`<form class="row grow" method="post" action="${action}">
    <label class="grow">
      Reason to give the rider
      <input name="reason" value="${refused?.typed}" autocomplete="off" required />
    </label>
    <button class="secondary">${label}</button>
  </form>`;
}

function answerForms(site: Site, { id, status }: StaffBooking, refused?: RefusedForm): Html {
  const linkTo = (action: string): string => site.link(`${PATH}/${id}/${action}`);

  if (status === 'confirmed') {
    return html`<details ${refused && 'open'}>
        <summary>Withdraw the confirmation</summary>
        ${reasonForm(linkTo('withdraw'), 'Withdraw', refused)}
      </details>
      ${problem(refused?.error.message)}`;
  }
  return html`
    <div class="row">
      <form method="post" action="${linkTo('confirm')}">
        <button>Confirm</button>
      </form>
      ${reasonForm(linkTo('reject'), 'Reject', refused)}
    </div>
    ${problem(refused?.error.message)}
  `;
}

const hasForms = ({ status }: StaffBooking): boolean => OPEN_TAXIBUS_STATUSES.includes(status);

function card(site: Site, booking: StaffBooking, refused?: RefusedForm): Html {
  const { id, status, pickupAt, passengers } = booking;

  return entry({
    title: `${booking.number} · ${booking.line}`,
    status: STATUSES[status],
    facts: {
      'Pick-up': [site.time(pickupAt), booking.pickupStop].filter(Boolean).join(' · '),
      'Drop-off': booking.email && `${site.time(booking.dropOffAt)} · ${booking.dropOffStop}`,
      Passengers: booking.bike ? `${passengers}, with a bike` : passengers,
      Name: booking.displayName || null,
      Rider: booking.email ?? 'Account deleted',
      'Answer by': status === 'requested' ? site.time(taxiBusAnswerDue(pickupAt)) : null,
      Reason: booking.reason,
    },
    actions:
      hasForms(booking) && answerForms(site, booking, refused?.id === id ? refused : undefined),
  });
}

async function showRequests(
  site: Site,
  context: PageContext,
  refused?: RefusedForm,
): Promise<Response> {
  const bookings = await site.taxiBus.listRequests();
  // A booking that changed meanwhile has moved down the page, so that news goes on top.
  const mistyped = refused?.error.status === 400 ? refused : undefined;
  const cards = bookings.map(booking => card(site, booking, mistyped));

  const body = html`
    ${heading('Taxi-bus', 'Requests that need an answer, then the other coming pick-ups.')}
    ${context.req.query('done') && success('Your answer is saved. The rider gets it by e-mail.')}
    ${strayProblem(refused, mistyped ? bookings.filter(hasForms) : [])}
    ${orEmpty(cards, 'No coming pick-ups. You get an e-mail for each new request.')}
  `;
  return render(site, context, {
    title: 'Taxi-bus',
    section: 'Taxi-bus',
    status: refused?.error.status,
    body,
  });
}

export function serveTaxiBus(pages: Pages, site: Site): void {
  async function answer(
    context: PageContext,
    save: (id: string, reason: string) => Promise<void>,
  ): Promise<Response> {
    const id = idInPath(context);
    const typed = await formField(context, 'reason');

    const error = await refusalOf(() => save(id, typed));
    if (error) return showRequests(site, context, { id, typed, error });
    return context.redirect(site.link(PATH, { done: 'answer' }), 303);
  }

  pages.get(PATH, context => showRequests(site, context));
  pages.post(`${PATH}/:id/confirm`, context => answer(context, site.taxiBus.confirm));
  pages.post(`${PATH}/:id/reject`, context => answer(context, site.taxiBus.reject));
  pages.post(`${PATH}/:id/withdraw`, context => answer(context, site.taxiBus.withdraw));
}
