import { t } from '@halto/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { IconButton } from './Button';
import type { IconSource } from './Icon';
import { ListRow } from './ListRow';
import { Row } from './Row';
import { Text } from './Text';

interface StepperProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  /** What is counted, for the buttons "Fewer passengers" and "More passengers". */
  unit: 'passengers' | 'transfers';
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A list row that counts up and down. */
export function Stepper({ unit, value, min, max, onChange, ...row }: StepperProps): ReactElement {
  function stepTo(next: number): void {
    onChange(next);
    // On a phone, text ignores aria-live.
    AccessibilityInfo.announceForAccessibility(`${row.title}: ${next}`);
  }

  const controls = (
    <Row gap="xs">
      <IconButton
        outlined
        icon={Minus}
        label={t(`common.stepper.fewer.${unit}`)}
        color="primary"
        disabled={value <= min}
        onPress={() => stepTo(value - 1)}
      />
      <Text variant="heading" tabular centred aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        outlined
        icon={Plus}
        label={t(`common.stepper.more.${unit}`)}
        color="primary"
        disabled={value >= max}
        onPress={() => stepTo(value + 1)}
      />
    </Row>
  );

  return <ListRow {...row} trailing={controls} />;
}

const styles = StyleSheet.create({ value: { minWidth: 24 } });
