import { isRide, t, type Leg } from '@halto/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineBadge, modeIcon } from '../../../components/common';
import { Badge, Icon, OptionalText, Row, Summary, Text } from '../../../components/ui';
import { fontSizes, radii, spacing } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';
import { aloud, describeService, describeStreetLeg } from '../../../utils';
import type { Whereabouts } from '../../../whereabouts';
import { headlineOf, nextActionOf } from '../utils/nextAction';

/** So many letters fit the narrowest phone at full size. */
const COUNTDOWN_LETTERS = 8;

function LegTitle({ leg }: { leg: Leg }): ReactElement {
  const styles = useStyles();

  return (
    <Row style={styles.shrinking}>
      {isRide(leg) ? <LineBadge ride={leg} /> : <Icon source={modeIcon(leg)} color="white" />}
      <Text variant="heading" color="white" style={styles.shrinking}>
        {isRide(leg)
          ? leg.direction && t('journey.direction', { direction: leg.direction })
          : describeStreetLeg(leg)}
      </Text>
    </Row>
  );
}

function Countdown({ text }: { text: string }): ReactElement {
  const fontSize = fontSizes.countdown * Math.min(1, COUNTDOWN_LETTERS / text.length);

  return (
    <Text
      variant="display"
      color="white"
      maxFontSizeMultiplier={1.2}
      style={{ fontSize, lineHeight: fontSize * 1.15 }}
    >
      {text}
    </Text>
  );
}

interface ActionPanelProps {
  whereabouts: Whereabouts;
  /** A delay stands until there is other news, but only current data can say "on time". */
  isCurrent: boolean;
}

/** The current leg, and the countdown to what the rider does next. */
export function ActionPanel({ whereabouts, isCurrent }: ActionPanelProps): ReactElement {
  const styles = useStyles();
  const action = nextActionOf(whereabouts);
  const { label, countdown, place, detail } = action;
  const delay = isCurrent || action.delay?.tone !== 'good' ? action.delay : null;
  const { now, stage } = whereabouts;
  const { leg, from, until } = stage;

  const sentence = aloud(() => {
    const said = nextActionOf(whereabouts);
    return [
      headlineOf(said),
      place,
      said.detail,
      countdown && (isRide(leg) ? describeService(leg) : describeStreetLeg(leg)),
      countdown && delay && said.delay?.label,
    ];
  });

  return (
    <Summary standalone sentence={sentence} style={styles.panel}>
      {countdown ? (
        <Row wrap style={styles.leg}>
          <LegTitle leg={leg} />
          {delay && <Badge {...delay} />}
        </Row>
      ) : null}
      <Text variant="title" color="onHero">
        {label}
      </Text>
      {countdown ? <Countdown text={countdown} /> : null}
      <Text variant="display" color="white">
        {place}
      </Text>
      <OptionalText color="onHero">{detail}</OptionalText>
      {countdown !== null && Number.isFinite(until - from) && (
        <View style={styles.track}>
          <View style={[styles.done, { width: `${(100 * (now - from)) / (until - from)}%` }]} />
        </View>
      )}
    </Summary>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: { paddingHorizontal: spacing.l, paddingTop: spacing.xl, paddingBottom: spacing.xl },
  leg: { marginBottom: spacing.xl },
  shrinking: { flexShrink: 1 },
  track: { marginTop: spacing.xl, borderRadius: radii.round, backgroundColor: colors.heroTrack },
  done: { height: 6, minWidth: 6, borderRadius: radii.round, backgroundColor: colors.white },
}));
