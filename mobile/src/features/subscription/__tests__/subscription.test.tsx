import { subscriptionsApi } from '@halto/contract';
import { screen } from '@testing-library/react-native';
import type { Sales } from '../../../../../test/api/handlers/sales';
import { Refusal } from '../../../../../test/api/standIn';
import { tap } from '../../../../../test/app';
import { renderShop } from '../../../../../test/app/renderShop';
import { monthTicket, subscriptionOf } from '../../../../../test/fixtures/ticketing';

const BARCODE = 'Barcode: Nationwide monthly ticket';
const DAYS_TO_FEBRUARY = 25;
const unpaid = subscriptionOf({
  status: 'payment_failed',
  tickets: [],
  lastPaidMonth: '2026-12-01',
  dueMonth: '2027-01-01',
});

afterEach(() => jest.restoreAllMocks());

async function openMonthly(owns?: Partial<Sales>) {
  const shop = await renderShop({ owns });
  await shop.open('Tickets', { tab: 'monthly' });
  return shop;
}

test('subscribes from the chosen month after a refused first payment', async () => {
  const { sales } = await openMonthly({ refusePayment: true });
  await tap('February 2027', 'radio');
  await tap('Subscribe and pay €63.00');
  await screen.findByText(/Your card was declined/);
  expect(sales.subscription?.status).toBe('payment_failed');

  sales.refusePayment = false;
  await tap('Subscribe and pay €63.00');

  expect(await screen.findByText('February 2027 · 1 passenger')).toBeOnTheScreen();
});

test('hides the barcode of an unpaid month until it is paid', async () => {
  await openMonthly({ subscription: unpaid });
  await screen.findByText('January 2027 is not paid');
  expect(screen.queryByLabelText(BARCODE)).toBeNull();

  await tap('Pay €63.00 now');

  expect(await screen.findByLabelText(BARCODE)).toBeOnTheScreen();
});

test('takes no money for a month that was paid meanwhile', async () => {
  const { sales } = await openMonthly({ subscription: unpaid });
  await screen.findByText('None. Add one so that the ticket can renew.');
  sales.subscription = subscriptionOf();

  await tap('Pay €63.00 now');

  await screen.findByLabelText(BARCODE);
  expect(sales.entitlements).toEqual([]);
});

test('opens no payment sheet when the month that is ordered is paid already', async () => {
  const { api, sales } = await openMonthly();
  api.on(subscriptionsApi.order, () => (sales.subscription = subscriptionOf()));

  await tap('Subscribe and pay €63.00');

  await screen.findByText('January 2027 is paid already');
  expect(sales.entitlements).toEqual([]);
});

test('shows the money that is due back after another phone paid first', async () => {
  const { api, sales } = await openMonthly();
  api.on(subscriptionsApi.redeem, () => {
    const { id, priceCents: amountCents, currency } = (sales.subscription = subscriptionOf());
    sales.refunds = [{ id, amountCents, currency, boughtName: null }];
    throw new Refusal(409, 'receipt_mismatch', 'The order was paid already.');
  });

  await tap('Subscribe and pay €63.00');

  await screen.findByLabelText(BARCODE);
  expect(await screen.findByText('€63.00 is due back to you')).toBeOnTheScreen();
});

test('pays an unpaid month at the former price while a rise is not in force', async () => {
  const formerPrice = { cents: 5800, until: '2027-03-01' };
  const { api, sales } = await openMonthly({ subscription: { ...unpaid, formerPrice } });
  await screen.findByText('From March 2027');

  await tap('Pay €58.00 now');

  await screen.findByLabelText(BARCODE);
  expect(sales.entitlements).toMatchObject([{ productCode: 'enrolment' }]);
  expect(api.requests(subscriptionsApi.renew)).toHaveLength(1);
});

test.each([
  ['February 2027 · 1 passenger', ['2027-01-01', '2027-02-01']],
  ['No barcode for this month yet', ['2027-01-01']],
])('shows "%s" on the 1st with no signal', async (shown, paid) => {
  const { phone, restart, open } = await openMonthly({
    subscription: subscriptionOf({ tickets: paid.map(monthTicket) }),
  });
  await screen.findByText('January 2027 · 1 passenger');

  await phone.setOnline(false);
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + DAYS_TO_FEBRUARY * 86_400_000);
  await restart();
  await open('Tickets', { tab: 'monthly' });

  expect(await screen.findByText(shown)).toBeOnTheScreen();
  expect(screen.queryAllByText('Valid')).toHaveLength(paid.length - 1);
});

test('says what cancelling does, cancels only once confirmed, and can take it back', async () => {
  const { api } = await openMonthly({ subscription: subscriptionOf() });
  await tap('Cancel monthly ticket');
  await screen.findByText('It stays valid until the end of January 2027 and is not renewed.');
  await tap('Keep it');

  await tap('Cancel monthly ticket');
  await tap('Yes, cancel it');

  await screen.findByText('Renewal cancelled');
  expect(screen.getByLabelText(BARCODE)).toBeOnTheScreen();
  expect(api.requests(subscriptionsApi.cancel)).toHaveLength(1);

  await tap('Keep it for €63.00 a month');
  await screen.findByText('Cancel monthly ticket');
});

test('adds a payment method, and warns before the last one goes', async () => {
  const { sales } = await openMonthly({ subscription: subscriptionOf() });
  await tap(/Payment method/);
  await tap('Add a payment method');

  await tap('Remove Visa ending 4242');
  await screen.findByText(/a monthly ticket cannot renew/);
  await tap('Remove');

  await screen.findByText('No payment method yet');
  expect(sales.paymentMethods).toEqual([]);
});
