import { t } from '@halto/contract';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui';
import { useDial } from '../hooks/useDial';

export interface Hotline {
  operator: string;
  phone: string;
}

export function CallButton({ operator, phone }: Hotline): ReactElement {
  const dial = useDial();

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
