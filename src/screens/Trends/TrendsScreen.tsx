import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MessageCard } from '../../components/MessageCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import { isReadingRecord } from '../../storage/readingRecords';
import type { HistoryRecord } from '../../storage/schemas/records';
import { selectRecords } from '../../store/history/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { contentColumn, spacing } from '../../theme/layout';
import { ChartLegend } from './ChartLegend';
import { TrendCard } from './TrendCard';
import { buildTrendSeries, getWindowRecords } from './trendSeries';

const WINDOW_OPTIONS = [10, 30, 90].map((value) => ({ value, label: `${value} days` }));

function hasTrend(records: HistoryRecord[]): boolean {
  return records.filter(isReadingRecord).length >= 2;
}

export function TrendsScreen(): ReactElement {
  const records = useAppSelector(selectRecords);
  const { sanitizer } = useAppSelector(selectSettings);
  const nowMs = useCurrentMinuteMs();
  const [dayCount, setDayCount] = useState(30);
  const windowRecords = getWindowRecords(records, dayCount, nowMs);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SegmentedControl
        label="Period"
        options={WINDOW_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      {hasTrend(windowRecords) ? (
        <>
          <ChartLegend />
          {buildTrendSeries(windowRecords, sanitizer).map((series) => (
            <TrendCard key={series.title} series={series} nowMs={nowMs} />
          ))}
        </>
      ) : (
        <MessageCard
          icon="chart"
          title="Need two tests to show a trend"
          body={
            hasTrend(records)
              ? `The last ${dayCount} days have fewer than that. Your older tests are in History.`
              : 'Your charts appear here after your second test.'
          }
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md },
});
