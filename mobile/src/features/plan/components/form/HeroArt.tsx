import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../../theme/useTheme';

/** A corner of a network map. */
export function HeroArt(): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg
      aria-hidden
      width="50%"
      height="100%"
      viewBox="0 0 195 136"
      preserveAspectRatio="xMinYMin slice"
      style={styles.art}
    >
      <G fill="none" strokeWidth={7} strokeLinejoin="round" strokeLinecap="round">
        <Path d="M20 -4V34L61 75H200" stroke={colors.heroBlue} />
        <Path d="M200 28H143L111 60V124" stroke={colors.heroGreen} />
        <Path d="M60 124L84 100H200" stroke={colors.heroAmber} />
      </G>
      <G fill={colors.white} stroke={colors.hero} strokeWidth={2.5}>
        <Circle cx={20} cy={26} r={6} />
        <Circle cx={111} cy={75} r={6} />
        <Circle cx={111} cy={100} r={6} />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ art: { position: 'absolute', top: 0, right: 0 } });
