import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MAX_BATHING_TEMP_F } from '../../chemistry/bathing';
import { interpolateLinearly } from '../../chemistry/numbers';
import type { Settings } from '../../chemistry/settings';
import { convertToFahrenheit, TEMPERATURE_LIMITS } from '../../chemistry/units';
import { AppText } from '../../components/AppText';
import { formatReading } from '../../formatting/readings';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { selectStepValue } from './wizardState';

const TICK_TEMPERATURES_F = [50, 60, 70, 80, 90, 100, 110];

function getX(tempF: number): number {
  return interpolateLinearly(
    tempF,
    [TEMPERATURE_LIMITS.F.min, 78],
    [TEMPERATURE_LIMITS.F.max, 282],
  );
}

export function Thermometer({ settings: { tempUnit } }: { settings: Settings }): ReactElement {
  const temperature = useAppSelector((state) => selectStepValue(state, 'temperature'));
  const tempF = convertToFahrenheit(temperature, tempUnit);
  const isTooHot = tempF > MAX_BATHING_TEMP_F;
  const liquidColor = isTooHot ? colors.danger : colors.accent;
  const maxTemperature = formatReading('temperature', MAX_BATHING_TEMP_F, tempUnit);

  return (
    <View style={styles.thermometer}>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 0 300 72" fill="none" strokeLinecap="round">
          <Path
            d="M55 22H283a14 14 0 0 1 0 28H55a28 28 0 1 1 0-28z"
            stroke={colors.illustrationOutline}
            strokeWidth={2.6}
          />
          <Path
            d={TICK_TEMPERATURES_F.map((tick) => `M${getX(tick)} 57v6`).join('')}
            stroke={colors.textSecondary}
            strokeWidth={2}
          />
          <Path d={`M${getX(MAX_BATHING_TEMP_F)} 4v11`} stroke={colors.danger} strokeWidth={3} />
          <Circle cx={31} cy={36} r={20} fill={liquidColor} />
          <Path d={`M40 36H${getX(tempF)}`} stroke={liquidColor} strokeWidth={14} />
        </Svg>
      </View>
      <AppText variant="caption" color={isTooHot ? 'danger' : 'textSecondary'} isCentered>
        {isTooHot
          ? `Over ${maxTemperature} is too hot to soak`
          : `Soak at ${maxTemperature} or less`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: 300 / 72 },
  thermometer: { gap: spacing.sm },
});
