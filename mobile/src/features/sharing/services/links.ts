import {
  carBookingsApi,
  carOffersApi,
  linkedAccountsApi,
  type CarOperator,
  type LinkedAccount,
} from '@halto/contract';
import { call, refresh, setAnswer, toApiError, useApiQuery, type Remote } from '../../../api';
import { useUser } from '../../../store';

type Links = { linkedAccounts: LinkedAccount[] };

function linkAmong({ linkedAccounts }: Links, provider?: string): LinkedAccount | null {
  return linkedAccounts.find(link => link.provider === provider) ?? null;
}

/** Null in a region where no car can be booked. */
export function useOperator(): Remote<CarOperator | null> {
  const answer = useApiQuery(carOffersApi.operator, {});
  return { ...answer, data: answer.data?.operator };
}

/** Null for a guest, and for a customer with no link. */
export function useLink(operator: CarOperator | null | undefined): Remote<LinkedAccount | null> {
  const isGuest = useUser() === null;
  const links = useApiQuery(linkedAccountsApi.list, operator ? {} : null);

  const data = isGuest ? null : links.data && linkAmong(links.data, operator?.provider);
  return { ...links, data };
}

export async function readLink({ provider }: CarOperator): Promise<LinkedAccount | null> {
  const links = await call(linkedAccountsApi.list);
  setAnswer(linkedAccountsApi.list, {}, links);
  return linkAmong(links, provider);
}

/** The list has the last word, also when the answer to the callback gets lost. */
export async function completeLink(
  operator: CarOperator,
  callbackUrl: string,
  before: LinkedAccount | null,
): Promise<LinkedAccount | null> {
  const failure = await call(linkedAccountsApi.complete, { body: { callbackUrl } }).then(
    () => null,
    toApiError,
  );
  if (failure && !failure.temporary) throw failure;

  const link = await readLink(operator);
  if (failure && link?.linkedAt === before?.linkedAt) throw failure;

  void refresh(carBookingsApi.list, carBookingsApi.read);
  return link;
}

export async function unlink({ provider }: CarOperator): Promise<void> {
  await call(linkedAccountsApi.unlink, { params: { provider } });
  await refresh(linkedAccountsApi.list, carBookingsApi.list);
}
