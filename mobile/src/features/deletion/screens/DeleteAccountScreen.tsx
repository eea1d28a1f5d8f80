import { deletionApi, t } from '@halto/contract';
import { useEffect, type ReactElement } from 'react';
import { refresh, useAction, useApiQuery } from '../../../api';
import { confirm } from '../../../components/ui';
import { useAccountOwner } from '../../../store';
import { useWaitingReceipts } from '../../payments';
import { deleteAccount } from '../services/deletion';
import { DeleteAccountScreenView } from './DeleteAccountScreen.view';

export function DeleteAccountScreen(): ReactElement {
  const receipts = [...useWaitingReceipts('ticket'), ...useWaitingReceipts('monthly')];
  const deleting = useAction(deleteAccount, { signedIn: true });

  // Even an answer of a few seconds ago may lack a ticket.
  useEffect(() => void refresh(deletionApi.preview), []);
  const preview = useApiQuery(deletionApi.preview, {});

  async function confirmAndDelete(): Promise<void> {
    const isSure = await confirm({
      title: t('deletion.confirm.question'),
      message: t('deletion.confirm.warning'),
      confirmLabel: t('deletion.confirm.delete'),
      cancelLabel: t('deletion.confirm.keep'),
      destructive: true,
    });
    if (isSure) deleting.run();
  }

  return (
    <DeleteAccountScreenView
      email={useAccountOwner()?.email ?? ''}
      preview={preview}
      isPaymentWaiting={receipts.length > 0}
      deleting={deleting}
      onDelete={confirmAndDelete}
    />
  );
}
