import { ApiError, type Remote } from '../../../api';
import { requestSignIn } from '../../../navigation';
import { useUser } from '../../../store';

/** A customer's query waits while signed out, which would look like loading without end. */
export function useSignInPrompt<Data>(query: Remote<Data>): Remote<Data> {
  if (useUser()) return query;

  return { ...query, error: new ApiError('signedOut'), retry: () => void requestSignIn() };
}
