import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../../navigation';
import { useLinkFlow } from '../../hooks/useLinkFlow';
import { useLink, useOperator } from '../../services/links';
import { LinkedAccountsSectionView } from './LinkedAccountsSection.view';

/** For the Account screen. It is left out in a region with no operator. */
export function LinkedAccountsSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const openLinkFlow = useLinkFlow();
  const operator = useOperator().data;
  const link = useLink(operator).data;
  if (!operator) return null;

  return (
    <LinkedAccountsSectionView
      operator={operator.name}
      link={link}
      onPress={() => (link === null ? openLinkFlow() : navigation.navigate('LinkedAccount'))}
    />
  );
}
