import { formatMoney } from '@halto/contract';
import { html } from 'hono/html';
import type { RefundDue } from '../../payments';
import { idInPath } from '../forms';
import type { Pages, Site } from '../site';
import { render } from '../views/layout';
import { entry, heading, orEmpty, refundForm, success, type Html } from '../views/parts';

const PATH = '/refunds';

const REASONS: Record<RefundDue['reason'], string> = {
  paid_ahead: 'This month was paid before the monthly ticket was cancelled.',
  unmatched: 'The payment fitted no order, so it bought nothing.',
};

function card(site: Site, refund: RefundDue): Html {
  const amount = formatMoney(refund.amountCents, refund.currency);

  return entry({
    title: `${amount} · ${refund.description}`,
    status: ['Due', 'warning'],
    facts: {
      Rider: refund.email ?? 'Account deleted',
      Paid: site.time(refund.paidAt),
      Reason: REASONS[refund.reason],
    },
    actions: refundForm(site.link(`${PATH}/${refund.paymentId}`), amount),
  });
}

export function serveRefunds(pages: Pages, site: Site): void {
  pages.get(PATH, async context => {
    const cards = (await site.payments.listRefundsDue()).map(refund => card(site, refund));

    const body = html`
      ${heading('Refunds due', 'Money that is owed back to riders, oldest first.')}
      ${context.req.query('done') && success('The payment is refunded.')}
      ${orEmpty(cards, 'No refunds are due.')}
    `;
    return render(site, context, { title: 'Refunds due', section: 'Refunds due', body });
  });

  pages.post(`${PATH}/:id`, async context => {
    await site.payments.payRefundDue(idInPath(context));
    return context.redirect(site.link(PATH, { done: 'refund' }), 303);
  });
}
