import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Row } from './Row';
import { OptionalText } from './Text';

interface BannerProps {
  tone?: Tone;
  icon?: IconSource;
  title?: string;
  message?: string | null;
  /** A link at the right, or underneath where it would squeeze the text. */
  action?: { label: string; onPress: () => void; busy?: boolean };
  /** Goes under the text, such as a full-width button. */
  children?: ReactNode;
}

/** News within a screen, read out as soon as it appears. */
export function Banner({
  tone = 'neutral',
  icon,
  title,
  message,
  action,
  children,
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  const { text: color, background, border } = tones[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: background, borderColor: border }]}
    >
      <Row wrap gap="m" style={styles.line}>
        <Row gap="m" style={styles.news}>
          {icon && <Icon source={icon} color={color} />}
          <LiveRegion news={[title, message].filter(Boolean).join('. ')} style={styles.texts}>
            <OptionalText variant="strong" style={{ color }}>
              {title}
            </OptionalText>
            <OptionalText variant={title ? 'caption' : 'body'} style={{ color }}>
              {message}
            </OptionalText>
          </LiveRegion>
        </Row>
        {action && <Button {...action} variant="link" style={styles.action} />}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 10,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.l,
  },
  line: { rowGap: 0 },
  news: { flexGrow: 1, flexShrink: 1, flexBasis: 172 },
  texts: { flex: 1, gap: 1 },
  action: { marginVertical: -spacing.s, marginLeft: 'auto', marginRight: -spacing.s },
});
