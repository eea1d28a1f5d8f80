import { subMinutes } from 'date-fns/subMinutes';
import { action } from 'storybook/actions';
import { ApiError, type Remote } from '../../mobile/src/api';
import { region } from '../../test/fixtures';

/** Server data in each of its states, for a view's `Remote` props. */
export const loading: Remote<never> = {
  data: undefined,
  error: null,
  fetching: true,
  updatedAt: null,
  retry: action('retry'),
};

export const offline: Remote<never> = {
  ...loading,
  fetching: false,
  error: new ApiError('unreachable'),
};

export function refused(message: string, code = 'refused'): Remote<never> {
  return { ...offline, error: new ApiError('refused', { code, message }) };
}

export function loaded<Data>(data: Data): Remote<Data> {
  return { ...loading, data, fetching: false, updatedAt: new Date(region.now) };
}

/** Loaded five minutes ago, with no connection since. */
export function stale<Data>(data: Data): Remote<Data> {
  return { ...offline, data, updatedAt: subMinutes(region.now, 5) };
}
