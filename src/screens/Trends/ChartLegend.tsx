import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { colors } from '../../theme/colors';
import { createDoseMarkPath } from './TrendChart';

const ENTRIES = [
  {
    label: 'Target',
    symbol: <Rect y={2} width={14} height={10} rx={3} fill={colors.ok} opacity={0.35} />,
  },
  { label: 'Dose', symbol: <Path d={createDoseMarkPath(8, 11)} fill={colors.textSecondary} /> },
  {
    label: 'New water',
    symbol: (
      <Path
        d="M9 0v14"
        stroke={colors.textSecondary}
        strokeWidth={1.5}
        strokeDasharray={[3, 2.5]}
      />
    ),
  },
];

export function ChartLegend(): ReactElement {
  return (
    <Row aria-hidden style={styles.legend}>
      {ENTRIES.map(({ label, symbol }) => (
        <Row key={label} gap="xs">
          <Svg width={14} height={14}>
            {symbol}
          </Svg>
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', flexWrap: 'wrap' },
});
