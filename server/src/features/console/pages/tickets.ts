import { formatMoney, WHOLE_NETWORK } from '@halto/contract';
import { html } from 'hono/html';
import type { FoundTicket } from '../../tickets';
import { idInPath } from '../forms';
import type { Pages, Site } from '../site';
import { monthlyTicketCard, tripCard } from '../views/foundCards';
import { render } from '../views/layout';
import {
  entry,
  heading,
  orEmpty,
  refundForm,
  success,
  type Html,
  type Status,
} from '../views/parts';

const PATH = '/tickets';

const STATUSES: Record<FoundTicket['status'], Status> = {
  pending: ['Not paid yet', 'warning'],
  issued: ['Issued', 'good'],
  refunded: ['Refunded', 'neutral'],
  failed: ['Payment failed', 'danger'],
};

function card(site: Site, ticket: FoundTicket, q: string): Html {
  const price = formatMoney(ticket.priceCents, ticket.currency);

  return entry({
    title: `${ticket.productName} ${ticket.number}`,
    status: STATUSES[ticket.status],
    facts: {
      Rider: ticket.email ?? 'Account deleted',
      'Valid from': site.time(ticket.validFrom),
      'Valid until': site.time(ticket.validUntil),
      Zones: ticket.zones.includes(WHOLE_NETWORK)
        ? 'Whole network'
        : ticket.zones.join(', ') || null,
      Passengers: ticket.passengers,
      Price: price,
    },
    actions:
      ticket.status === 'issued' &&
      refundForm(site.link(`${PATH}/${ticket.id}/refund`, { q }), price),
  });
}

async function lookUp(site: Site, q: string): Promise<Html[]> {
  const [monthly, tickets, trips] = await Promise.all([
    site.subscriptions.find(q),
    site.tickets.find(q),
    site.checkIn.find(q),
  ]);

  return [
    ...monthly.map(monthlyTicketCard),
    ...tickets.map(ticket => card(site, ticket, q)),
    ...trips.map(trip => tripCard(site, trip)),
  ];
}

export function serveTickets(pages: Pages, site: Site): void {
  pages.get(PATH, async context => {
    const q = context.req.query('q')?.trim() ?? '';
    const cards = q ? await lookUp(site, q) : [];

    const body = html`
      ${heading('Tickets', 'Look up a ticket, a monthly ticket or a check-in trip.')}
      <form class="card" role="search" action="${site.link(PATH)}">
        <div class="row">
          <label class="grow">
            Number or e-mail address
            <input name="q" type="search" value="${q}" autocomplete="off" required />
          </label>
          <button>Look up</button>
        </div>
      </form>
      ${context.req.query('done') && success('The ticket is refunded, and its barcode is removed.')}
      ${q && orEmpty(cards, 'Nothing found. Check the number, or try the address of the account.')}
    `;
    return render(site, context, { title: 'Tickets', section: 'Tickets', body });
  });

  pages.post(`${PATH}/:id/refund`, async context => {
    await site.tickets.refund(idInPath(context));
    return context.redirect(
      site.link(PATH, { q: context.req.query('q') ?? '', done: 'refund' }),
      303,
    );
  });
}
