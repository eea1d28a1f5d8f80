import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { aloud } from '../../utils';
import { Card, Icon, OptionalText, Row, Text, type IconSource } from '../ui';
import { LiveRegion } from '../ui/LiveRegion';

interface StatusCardProps {
  title: string;
  /** Why, in the words of whoever decided. */
  reason?: string | null;
  message: string;
  tone: Tone;
  icon: IconSource;
}

/** Where a booking stands, at the top of its screen. */
export function StatusCard({ title, reason, message, tone, icon }: StatusCardProps): ReactElement {
  const { tones } = useTheme();
  const color = tones[tone].text;

  return (
    <Card tone={tone}>
      <Row gap="m">
        <Icon source={icon} size={26} color={color} />
        <LiveRegion news={aloud(() => [title, reason])} style={styles.texts}>
          <Text variant="heading" role="heading" style={{ color }}>
            {title}
          </Text>
          <OptionalText>{reason}</OptionalText>
          <Text variant="caption">{message}</Text>
        </LiveRegion>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
