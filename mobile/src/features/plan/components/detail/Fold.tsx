import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, TappableSummary, Text, type IconSource } from '../../../../components/ui';
import { sizes } from '../../../../theme/tokens';

interface FoldLabelProps {
  label: string;
  icon?: IconSource;
  /** Left out when there is nothing to unfold. */
  isOpen?: boolean;
  /** It unfolds something to choose from. */
  isLink?: boolean;
}

export function FoldLabel({ label, icon, isOpen, isLink }: FoldLabelProps): ReactElement {
  return (
    <Row gap="xs">
      {icon && <Icon source={icon} size={sizes.smallIcon} />}
      <Text
        variant={isLink ? 'captionStrong' : 'caption'}
        color={isLink ? 'primary' : undefined}
        style={styles.label}
      >
        {label}
      </Text>
      {isOpen !== undefined && (
        <Icon
          source={isOpen ? ChevronUp : ChevronDown}
          size={sizes.smallIcon}
          color={isLink ? 'primary' : undefined}
        />
      )}
    </Row>
  );
}

interface FoldProps {
  /** The whole leg in one sentence, for screen readers. */
  sentence: string;
  isOpen?: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** The summary of a leg, which unfolds its stops or steps if it has any. */
export function Fold({ sentence, isOpen, onToggle, children }: FoldProps): ReactElement {
  const tap = isOpen === undefined ? undefined : { 'aria-expanded': isOpen, onPress: onToggle };

  return (
    <TappableSummary tap={tap} sentence={sentence} style={styles.fold}>
      {children}
    </TappableSummary>
  );
}

const styles = StyleSheet.create({
  fold: { minHeight: sizes.touch, justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
