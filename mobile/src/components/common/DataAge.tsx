import { t } from '@halto/contract';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { sizes } from '../../theme/tokens';
import { formatAge, isOld } from '../../utils';
import { Icon, Row, Text } from '../ui';

/** "Updated 3 min ago", once the data is older than two minutes. */
export function DataAge({ asOf }: { asOf: Date | string }): ReactElement | null {
  const now = useNow();
  if (!isOld(asOf, now)) return null;

  return (
    <Row gap="xs">
      <Icon source={History} size={sizes.smallIcon} color="warning" />
      <Text variant="captionStrong" color="warning">
        {t('common.updated', { age: formatAge(asOf, now) })}
      </Text>
    </Row>
  );
}
