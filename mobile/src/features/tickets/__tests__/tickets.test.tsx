import { ticketsApi } from '@halto/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../../../test/api/standIn';
import { tap } from '../../../../../test/app';
import { renderShop } from '../../../../../test/app/renderShop';
import { at, journeys, rider } from '../../../../../test/fixtures';
import { ticketOffer, tickets } from '../../../../../test/fixtures/ticketing';
import { signOut, signOutWarnings, startSession } from '../../../store';

type Shop = Awaited<ReturnType<typeof renderShop>>;

const BARCODE = 'Barcode: Single ticket';
const otherRider = { ...rider, id: '5b0c3f0e-6f0b-4c55-9d53-0d1f6c1a7e02' };

async function startBuying(options?: Parameters<typeof renderShop>[0]) {
  const shop = await renderShop(options);
  await shop.open('BuyTicket', { journey: journeys.tightTransfer });
  return shop;
}

async function signInAs({ api }: Shop, user: typeof rider) {
  api.sessions.set(user.id, user);
  await act(() => startSession({ token: user.id, user }));
}

/** The store takes the money, and the signal goes before the receipt is sent. */
async function payIntoDeadSpot({ api, sales }: Shop) {
  const { purchase } = sales.billing;
  sales.billing.purchase = (...item) => {
    api.reachable = false;
    return purchase(...item);
  };

  await tap('Pay €3.40');
  await screen.findByText('Paid, and waiting for your ticket');
}

describe('buying', () => {
  test('orders what was chosen, once, and shows the issued ticket', async () => {
    const { api } = await startBuying();
    await tap(/Group day ticket/, 'radio');
    await tap('More passengers');
    await tap('From departure', 'radio');
    expect(screen.getByText('Tomorrow 03:00')).toBeOnTheScreen();

    await tap('Pay €15.60');

    expect(await screen.findByLabelText('Barcode: Group day ticket')).toBeOnTheScreen();
    expect(screen.getByText('Not yet valid')).toBeOnTheScreen();
    expect(api.requests(ticketsApi.order)).toEqual([
      {
        body: {
          ridesId: 'rides-tight',
          productCode: 'group.2',
          passengers: 3,
          start: 'departure',
          priceCents: 1560,
        },
      },
    ]);
  });

  test('starts a later journey at its departure, and warns if the ticket would end too soon', async () => {
    const later = { ...ticketOffer, departAt: at('09:20'), arriveAt: at('09:44') };
    await startBuying({ prepare: api => api.on(ticketsApi.offer, () => later) });
    await screen.findByText('Today 10:50');
    expect(screen.queryByText(/ends before/)).toBeNull();

    await tap('From now', 'radio');

    expect(screen.getByText('This ticket ends before you arrive at 09:44')).toBeOnTheScreen();
  });

  test('warns of a day ticket that would end sooner than a single', async () => {
    const night = {
      ...ticketOffer,
      departAt: at('02:10', '2027-01-08'),
      arriveAt: at('02:34', '2027-01-08'),
    };
    await startBuying({ prepare: api => api.on(ticketsApi.offer, () => night) });
    await screen.findByText('Tomorrow 03:40');
    expect(screen.queryByText(/lasts longer/)).toBeNull();

    await tap(/^Day ticket/, 'radio');

    expect(screen.getByText('The Single ticket lasts longer, until 03:40.')).toBeOnTheScreen();
  });

  test('tells a rider who already holds a ticket for the journey', async () => {
    await startBuying({ owns: { tickets: [tickets.valid] } });

    expect(await screen.findByText(/You already have a ticket/)).toBeOnTheScreen();
  });

  test('takes a guest through sign-in, and goes on with what they chose', async () => {
    const { api } = await startBuying({ signedIn: false });
    await tap(/^Day ticket/, 'radio');
    await tap('Pay €8.20');

    fireEvent.changeText(await screen.findByLabelText('E-mail address'), rider.email);
    await tap('Send code');
    fireEvent.changeText(
      await screen.findByLabelText('Code'),
      api.controls.account.mailedCodes.get(rider.email),
    );

    expect(await screen.findByLabelText('Barcode: Day ticket')).toBeOnTheScreen();
  });

  test('says that sales are not available in a build with no billing', async () => {
    await startBuying({ device: { billing: null } });

    expect(await screen.findByText('Sales are not available')).toBeOnTheScreen();
  });

  test('fails the ticket on a refusal, and lets the rider try again', async () => {
    const { sales } = await startBuying({ owns: { refusePayment: true } });
    await tap('Pay €3.40');
    await screen.findByText('Payment failed');

    sales.refusePayment = false;
    await tap('Pay €3.40');

    await screen.findByLabelText(BARCODE);
    expect(sales.tickets.map(ticket => ticket.status)).toEqual(['issued', 'failed']);
  });

  test('reports a refusal once Halto can be reached, also after a restart', async () => {
    const { api, sales, restart } = await startBuying({ owns: { refusePayment: true } });
    const { purchase } = sales.billing;
    sales.billing.purchase = (...item) => {
      api.reachable = false;
      return purchase(...item);
    };
    await tap('Pay €3.40');
    await screen.findByText('Payment failed');

    await restart();
    api.reachable = true;

    await waitFor(() => expect(sales.tickets).toMatchObject([{ status: 'failed' }]));
  });
});

