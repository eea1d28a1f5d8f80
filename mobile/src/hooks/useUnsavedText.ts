import { t } from '@halto/contract';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm, showToast } from '../components/ui';

/** Asks before typed text is thrown away. Gives the way to close the screen once it is dealt with. */
export function useUnsavedText(isUnsaved: boolean, question: string): (news: string) => void {
  const navigation = useNavigation();
  const isFinished = useRef(false);

  usePreventRemove(isUnsaved, async ({ data }) => {
    const mayLeave =
      isFinished.current ||
      (await confirm({
        title: question,
        confirmLabel: t('common.unsaved.leave'),
        cancelLabel: t('common.unsaved.keepEditing'),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return news => {
    isFinished.current = true;
    showToast(news);
    if (navigation.isFocused()) navigation.goBack();
  };
}
