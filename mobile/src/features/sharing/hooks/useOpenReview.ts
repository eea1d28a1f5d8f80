import type { CarOperator } from '@halto/contract';
import { useAppNavigation } from '../../../navigation';
import { abandonDraft, saveDraft } from '../services/drafts';
import { readLink, useLink } from '../services/links';
import type { CarDraft } from '../utils/draft';
import { useLinkFlow } from './useLinkFlow';

/** Takes a chosen car to its review, by way of Link account if the rider has no working link. */
export function useOpenReview(
  operator: CarOperator | null | undefined,
): (draft: CarDraft) => Promise<void> {
  const navigation = useAppNavigation();
  const openLinkFlow = useLinkFlow();
  const link = useLink(operator).data;

  return async draft => {
    const known = link === undefined ? await readLink(draft.operator) : link;
    const wasLinked = known?.status === 'linked';

    await saveDraft(draft);
    if (wasLinked || (await openLinkFlow({ draft })))
      navigation.navigate('ReviewCar', { draft, justLinked: !wasLinked });
    else abandonDraft(draft);
  };
}
