import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { JETS_DURATION_MS } from '../../chemistry/dose';
import { AppText } from '../../components/AppText';
import { formatCountdown, formatTime, getRemainingSeconds } from '../../formatting/dates';
import { formatCount } from '../../formatting/numbers';
import { useClockSelector } from '../../services/clockHooks';
import { colors } from '../../theme/colors';
import {
  radii,
  spacing,
  useContentWidth,
  useFigureVariant,
  useIsCompact,
  useIsLarge,
} from '../../theme/layout';
import { maxFontScales } from '../../theme/typography';

const RING_WIDTH = 12;

interface Props {
  endsAtMs: number;
  /** Precedes the end time. */
  endLabel: string;
  /** The background of the face. As a child, it does not re-render with each tick. */
  children: ReactNode;
}

export function TimerDial({ endsAtMs, endLabel, children }: Props): ReactElement {
  const isCompact = useIsCompact();
  const figureVariant = useFigureVariant();
  const heightFraction = useIsLarge() ? 0.46 : 0.36;
  const contentWidth = useContentWidth();
  const windowHeight = useWindowDimensions().height;
  const remainingSeconds = useClockSelector((nowMs) => getRemainingSeconds(endsAtMs, nowMs));
  const hasEnded = remainingSeconds === 0;
  const caption = `${hasEnded ? 'Ended at' : endLabel} ${formatTime(endsAtMs)}`;

  const size = Math.min(contentWidth, Math.round(windowHeight * heightFraction));
  const radius = (size - RING_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcFraction = hasEnded ? 1 : (remainingSeconds * 1000) / JETS_DURATION_MS;
  const ring = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: RING_WIDTH };

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(Math.ceil(remainingSeconds / 60), 'minute')} left. ${caption}`}
      style={styles.dial}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.surfaceRaised} />
          <Circle
            {...ring}
            stroke={hasEnded ? colors.ok : colors.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference * arcFraction, circumference]}
          />
        </Svg>
      </View>
      <View style={styles.face}>
        {children}
        <AppText variant={figureVariant} isNumeric>
          {formatCountdown(remainingSeconds)}
        </AppText>
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.numeral}
        >
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', marginBottom: spacing.sm },
  ring: { transform: [{ rotate: '-90deg' }] },
  face: {
    position: 'absolute',
    inset: RING_WIDTH + spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
