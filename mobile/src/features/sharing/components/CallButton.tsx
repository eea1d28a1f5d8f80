import { t } from '@halto/contract';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui';
import { useOutsideLinks } from '../hooks/useOutsideLinks';

export interface Hotline {
  operator: string;
  phone: string;
}

export function CallButton({ operator, phone }: Hotline): ReactElement {
  const { dial } = useOutsideLinks();

  return (
    <Button
      label={t('sharing.label.callOperator', { operator })}
      icon={Phone}
      variant="secondary"
      compact
      onPress={() => dial(phone)}
    />
  );
}
