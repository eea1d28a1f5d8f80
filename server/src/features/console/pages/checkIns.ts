import type { Place } from '@halto/contract';
import { html } from 'hono/html';
import { ApiError } from '../../../errors';
import type { DisputedTrip } from '../../checkin';
import { formField, idInPath, refusalOf, type RefusedForm } from '../forms';
import type { PageContext, Pages, Site } from '../site';
import { render } from '../views/layout';
import { entry, heading, orEmpty, problem, strayProblem, success, type Html } from '../views/parts';

const PATH = '/check-ins';

const REASONS: Record<DisputedTrip['reason'], string> = {
  timed_out: 'No end was detected in time.',
  end_unknown: 'The rider checked out, but no end stop is known.',
  outside_area: 'The trip left the tariff area.',
};

/** A stop that only resembles what was typed is never charged for without a second look. */
function resolveStop(site: Site, typed: string): Place {
  const stops = site.checkIn.findStops(typed);
  if (stops.length === 0)
    throw new ApiError(400, 'unknown_stop', 'No stop of the tariff area has this name.');

  const isTyped = (text: string): boolean => text.toLowerCase() === typed.trim().toLowerCase();
  if (stops.length === 1 && [stops[0].id, stops[0].name].some(isTyped)) return stops[0];
  throw new ApiError(400, 'unclear_stop', 'Choose the stop that you mean, then settle again.');
}

function stopField(site: Site, trip: DisputedTrip, refused?: RefusedForm): Html {
  const candidates = refused ? site.checkIn.findStops(refused.typed) : [];
  if (candidates.length === 0)
    return html`<input name="stop" value="${refused?.typed ?? trip.lastPlace.name}" required />`;

  const options = candidates.map(({ id, name }) => {
    const hasNamesake = candidates.some(other => other.name === name && other.id !== id);
    return html`<option value="${id}">${hasNamesake ? `${name} (${id})` : name}</option>`;
  });
  return html`<select name="stop">
    ${options}
  </select>`;
}

function settleForm(site: Site, trip: DisputedTrip, refused?: RefusedForm): Html {
  const waiveLink = site.link(`${PATH}/${trip.id}/waive`);

  return html`
    <form class="row" method="post" action="${site.link(`${PATH}/${trip.id}/settle`)}">
      <label class="grow">End stop ${stopField(site, trip, refused)}</label>
      <button>Settle</button>
      <button class="secondary" formaction="${waiveLink}" formnovalidate>No charge</button>
    </form>
    ${problem(refused?.error.message)}
  `;
}

function card(site: Site, trip: DisputedTrip, refused?: RefusedForm): Html {
  return entry({
    title: `Trip ${trip.number}`,
    status: ['Disputed', 'warning'],
    facts: {
      Rider: trip.email,
      'Checked in': `${site.time(trip.startAt)} · ${trip.startPlace.name}`,
      'Last seen': `${site.time(trip.lastSeenAt)} · ${trip.lastPlace.name}`,
      Reason: REASONS[trip.reason],
    },
    actions: settleForm(site, trip, refused?.id === trip.id ? refused : undefined),
  });
}

async function showDisputes(
  site: Site,
  context: PageContext,
  refused?: RefusedForm,
): Promise<Response> {
  const trips = await site.checkIn.listDisputed();
  const cards = trips.map(trip => card(site, trip, refused));

  const body = html`
    ${heading('Disputed check-ins', 'A trip costs nothing until you say where it ended.')}
    ${context.req.query('done') && success('The trip is settled.')} ${strayProblem(refused, trips)}
    ${orEmpty(cards, 'No trips are disputed.')}
  `;
  return render(site, context, {
    title: 'Check-ins',
    section: 'Check-ins',
    status: refused?.error.status,
    body,
  });
}

export function serveCheckIns(pages: Pages, site: Site): void {
  async function settle(
    context: PageContext,
    endStopOf: (typed: string) => string | null,
  ): Promise<Response> {
    const id = idInPath(context);
    const typed = await formField(context, 'stop');

    const error = await refusalOf(() => site.checkIn.settle(id, endStopOf(typed)));
    if (error) return showDisputes(site, context, { id, typed, error });
    return context.redirect(site.link(PATH, { done: 'settlement' }), 303);
  }

  pages.get(PATH, context => showDisputes(site, context));
  pages.post(`${PATH}/:id/settle`, context =>
    settle(context, typed => resolveStop(site, typed).id),
  );
  pages.post(`${PATH}/:id/waive`, context => settle(context, () => null));
}
