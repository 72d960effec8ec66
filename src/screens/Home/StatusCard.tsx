import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { IndexScore } from '../../components/IndexScore';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { TestTube } from '../../components/TestTube';
import { Touchable } from '../../components/Touchable';
import { Waves } from '../../components/Waves';
import { formatRelativeDate, formatRelativeDateTime } from '../../formatting/dates';
import { formatLsiCaption, formatVolume, SANITIZER_NAMES } from '../../formatting/readings';
import { joinParts } from '../../formatting/text';
import { useRootNavigation } from '../../routes/navigation';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import { isReadingRecord } from '../../storage/readingRecords';
import type { MeasurementRecord } from '../../storage/schemas/records';
import {
  selectLatestMeasurement,
  selectLatestTest,
  selectRecords,
} from '../../store/history/historySelectors';
import { useVerdict } from '../../store/history/useVerdict';
import { useAppSelector } from '../../store/hooks';
import { selectRetestableId } from '../../store/plan/planSelectors';
import { spacing, useIsCompact } from '../../theme/layout';

export function StatusCard(): ReactElement {
  const measurement = useAppSelector(selectLatestMeasurement);
  return measurement ? <VerdictCard measurement={measurement} /> : <FirstTestCard />;
}

function FirstTestCard(): ReactElement {
  const hasImportedTests = useAppSelector(selectRecords).some(isReadingRecord);
  const tubeHeight = useIsCompact() ? 68 : 112;
  return (
    <HeroCard
      illustration={
        <>
          <Logo size={tubeHeight / 3} />
          <Row>
            <TestTube color="pink" height={tubeHeight} />
            <TestTube color="green" height={tubeHeight} />
            <TestTube color="blue" height={tubeHeight} />
          </Row>
        </>
      }
      title={
        hasImportedTests ? 'Your log is in the Vault' : 'No tests yet –\nstart your first test'
      }
      body="Bring your drop-count kit to the tub. We'll take it one step at a time."
    />
  );
}

function VerdictCard({ measurement }: { measurement: MeasurementRecord }): ReactElement {
  const navigation = useRootNavigation();
  const isCompact = useIsCompact();
  const nowMs = useCurrentMinuteMs();
  const verdict = useVerdict(measurement);
  const test = useAppSelector(selectLatestTest);
  const predatesWaterChange = useAppSelector(selectRetestableId) === null;
  const { volume, volumeUnit, sanitizer } = measurement.settingsSnapshot;
  const dateText = `${measurement === test ? 'Tested' : 'Checked'} ${formatRelativeDateTime(measurement.createdAt, nowMs)}`;

  return (
    <Touchable
      accessibilityHint="Opens the results"
      onPress={() => navigation.navigate('Results', { recordId: measurement.id })}
      style={[cardStyles.card, cardStyles.expanded]}
    >
      <Waves color={verdict.kind === 'safe' ? 'ok' : 'accent'} height="52%" />
      <View style={styles.verdict}>
        <AppText variant="caption">
          {isCompact
            ? dateText
            : joinParts(dateText, formatVolume(volume, volumeUnit), SANITIZER_NAMES[sanitizer])}
        </AppText>
        <AppText
          variant={isCompact ? 'subtitle' : 'title'}
          color={verdict.kind === 'unsafe' ? 'low' : 'textPrimary'}
        >
          {verdict.title}
        </AppText>
        <AppText color="textSecondary">{verdict.body}</AppText>
      </View>
      {test && (
        <IndexScore
          lsi={test.lsi}
          band={test.lsiBand}
          caption={joinParts(
            formatLsiCaption(test.settingsSnapshot),
            predatesWaterChange
              ? 'old water'
              : test !== measurement && formatRelativeDate(test.createdAt, nowMs),
          )}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: spacing.xs },
});
