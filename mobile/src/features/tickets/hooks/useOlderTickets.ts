import { ticketsApi, type Ticket } from '@halto/contract';
import { useState } from 'react';
import { call, useAction, type ApiError } from '../../../api';

export interface OlderTickets {
  tickets: Ticket[];
  pending: boolean;
  error: ApiError | null;
  /** Left out when there are no more. */
  onLoad?: () => void;
}

/** The pages after the wallet's first, which the phone does not keep. */
export function useOlderTickets(firstCursor: string | null): OlderTickets {
  const fresh = { firstCursor, cursor: firstCursor, tickets: [] as Ticket[] };
  const [loaded, setLoaded] = useState(fresh);
  const { cursor, tickets } = loaded.firstCursor === firstCursor ? loaded : fresh;

  const { run, pending, error } = useAction(
    async (from: string) => {
      const page = await call(ticketsApi.list, { query: { cursor: from } });
      setLoaded({ firstCursor, cursor: page.older, tickets: [...tickets, ...page.tickets] });
    },
    { signedIn: true },
  );

  return { tickets, pending, error, onLoad: cursor === null ? undefined : () => run(cursor) };
}
