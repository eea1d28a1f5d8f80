import { ticketsApi } from '@halto/contract';
import { act, screen } from '@testing-library/react-native';
import { renderApp, tap } from '../../../../../test/app';
import { ticketOf, tickets } from '../../../../../test/fixtures/ticketing';
import { signOut } from '../../../store';

const { validFrom, validUntil } = tickets.expired;
const expired = (euros: number) =>
  ticketOf(euros, { validFrom, validUntil, priceCents: euros * 100 });

test('older tickets stay when another pushes them along, and go at sign-out', async () => {
  const owned = [2, 3, 4].map(expired);
  const twoAPage = ({ query }) => {
    const rest = owned.slice(owned.findIndex(({ id }) => id === query.cursor) + 1);
    return { tickets: rest.slice(0, 2), older: rest.length > 2 ? rest[1].id : null };
  };
  const { open, phone } = await renderApp({
    signedIn: true,
    prepare: api => api.on(ticketsApi.list, twoAPage),
  });
  await open('Tickets');
  await tap('Show older tickets');
  await screen.findByText(/€4.00/);

  owned.unshift(expired(1));
  await phone.bringToFront();

  await screen.findByText(/€1.00/);
  expect(screen.getByText(/€4.00/)).toBeOnTheScreen();
  await screen.findByText(/€3.00/);
  expect(screen.getAllByText(/€\d.00/)).toHaveLength(4);

  await act(signOut);
  expect(screen.queryByText(/€\d.00/)).toBeNull();
});
