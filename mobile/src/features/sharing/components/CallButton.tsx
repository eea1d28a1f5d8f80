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
      label={`Call ${operator}`}
      icon={Phone}
      variant="secondary"
      compact
      onPress={() => dial(phone)}
    />
  );
}
