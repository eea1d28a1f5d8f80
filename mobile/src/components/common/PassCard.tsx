import { t } from '@halto/contract';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Badge, Card, Row, Text } from '../ui';

const BARCODE_SIZE = 220;
/** The four white modules that a scanner needs on each side, for a code of 45 modules or more. */
const QUIET_ZONE = 20;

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
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.pass.barcode', { title: of })}
      style={styles.barcode}
    >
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
  const styles = useStyles();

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
          {t('common.pass.number', { number })}
        </Text>
      ) : null}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: spacing.l, gap: spacing.m },
  fill: { flex: 1 },
  barcode: {
    alignSelf: 'center',
    padding: QUIET_ZONE,
    backgroundColor: colors.white,
    borderRadius: radii.m,
  },
  facts: { alignItems: 'flex-start' },
  fact: { flexShrink: 1 },
  atEnd: { textAlign: 'right' },
  number: { paddingTop: spacing.m, borderTopWidth: 1, borderTopColor: colors.border },
}));
