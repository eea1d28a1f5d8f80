import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  resolve: (isConfirmed: boolean) => void;
}

const useQuestion = create<{ open: OpenQuestion | null }>(() => ({ open: null }));

function answer(isConfirmed: boolean): void {
  useQuestion.getState().open?.resolve(isConfirmed);
  useQuestion.setState({ open: null });
}

/** Asks before something that cannot be undone. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise(resolve => useQuestion.setState({ open: { ...question, resolve } }));
}

export function ConfirmHost(): ReactElement | null {
  const { open } = useQuestion();
  if (!open) return null;

  return (
    <Dialog title={open.title} message={open.message} onClose={() => answer(false)}>
      <Button
        label={open.confirmLabel}
        variant={open.destructive ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button
        label={open.cancelLabel ?? 'Cancel'}
        variant="secondary"
        onPress={() => answer(false)}
      />
    </Dialog>
  );
}
