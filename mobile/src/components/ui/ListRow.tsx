import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import type { Paint } from '../../theme/useTheme';
import { Icon, type IconSource } from './Icon';
import { Summary } from './Summary';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: ReactNode;
  /** Text, or anything else to show under the title. */
  subtitle?: ReactNode;
  icon?: IconSource;
  iconColor?: Paint;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shown by default on a row that can be tapped. */
  chevron?: boolean;
  danger?: boolean;
  /** The whole row in one sentence. */
  'aria-label'?: string;
}

function asCaption(content: ReactNode): ReactNode {
  if (typeof content !== 'string') return content;
  return content === '' ? null : <Text variant="caption">{content}</Text>;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, iconColor, leading, trailing, onPress, danger } = props;
  const { chevron = onPress !== undefined, 'aria-label': label } = props;

  const content = (
    <>
      {icon && <Icon source={icon} color={danger ? 'danger' : iconColor} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="strong" color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {asCaption(subtitle)}
      </View>
      {asCaption(trailing)}
      {chevron && <Icon source={ChevronRight} size={18} />}
    </>
  );

  const row = label ? (
    <Summary sentence={label} standalone={!onPress} style={styles.row}>
      {content}
    </Summary>
  ) : (
    <View style={styles.row}>{content}</View>
  );
  if (!onPress) return row;

  return (
    <Touchable onPress={onPress} pressedColor="muted">
      {row}
    </Touchable>
  );
}

interface KeyValueRowProps {
  label: string;
  value: string;
  /** For a total. */
  strong?: boolean;
}

export function KeyValueRow({ label, value, strong }: KeyValueRowProps): ReactElement {
  return (
    <View accessible style={[styles.row, styles.pair]}>
      <Text
        variant={strong ? 'heading' : 'body'}
        color={strong ? 'text' : 'textSecondary'}
        style={styles.key}
      >
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'strong'} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  pair: { minHeight: sizes.touch },
  key: { maxWidth: '65%' },
  value: { flex: 1, textAlign: 'right' },
});
