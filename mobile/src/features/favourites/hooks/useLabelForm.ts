import { t } from '@halto/contract';
import { useState } from 'react';
import { useUnsavedText } from '../../../hooks/useUnsavedText';

interface LabelForm {
  label: string;
  setLabel: (label: string) => void;
  /** Closes the screen and says what was done. */
  finish: (news: string) => void;
}

/** The name being typed, which is not thrown away without a question. */
export function useLabelForm(savedLabel: string): LabelForm {
  const [label, setLabel] = useState(savedLabel);
  const finish = useUnsavedText(label.trim() !== savedLabel, t('favourites.form.leave'));

  return { label, setLabel, finish };
}
