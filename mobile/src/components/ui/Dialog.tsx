import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { floatingShadow, radii, spacing } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { OptionalText, Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  /** Called by Android's back button and VoiceOver's escape. The children offer a way out too. */
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();

  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View onAccessibilityEscape={onClose} style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <OptionalText color="textSecondary">{message}</OptionalText>
            <View style={styles.controls}>{children}</View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    width: '88%',
    maxWidth: 342,
    maxHeight: '84%',
    backgroundColor: colors.surface,
    borderRadius: radii.xl,
    ...floatingShadow,
  },
  content: { gap: spacing.s, padding: 20 },
  controls: { gap: spacing.s, marginTop: spacing.s },
}));
