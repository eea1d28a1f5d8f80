import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { confirm, showToast } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation';

interface LabelForm {
  label: string;
  setLabel: (label: string) => void;
  /** Closes the screen and says what was done. */
  finish: (news: string) => void;
}

/** The name being typed, which is not thrown away without a question. */
export function useLabelForm(savedLabel: string): LabelForm {
  const navigation = useAppNavigation();
  const [label, setLabel] = useState(savedLabel);
  const isFinished = useRef(false);

  usePreventRemove(label.trim() !== savedLabel, async ({ data }) => {
    const mayLeave =
      isFinished.current ||
      (await confirm({
        title: 'Leave without saving?',
        confirmLabel: 'Leave',
        cancelLabel: 'Keep editing',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  function finish(news: string): void {
    isFinished.current = true;
    showToast(news);
    if (navigation.isFocused()) navigation.goBack();
  }

  return { label, setLabel, finish };
}
