import { taxiBusAnswerDue } from '@halto/contract';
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

function answerForms(site: Site, id: string, refused?: RefusedForm): Html {
  return html`
    <div class="row">
      <form method="post" action="${site.link(`${PATH}/${id}/confirm`)}">
        <button>Confirm</button>
      </form>
      <form class="row grow" method="post" action="${site.link(`${PATH}/${id}/reject`)}">
        <label class="grow">
          Reason to give the rider
          <input name="reason" value="${refused?.typed}" required />
        </label>
        <button class="secondary">Reject</button>
      </form>
    </div>
    ${problem(refused?.error.message)}
  `;
}

function card(site: Site, booking: StaffBooking, refused?: RefusedForm): Html {
  const { id, status, pickupAt, passengers } = booking;
  const isOpen = status === 'requested';

  return entry({
    title: `${booking.number} · ${booking.line}`,
    status: STATUSES[status],
    facts: {
      'Pick-up': `${site.time(pickupAt)} · ${booking.pickupStop}`,
      'Drop-off': `${site.time(booking.dropOffAt)} · ${booking.dropOffStop}`,
      Passengers: booking.bike ? `${passengers}, with a bike` : passengers,
      Name: booking.displayName || null,
      Rider: booking.email,
      'Answer by': isOpen ? site.time(taxiBusAnswerDue(pickupAt)) : null,
      Reason: booking.reason,
    },
    actions: isOpen && answerForms(site, id, refused?.id === id ? refused : undefined),
  });
}

async function showRequests(
  site: Site,
  context: PageContext,
  refused?: RefusedForm,
): Promise<Response> {
  const bookings = await site.taxiBus.listRequests();
  const open = bookings.filter(booking => booking.status === 'requested');
  const cards = bookings.map(booking => card(site, booking, refused));

  const body = html`
    ${heading('Taxi-bus', 'Requests that need an answer, then the other coming pick-ups.')}
    ${context.req.query('done') && success('Your answer is saved. The rider gets it by e-mail.')}
    ${strayProblem(refused, open)}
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
}
