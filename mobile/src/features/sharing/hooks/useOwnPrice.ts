import { carOffersApi, type CarPrice } from '@halto/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { call, queryKeyOf, toApiError, type ApiError } from '../../../api';
import { useDebounced } from '../../../hooks';
import { choiceOf, type CarDraft } from '../utils/draft';

/** The second half of a double tap must not confirm a price that has only just appeared. */
const DOUBLE_TAP_MS = 300;

interface OwnPrice {
  /** The draft's, until the operator has named the customer's own. */
  price: CarPrice;
  pending: boolean;
  error: ApiError | null;
  askAgain: () => Promise<unknown>;
}

/** Asked as the screen opens and then only on demand, so it never changes under the rider's thumb. */
export function useOwnPrice(draft: CarDraft, asksAtOnce: boolean): OwnPrice {
  const request = { query: choiceOf(draft) };
  const [enabled] = useState(asksAtOnce);

  const { data, dataUpdatedAt, isFetching, error, refetch } = useQuery({
    queryKey: queryKeyOf(carOffersApi.quote, request),
    queryFn: () => call(carOffersApi.quote, request),
    enabled,
    gcTime: 0,
    meta: { onDemand: true },
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  const hasJustArrived = useDebounced(dataUpdatedAt, DOUBLE_TAP_MS) !== dataUpdatedAt;

  return {
    price: data?.price ?? draft.price,
    pending: isFetching || hasJustArrived,
    error: error && toApiError(error),
    askAgain: refetch,
  };
}
