import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatShortDateTime } from '../../formatting/dates';
import { BAND_LABELS, formatLsi } from '../../formatting/readings';
import { formatRecordKind, formatRecordSummary } from '../../formatting/records';
import { capitalizeFirst, joinParts, keepQuantitiesWhole } from '../../formatting/text';
import { useRootNavigation } from '../../routes/navigation';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import type { HistoryRecord } from '../../storage/schemas/records';
import { selectTestChain } from '../../store/history/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { applyOpacity, bandColorNames, colors } from '../../theme/colors';
import { radii, spacing, useIsCompact } from '../../theme/layout';
import { maxFontScales } from '../../theme/typography';

export const RECORD_ICONS: Record<HistoryRecord['type'], IconName> = {
  test: 'drop',
  quick_check: 'drop',
  imported: 'download',
  soak: 'bubbles',
  addition: 'plus',
  water_change: 'waves',
};

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface Props {
  record: HistoryRecord;
  /** Adds a Delete action for screen readers. */
  onDelete?: () => void;
}

/** A summary of `record` that opens its Session Detail. */
export function RecordRow({ record, onDelete }: Props): ReactElement {
  const navigation = useRootNavigation();
  const isCompact = useIsCompact();
  const dateText = capitalizeFirst(formatShortDateTime(record.createdAt, useCurrentMinuteMs()));
  const test = record.type === 'test' ? record : null;
  const retestNumber = useAppSelector(
    (state) => selectTestChain(state, test?.parentSessionId ?? null).length,
  );

  const summary = joinParts(
    (!test || retestNumber > 0) && formatRecordKind(record, retestNumber),
    formatRecordSummary(record),
  );
  const indexLabel = test && `index ${formatLsi(test.lsi)}, ${BAND_LABELS[test.lsiBand]}`;
  const color = test ? bandColorNames[test.lsiBand] : 'accent';

  return (
    <Touchable
      aria-label={joinParts(dateText, summary, indexLabel)}
      accessibilityActions={onDelete && DELETE_ACTIONS}
      onAccessibilityAction={onDelete}
      onPress={() => navigation.push('SessionDetail', { recordId: record.id })}
      style={[cardStyles.card, styles.row]}
    >
      <View
        style={[styles.tile, { backgroundColor: applyOpacity(colors[color], test ? 0.14 : 0.07) }]}
      >
        {test ? (
          <AppText
            variant={test.lsi === null ? 'captionStrong' : 'button'}
            color={color}
            isCentered
            maxFontSizeMultiplier={maxFontScales.tile}
          >
            {formatLsi(test.lsi)}
          </AppText>
        ) : (
          <Icon name={RECORD_ICONS[record.type]} color="accent" />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{dateText}</AppText>
        <AppText variant="caption">{keepQuantitiesWhole(summary)}</AppText>
      </View>
      {!isCompact && <Icon name="forward" color="textSecondary" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  tile: {
    width: 70,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
  },
  text: { flex: 1 },
});
