import { chatApi, type ChatStatus } from '@halto/contract';
import { useApiQuery } from '../../../api';

const POLL_MS = 30_000;

/** Read when the app starts or comes to the front, and polled only while a reply is awaited. */
export function useChatStatus(): ChatStatus | undefined {
  return useApiQuery(
    chatApi.status,
    {},
    { pollMs: status => (status?.awaitingReply ? POLL_MS : undefined) },
  ).data;
}
