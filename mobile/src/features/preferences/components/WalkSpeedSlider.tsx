import { t, walkSpeedSchema, type WalkSpeed } from '@halto/contract';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Text, Touchable } from '../../../components/ui';
import { sizes, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

const SPEEDS = walkSpeedSchema.options;

interface WalkSpeedSliderProps {
  value: WalkSpeed;
  onChange: (speed: WalkSpeed) => void;
}

export function WalkSpeedSlider({ value, onChange }: WalkSpeedSliderProps): ReactElement {
  const { colors } = useTheme();
  // Counted from 1, since the slider takes a value of 0 for no value.
  const position = SPEEDS.indexOf(value) + 1;

  return (
    <Card style={styles.card}>
      <Slider
        aria-label={t('preferences.walkSpeed')}
        aria-valuemin={1}
        aria-valuemax={SPEEDS.length}
        aria-valuenow={position}
        aria-valuetext={t(`preferences.speed.${value}`)}
        // On a phone, the slider ignores aria props.
        accessibilityLabel={t('preferences.walkSpeed')}
        accessibilityValue={{ text: t(`preferences.speed.${value}`) }}
        minimumValue={1}
        maximumValue={SPEEDS.length}
        step={1}
        value={position}
        onValueChange={moved => onChange(SPEEDS[Math.round(moved) - 1])}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Row spread role="radiogroup" aria-label={t('preferences.walkSpeed')}>
        {SPEEDS.map(speed => (
          <Touchable
            key={speed}
            role="radio"
            aria-checked={speed === value}
            onPress={() => onChange(speed)}
            style={styles.mark}
          >
            <Text variant="strong" centred color={speed === value ? 'primary' : 'textSecondary'}>
              {t(`preferences.speed.${speed}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.s, paddingBottom: 0 },
  slider: { height: sizes.touch, marginHorizontal: spacing.s },
  mark: { minWidth: sizes.touch, minHeight: sizes.touch, paddingTop: spacing.xs },
});
