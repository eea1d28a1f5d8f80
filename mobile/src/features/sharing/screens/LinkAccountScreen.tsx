import { t } from '@halto/contract';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { showToast } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation';
import { useUser } from '../../../store';
import { useLinkAttempt } from '../hooks/useLinkAttempt';
import { endLinkFlow } from '../hooks/useLinkFlow';
import { useLink, useOperator } from '../services/links';
import { LinkAccountScreenView } from './LinkAccountScreen.view';

export function LinkAccountScreen({ navigation, route }: ScreenProps<'LinkAccount'>): ReactElement {
  const { draft, replacesLink = false } = route.params;
  const operator = useOperator();
  const status = useLink(operator.data).data?.status;
  const isWrongAccount = replacesLink && status === 'linked';
  const isLinked = useRef(false);

  const attempt = useLinkAttempt({
    replacesLink,
    onLinked(link) {
      isLinked.current = true;
      // The review of a chosen car says it itself.
      if (!draft) showToast(t('sharing.link.done', { operator: link.operator }));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  // The system's back gesture closes the operator's page, not the whole flow.
  usePreventRemove(attempt.step.name === 'consent', () => attempt.fail('closed'));
  useEffect(() => () => endLinkFlow(isLinked.current), []);

  return (
    <LinkAccountScreenView
      operator={operator}
      reason={status === 'expired' ? 'expired' : isWrongAccount ? 'otherAccount' : 'first'}
      email={useUser()?.email ?? null}
      draft={draft}
      attempt={attempt}
    />
  );
}
