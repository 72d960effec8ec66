import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, cardStyles } from '../../components/Card';
import { MessageCard } from '../../components/MessageCard';
import { IndexScore } from '../../components/IndexScore';
import { Waves } from '../../components/Waves';
import { formatRelativeDateTime } from '../../formatting/dates';
import {
  formatLsiCaption,
  formatVolume,
  MODE_NAMES,
  SANITIZER_NAMES,
} from '../../formatting/readings';
import { formatRecordSummary } from '../../formatting/records';
import { capitalizeFirst, joinParts } from '../../formatting/text';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import type { HistoryRecord } from '../../storage/schemas/records';
import { RECORD_ICONS } from '../shared/RecordRow';

export function SummaryCard({ record }: { record: HistoryRecord }): ReactElement {
  const dateText = capitalizeFirst(formatRelativeDateTime(record.createdAt, useCurrentMinuteMs()));
  if (record.type !== 'test') {
    return (
      <MessageCard
        icon={RECORD_ICONS[record.type]}
        title={dateText}
        body={formatRecordSummary(record)}
      />
    );
  }

  const { volume, volumeUnit, sanitizer, surface } = record.settingsSnapshot;
  return (
    <Card style={cardStyles.expanded}>
      <Waves height="55%" />
      <View>
        <AppText variant="heading">{dateText}</AppText>
        <AppText variant="caption">
          {joinParts(
            formatVolume(volume, volumeUnit),
            SANITIZER_NAMES[sanitizer],
            MODE_NAMES[surface],
          )}
        </AppText>
      </View>
      <IndexScore
        lsi={record.lsi}
        band={record.lsiBand}
        caption={formatLsiCaption(record.settingsSnapshot)}
      />
    </Card>
  );
}
