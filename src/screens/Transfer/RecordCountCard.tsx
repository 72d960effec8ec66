import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card, cardStyles } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { MessageCard } from '../../components/MessageCard';
import { Row } from '../../components/Row';
import { Waves } from '../../components/Waves';
import { formatDate } from '../../formatting/dates';
import { formatNumber } from '../../formatting/numbers';
import type { Message } from '../../formatting/text';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import type { HistoryRecord } from '../../storage/schemas/records';

interface Props {
  records: HistoryRecord[];
  /** Follows the count, such as "tests to add". */
  label: string;
  /** Shown instead when there are no records and no `warning`. */
  emptyMessage?: Message;
  warning?: string | false;
}

function formatDateRange(records: HistoryRecord[], nowMs: number): string {
  const timestamps = records.map(({ createdAt }) => createdAt);
  const firstDate = formatDate(
    timestamps.reduce((min, next) => (next < min ? next : min)),
    nowMs,
  );
  const lastDate = formatDate(
    timestamps.reduce((max, next) => (next > max ? next : max)),
    nowMs,
  );
  return firstDate === lastDate ? firstDate : `${firstDate} to ${lastDate}`;
}

/** The number of `records`, and the dates that they span. */
export function RecordCountCard({ records, label, emptyMessage, warning }: Props): ReactElement {
  const nowMs = useCurrentMinuteMs();
  const isEmpty = records.length === 0;
  if (isEmpty && emptyMessage && !warning) return <MessageCard icon="history" {...emptyMessage} />;
  return (
    <Card style={cardStyles.expanded}>
      <Waves height="50%" />
      <View>
        <AppText variant="caption">
          {isEmpty ? 'Nothing yet' : formatDateRange(records, nowMs)}
        </AppText>
        <Figure value={formatNumber(records.length)} label={label} />
      </View>
      {warning && (
        <Row>
          <Badge label={warning} color="high" />
        </Row>
      )}
    </Card>
  );
}
