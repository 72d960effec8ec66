import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Sanitizer } from '../../chemistry/settings';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import {
  formatReadingValue,
  getShortReadingName,
  LEVEL_LABELS,
  SANITIZER_NAMES,
} from '../../formatting/readings';
import { useRootNavigation } from '../../routes/navigation';
import { isFreshFill, type HistoryRecord } from '../../storage/schemas/records';
import { selectRecords } from '../../store/history/historySelectors';
import {
  getReadingPoint,
  type ReadingPoint,
  type TrendStep,
} from '../../store/history/readingPoint';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { radii, spacing } from '../../theme/layout';
import { maxFontScales } from '../../theme/typography';
import { Sparkline } from './Sparkline';

const TILE_STEPS = ['sanitizer', 'alkalinity', 'ph'] as const;
const SPARKLINE_POINT_COUNT = 7;

/** A reading that wrapped in its narrow tile could be misread, so large text shrinks to fit. */
const SINGLE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: maxFontScales.tile,
};

/** Returns the most recent readings of `step` since the last fresh fill, newest first. */
function collectRecentPoints(
  records: HistoryRecord[],
  step: TrendStep,
  sanitizer: Sanitizer,
): ReadingPoint[] {
  const points: ReadingPoint[] = [];
  for (const record of records) {
    const point = getReadingPoint(record, step, sanitizer);
    if (point) points.push(point);
    if (points.length === SPARKLINE_POINT_COUNT || isFreshFill(record)) break;
  }
  return points;
}

export function ReadingTiles(): ReactElement | null {
  const navigation = useRootNavigation();
  const records = useAppSelector(selectRecords);
  const { sanitizer, tempUnit } = useAppSelector(selectSettings);

  const tiles = TILE_STEPS.flatMap((step) => {
    const points = collectRecentPoints(records, step, sanitizer);
    const [latest] = points;
    if (!latest) return [];

    const name =
      step === 'sanitizer' ? SANITIZER_NAMES[sanitizer] : getShortReadingName(step, sanitizer);
    const valueText = formatReadingValue(step, latest.value, tempUnit);
    return (
      <Touchable
        key={step}
        aria-label={`${name} ${valueText}, ${LEVEL_LABELS[latest.level]}`}
        accessibilityHint="Opens Trends"
        onPress={() => navigation.navigate('Vault', { screen: 'Trends' })}
        style={[cardStyles.card, styles.tile]}
      >
        <AppText variant="caption" {...SINGLE_LINE}>
          {name}
        </AppText>
        <Row isSpread gap="xs" style={styles.valueRow}>
          <AppText variant="subtitle" {...SINGLE_LINE}>
            {valueText}
          </AppText>
          {latest.level !== 'ok' && (
            <AppText variant="captionStrong" color={latest.level} {...SINGLE_LINE}>
              {LEVEL_LABELS[latest.level]}
            </AppText>
          )}
        </Row>
        {points.length > 1 && (
          <Sparkline values={points.map(({ value }) => value).reverse()} endColor={latest.level} />
        )}
      </Touchable>
    );
  });

  return tiles.length > 0 ? (
    <Row gap="sm" style={styles.tiles}>
      {tiles}
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flex: 1, gap: 0, padding: spacing.md, borderRadius: radii.button },
  valueRow: { flexGrow: 1, alignItems: 'baseline' },
});
