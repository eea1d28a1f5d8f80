import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, spacing, type Tone } from '../../theme/tokens';
import { Badge, Card, Row, Text } from '../ui';

const BARCODE_SIZE = 220;

interface PassCardProps {
  title: string;
  subtitle: string;
  status: { label: string; tone: Tone };
  barcode: string | null;
  /** What the rider reads out to staff. */
  number?: string;
  /** Two facts for an inspector, side by side. */
  facts?: { label: string; value: string }[];
  children?: ReactNode;
}

const Barcode = memo(function Barcode({ value, of }: { value: string; of: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={`Barcode: ${of}`} style={styles.barcode}>
      <QRCode
        value={value}
        size={BARCODE_SIZE}
        ecl="L"
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
});

/** Anything that is shown at an inspection. */
export function PassCard({
  title,
  subtitle,
  status,
  barcode,
  number,
  facts,
  children,
}: PassCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.fill}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
        <View>
          <Badge {...status} />
        </View>
      </Row>

      {barcode ? <Barcode value={barcode} of={title} /> : null}
      {children}

      {facts && (
        <Row spread style={styles.facts}>
          {facts.map(({ label, value }, index) => (
            <View key={label} accessible style={styles.fact}>
              <Text variant="captionStrong" style={index > 0 && styles.atEnd}>
                {label}
              </Text>
              <Text variant="heading" tabular style={index > 0 && styles.atEnd}>
                {value}
              </Text>
            </View>
          ))}
        </Row>
      )}
      {number ? (
        <Text variant="caption" centred selectable style={styles.number}>
          Ticket number {number}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.l, gap: spacing.m },
  fill: { flex: 1 },
  // With the card's gap, the four blank modules that a scanner needs on each side.
  barcode: { alignSelf: 'center', paddingVertical: spacing.s },
  facts: { alignItems: 'flex-start' },
  fact: { flexShrink: 1 },
  atEnd: { textAlign: 'right' },
  number: { paddingTop: spacing.m, borderTopWidth: 1, borderTopColor: colors.border },
});
