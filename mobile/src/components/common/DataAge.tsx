import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { colors, sizes } from '../../theme/tokens';
import { formatAge } from '../../utils';
import { Icon, Row, Text } from '../ui';

const FRESH_FOR_MS = 2 * 60_000;

/** "Updated 3 min ago", once the data is older than two minutes. */
export function DataAge({ asOf }: { asOf: Date | string }): ReactElement | null {
  const now = useNow();
  if (now.getTime() - new Date(asOf).getTime() <= FRESH_FOR_MS) return null;

  return (
    <Row gap="xs">
      <Icon source={History} size={sizes.smallIcon} color={colors.warning} />
      <Text variant="captionStrong" color="warning">
        Updated {formatAge(asOf, now)}
      </Text>
    </Row>
  );
}
