import { t } from '@halto/contract';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsSlow } from '../../hooks/useIsSlow';
import { useTheme } from '../../theme/useTheme';

/** Holds its place at once and starts to spin after a second, so quick answers do not flicker. */
export function Spinner(): ReactElement {
  const { colors } = useTheme();
  const isSlow = useIsSlow(true);

  return (
    <View style={styles.place}>
      {isSlow && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ place: { height: 96, justifyContent: 'center' } });
