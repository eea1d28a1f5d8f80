import { formatMoney, WHOLE_NETWORK, type Place } from '@halto/contract';
import { html } from 'hono/html';
import { ApiError } from '../../../errors';
import type { DisputedTrip, Quote } from '../../checkin';
import { formField, idInPath, refusalOf, type RefusedForm } from '../forms';
import type { PageContext, Pages, Site } from '../site';
import { render } from '../views/layout';
import { entry, heading, orEmpty, problem, strayProblem, success, type Html } from '../views/parts';

const PATH = '/check-ins';

const REASONS: Record<DisputedTrip['reason'], string> = {
  timed_out: 'No end was detected in time.',
  end_unknown: 'The rider checked out, but the phone lost track of the trip.',
  outside_area: 'The trip left the tariff area, or used a long-distance service.',
};

/** What settling a trip at a stop would cost, which staff have yet to confirm. */
interface Proposal extends Quote {
  id: string;
  stop: Place;
}

interface Outcome {
  refused?: RefusedForm;
  proposal?: Proposal;
}

/** A stop that only resembles what was typed is never charged for without a second look. */
function resolveStop(site: Site, typed: string): Place {
  const stops = site.checkIn.findStops(typed);
  if (stops.length === 0)
    throw new ApiError(400, 'unknown_stop', 'No stop of the tariff area has this name.');

  const isTyped = (text: string): boolean => text.toLowerCase() === typed.trim().toLowerCase();
  if (stops.length === 1 && [stops[0].id, stops[0].name].some(isTyped)) return stops[0];
  throw new ApiError(
    400,
    'unclear_stop',
    'Choose the stop that you mean, then ask for the fare again.',
  );
}

function stopField(site: Site, trip: DisputedTrip, refused?: RefusedForm): Html {
  const candidates = refused ? site.checkIn.findStops(refused.typed) : [];
  if (candidates.length === 0)
    return html`<input
      name="stop"
      value="${refused?.typed ?? (trip.riddenTo ?? trip.startPlace).name}"
      required
    />`;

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
      <button>Show fare</button>
      <button class="secondary" formaction="${waiveLink}" formnovalidate>No charge</button>
    </form>
    ${problem(refused?.error.message)}
  `;
}

function confirmForm(site: Site, { id, stop, fareCents, currency }: Proposal): Html {
  return html`
    <form class="row" method="post" action="${site.link(`${PATH}/${id}/settle`)}">
      <input type="hidden" name="stop" value="${stop.id}" />
      <input type="hidden" name="cents" value="${fareCents}" />
      <button>Settle for ${formatMoney(fareCents, currency)}</button>
      <button class="secondary" formmethod="get" formaction="${site.link(PATH)}" autofocus>
        Change stop
      </button>
    </form>
  `;
}

function factsOf({ stop, zones, fareCents, currency }: Proposal): Record<string, string | null> {
  return {
    'End stop': stop.name,
    Zones: zones.filter(zone => zone !== WHOLE_NETWORK).join(', ') || null,
    Fare: `${formatMoney(fareCents, currency)}, after the rider’s tickets and other trips that day`,
  };
}

function card(site: Site, trip: DisputedTrip, { refused, proposal }: Outcome): Html {
  const isProposed = proposal?.id === trip.id;

  return entry({
    title: `Trip ${trip.number}`,
    status: ['Disputed', 'warning'],
    facts: {
      Rider: trip.email,
      'Checked in': `${site.time(trip.startAt)} · ${trip.startPlace.name}`,
      'Last seen': `${site.time(trip.lastSeenAt)} · ${trip.lastPlace.name}`,
      'Rides found': trip.riddenTo ? `As far as ${trip.riddenTo.name}` : 'None',
      Reason: REASONS[trip.reason],
      ...(isProposed && factsOf(proposal)),
    },
    actions: isProposed
      ? confirmForm(site, proposal)
      : settleForm(site, trip, refused?.id === trip.id ? refused : undefined),
  });
}

async function showDisputes(
  site: Site,
  context: PageContext,
  outcome: Outcome = {},
): Promise<Response> {
  const { refused } = outcome;
  const trips = await site.checkIn.listDisputed();
  const cards = trips.map(trip => card(site, trip, outcome));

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

/** Settles only at the fare that staff have seen. Otherwise it gives the fare for them to see. */
async function settleOrPropose(
  site: Site,
  context: PageContext,
  id: string,
): Promise<Proposal | undefined> {
  const stop = resolveStop(site, await formField(context, 'stop'));
  const quote = await site.checkIn.quote(id, stop.id);
  if ((await formField(context, 'cents')) !== String(quote.fareCents))
    return { ...quote, id, stop };

  await site.checkIn.settle(id, stop.id);
}

export function serveCheckIns(pages: Pages, site: Site): void {
  async function answer(
    context: PageContext,
    act: (id: string) => Promise<Proposal | undefined>,
  ): Promise<Response> {
    const id = idInPath(context);
    const outcome: Outcome = {};

    const error = await refusalOf(async () => (outcome.proposal = await act(id)));
    if (error) outcome.refused = { id, typed: await formField(context, 'stop'), error };

    if (error || outcome.proposal) return showDisputes(site, context, outcome);
    return context.redirect(site.link(PATH, { done: 'settlement' }), 303);
  }

  pages.get(PATH, context => showDisputes(site, context));
  pages.post(`${PATH}/:id/settle`, context =>
    answer(context, id => settleOrPropose(site, context, id)),
  );
  pages.post(`${PATH}/:id/waive`, context =>
    answer(context, id => site.checkIn.settle(id, null).then(() => undefined)),
  );
}