describe('a receipt', () => {
  test('is sent again after a restart, with no help from the store', async () => {
    const shop = await startBuying();
    await payIntoDeadSpot(shop);
    expect(screen.getByRole('button', { name: 'Pay €3.40' })).toBeDisabled();

    shop.sales.billing.restore = async () => [];
    shop.api.reachable = true;
    await shop.restart();
    await shop.open('Tickets');

    expect(await screen.findByLabelText(BARCODE)).toBeOnTheScreen();
    expect(shop.api.requests(ticketsApi.reportRefusal)).toEqual([]);
  });

  test('that never reached the app is restored', async () => {
    const { sales } = await startBuying();
    const { purchase } = sales.billing;
    sales.billing.purchase = (...item) =>
      purchase(...item).then(() => Promise.reject(new Error('lost')));

    await tap('Pay €3.40');

    expect(await screen.findByLabelText(BARCODE)).toBeOnTheScreen();
  });

  test('is restored at the start, after a crash in the payment sheet', async () => {
    const order = { ...tickets.failed, status: 'pending' as const };
    const entitlements = [{ productCode: 'single.2', passengers: 1, receipt: 'paid' }];
    const { open } = await renderShop({ owns: { tickets: [order], entitlements } });

    await open('Tickets');

    expect(await screen.findByLabelText(BARCODE)).toBeOnTheScreen();
  });

  test('waits for its own account while another is signed in', async () => {
    const shop = await startBuying();
    await payIntoDeadSpot(shop);
    expect(signOutWarnings()).toEqual([expect.stringContaining('still being confirmed')]);

    await signInAs(shop, otherRider);
    shop.api.reachable = true;
    await shop.restart();
    await shop.open('Tickets');
    await screen.findByText('No valid ticket');
    expect(shop.api.requests(ticketsApi.redeem)).toEqual([]);

    await signInAs(shop, rider);
    await waitFor(() => expect(shop.sales.tickets).toMatchObject([{ status: 'issued' }]));
  });

  test.each([
    [429, 'too_many_requests', /waiting for your ticket/, 1],
    [409, 'receipt_mismatch', /The reason/, 0],
  ] as const)('that is answered with %i %s shows %s', async (status, code, shown, kept) => {
    const { api } = await startBuying();
    api.on(ticketsApi.redeem, () => Promise.reject(new Refusal(status, code, 'The reason.')));

    await tap('Pay €3.40');

    await screen.findByText(shown);
    expect(signOutWarnings()).toHaveLength(kept);
  });
});

describe('the wallet', () => {
  async function openWallet() {
    const shop = await renderShop({ owns: { tickets: [tickets.valid] } });
    await shop.open('Tickets');
    await screen.findByLabelText(BARCODE);
    return shop;
  }

  test('opens from a cold start with no network, after a 401', async () => {
    const { api, phone, restart, open } = await openWallet();
    api.sessions.clear();
    await phone.bringToFront();
    await screen.findByLabelText('E-mail address');
    await tap('Back');

    await phone.setOnline(false);
    await restart();
    await open('Tickets');

    expect(await screen.findByLabelText(BARCODE)).toBeOnTheScreen();
    expect(screen.getByText('Valid')).toBeOnTheScreen();
  });

  test("goes by the server's clock", async () => {
    const { api, phone } = await openWallet();

    api.setNow(at('09:26:30'));
    await phone.bringToFront();

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
    expect(screen.queryByLabelText(BARCODE)).toBeNull();
  });

  test('warns at sign-out, and leaves no ticket on any screen', async () => {
    const { open } = await openWallet();
    await open('Ticket', { ticket: tickets.valid });
    expect(signOutWarnings()).toEqual([expect.stringContaining('1 valid ticket')]);

    await act(signOut);

    expect(screen.queryByLabelText(BARCODE, { includeHiddenElements: true })).toBeNull();
  });

  test('loads older tickets when asked', async () => {
    const { api, phone } = await openWallet();
    api.on(ticketsApi.list, ({ query }) =>
      query.cursor
        ? { tickets: [tickets.expired], older: null }
        : { tickets: [tickets.refunded], older: tickets.refunded.id },
    );
    await phone.bringToFront();

    await tap('Show older tickets');

    expect(await screen.findByText('Tue 5 Jan · €8.20')).toBeOnTheScreen();
    expect(screen.queryByText('Show older tickets')).toBeNull();
  });

  test('keeps a new ticket when a list from before it arrives late', async () => {
    const { api, phone, sales } = await startBuying();
    await screen.findByText('Pay €3.40');
    let answerLate = () => {};
    api.on(ticketsApi.list, () => {
      api.on(ticketsApi.list, () => Promise.reject(new Refusal(503, 'down', 'Down.')));
      return new Promise(resolve => (answerLate = () => resolve({ tickets: [], older: null })));
    });
    await phone.bringToFront();
    await tap('Pay €3.40');
    await screen.findByLabelText(BARCODE);

    const asked = api.requests(ticketsApi.list).length;
    answerLate();
    await waitFor(() => expect(api.requests(ticketsApi.list).length).toBeGreaterThan(asked));

    expect(signOutWarnings()).toHaveLength(sales.tickets.length);
  });
});
