import { favouritesMissingFrom, mergeFavourites } from '@halto/contract';
import { createSender } from '../../../api';
import { showToast } from '../../../components/ui';
import { createStoredStore } from '../../../store';
import { describeOverflow } from '../utils/words';
import { editAccountList, editPhoneList } from './edits';
import { bringFavouritesBack, usePhoneFavourites } from './stores';

const useOverflow = createStoredStore({
  name: 'favouritesOverflow',
  version: 1,
  initial: { wasAnnounced: false },
  owner: 'account',
});

/** A favourite leaves the phone's own list only once the account is known to have it. */
export const favouritesSender = createSender(async () => {
  await bringFavouritesBack();
  if (usePhoneFavourites.getState().favourites.length === 0) return;

  const inAccount = await editAccountList(list => {
    const merged = mergeFavourites(list, usePhoneFavourites.getState().favourites);
    return merged.some((favourite, index) => favourite !== list[index]) ? merged : list;
  });
  await editPhoneList(list => favouritesMissingFrom(inAccount, list));

  const overflow = usePhoneFavourites.getState().favourites.length;
  if (overflow > 0 && !useOverflow.getState().wasAnnounced) showToast(describeOverflow(overflow));
  await useOverflow.setState({ wasAnnounced: overflow > 0 });
});
