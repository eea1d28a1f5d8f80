import { favouritesApi } from '@halto/contract';
import type { Feature, Services } from '../../feature';
import { readList, replaceList } from './lists';

export function createFavourites({ db }: Services): Feature {
  return {
    routes(api) {
      api.serve(favouritesApi.read, ({ customer }) => readList(db, customer.id));
      api.serve(favouritesApi.replace, ({ customer, body }) => replaceList(db, customer.id, body));
    },
  };
}
