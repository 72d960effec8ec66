import type { ReactElement } from 'react';
import { getReadingLevel } from '../../chemistry/targets';
import { getStepTarget, listReadings, READING_FIELDS } from '../../chemistry/testSteps';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardCaption } from '../../components/CardCaption';
import { Row } from '../../components/Row';
import { formatRelativeDateTime } from '../../formatting/dates';
import { formatLsi, formatReadingValue, getShortReadingName } from '../../formatting/readings';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import type { TestRecord } from '../../storage/schemas/records';
import { bandColorNames, type ColorName } from '../../theme/colors';

interface Change {
  name: string;
  previousText: string;
  currentText: string;
  color: ColorName;
}

function listChanges(previous: TestRecord, current: TestRecord): Change[] {
  const { sanitizer, tempUnit } = current.settingsSnapshot;
  const readingChanges = listReadings(current).flatMap(({ step, value }) => {
    const previousValue = previous[READING_FIELDS[step]];
    const target = getStepTarget(step, current.targets);
    const isComparable = step !== 'sanitizer' || previous.settingsSnapshot.sanitizer === sanitizer;
    if (previousValue === null || target === null || !isComparable) return [];
    return {
      name: getShortReadingName(step, sanitizer),
      previousText: formatReadingValue(step, previousValue, tempUnit),
      currentText: formatReadingValue(step, value, tempUnit),
      color: getReadingLevel(value, target),
    };
  });
  const indexChange = {
    name: 'Saturation index',
    previousText: formatLsi(previous.lsi),
    currentText: formatLsi(current.lsi),
    color: bandColorNames[current.lsiBand],
  };
  return [...readingChanges, indexChange].filter(
    (change) => change.previousText !== change.currentText,
  );
}

/** Lists the readings that differ between two tests. */
export function ChangesCard({
  previous,
  current,
}: {
  previous: TestRecord;
  current: TestRecord;
}): ReactElement {
  const nowMs = useCurrentMinuteMs();
  const changes = listChanges(previous, current);
  return (
    <Card>
      <CardCaption>Since {formatRelativeDateTime(previous.createdAt, nowMs)}</CardCaption>
      {changes.length === 0 && <AppText>No reading has changed.</AppText>}
      {changes.map(({ name, previousText, currentText, color }) => (
        <Row key={name} isSpread accessible>
          <AppText>{name}</AppText>
          <AppText color="textSecondary">
            {previousText} →{' '}
            <AppText variant="button" color={color}>
              {currentText}
            </AppText>
          </AppText>
        </Row>
      ))}
    </Card>
  );
}
