import { t } from '@halto/contract';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { IconButton } from './Button';
import { OptionalText, Text } from './Text';

/** Leaves the screen. Null on the first screen of a tab. */
export const BackContext = createContext<(() => void) | null>(null);

export interface HeaderProps {
  /** Text, or a control such as a search field. It is large on a screen with no way back. */
  title?: ReactNode;
  subtitle?: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** Tabs or chips under the title. */
  toolbar?: ReactNode;
}

export function Header({ title, subtitle, actions, toolbar }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const onBack = use(BackContext);

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        {onBack && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.first, !actions && styles.last]}>
          {typeof title === 'string' ? (
            <Text variant={onBack ? 'heading' : 'display'} role="heading" numberOfLines={2}>
              {title}
            </Text>
          ) : (
            title
          )}
          <OptionalText variant="caption" numberOfLines={2}>
            {subtitle}
          </OptionalText>
        </View>
        {actions}
      </View>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.s,
  },
  titles: { flex: 1, marginLeft: spacing.xxs },
  first: { marginLeft: spacing.l - spacing.xs },
  last: { marginRight: spacing.l - spacing.xs },
  toolbar: { paddingHorizontal: spacing.l },
}));
