import { t } from '@halto/contract';
import type { ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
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

// iOS may refuse to present a dialog while the last one is closing, and is not asked twice.
const CLOSING_MS = 100;
let closing: Promise<void> | undefined;

function answer(isConfirmed: boolean): void {
  if (Platform.OS === 'ios') closing = new Promise(resolve => setTimeout(resolve, CLOSING_MS));

  useQuestion.getState().open?.resolve(isConfirmed);
  useQuestion.setState({ open: null });
}

/** Asks before something that cannot be undone. */
export async function confirm(question: Question): Promise<boolean> {
  // A dialog makes room only for a keyboard that opens after it.
  Keyboard.dismiss();
  await closing;

  useQuestion.getState().open?.resolve(false);
  return new Promise(resolve => useQuestion.setState({ open: { ...question, resolve } }));
}

export function dismissQuestion(): void {
  answer(false);
}

export function ConfirmHost(): ReactElement | null {
  const { open } = useQuestion();
  if (!open) return null;

  return (
    <Dialog title={open.title} message={open.message} onClose={dismissQuestion}>
      <Button
        label={open.confirmLabel}
        variant={open.destructive ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button
        label={open.cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={dismissQuestion}
      />
    </Dialog>
  );
}
