import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { formatShortDateTime } from '../../formatting/dates';
import { formatCount } from '../../formatting/numbers';
import { OFF_SCALE_LABEL } from '../../formatting/readings';
import { capitalizeFirst } from '../../formatting/text';
import { useRootNavigation } from '../../routes/navigation';
import { spacing, useContentWidth } from '../../theme/layout';
import { calculateChartLayout, findNearestPoint } from './chartLayout';
import { TrendChart } from './TrendChart';
import type { TrendPoint, TrendSeries } from './trendSeries';

/** The card padding and border on one side of the chart. */
const CHART_INSET = spacing.lg + 1;

function formatPointValue({ value }: TrendPoint, series: TrendSeries): string {
  return value === null ? OFF_SCALE_LABEL : series.formatValue(value);
}

function formatChartSummary(series: TrendSeries, first: TrendPoint, last: TrendPoint): string {
  const onTargetCount = series.points.filter(({ color }) => color === 'ok').length;
  const range = `from ${formatPointValue(first, series)} to ${formatPointValue(last, series)}`;
  return `${series.title} chart, ${formatCount(series.points.length, 'point')}, ${range}, ${onTargetCount} on target`;
}

/** A chart under the value of its selected point, which starts as the latest and leads to its test. */
export function TrendCard({
  series,
  nowMs,
}: {
  series: TrendSeries;
  nowMs: number;
}): ReactElement | null {
  const navigation = useRootNavigation();
  const width = useContentWidth() - 2 * CHART_INSET;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const touchPosition = useRef({ x: width, y: 0 });

  const layout = calculateChartLayout(series, width);
  const [firstPoint] = layout.points;
  const lastPoint = layout.points.at(-1);
  if (!firstPoint || !lastPoint) return null;
  const selectedPoint = layout.points.find(({ recordId }) => recordId === selectedId) ?? lastPoint;

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Opens this test"
        onPress={() => navigation.push('SessionDetail', { recordId: selectedPoint.recordId })}
      >
        <Row isSpread>
          <AppText variant="bodyStrong">{series.title}</AppText>
          <AppText variant="heading">{formatPointValue(selectedPoint, series)}</AppText>
        </Row>
        <Row isSpread>
          <Row gap="xs">
            <AppText variant="captionStrong" color="accent">
              {capitalizeFirst(formatShortDateTime(selectedPoint.timeMs, nowMs))}
            </AppText>
            <Icon name="forward" color="accent" size={14} />
          </Row>
          <AppText variant="captionStrong" color={selectedPoint.color}>
            {selectedPoint.statusLabel}
          </AppText>
        </Row>
      </Touchable>
      <Pressable
        role="img"
        aria-label={formatChartSummary(series, firstPoint, lastPoint)}
        // The selection waits for the release, so that a scroll which starts here changes nothing.
        onPressIn={({ nativeEvent }) => {
          touchPosition.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
        }}
        onPress={() =>
          setSelectedId(findNearestPoint(layout.points, touchPosition.current).recordId)
        }
      >
        <View style={styles.chart}>
          <TrendChart
            layout={layout}
            width={width}
            selectedPoint={selectedPoint}
            formatTick={series.formatTick}
          />
        </View>
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.sm },
  chart: { pointerEvents: 'none' },
});
