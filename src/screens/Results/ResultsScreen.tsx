import type { ReactElement } from 'react';
import { MessageCard } from '../../components/MessageCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRootNavigation } from '../../routes/navigation';
import type { ScreenProps } from '../../routes/types';
import {
  isMeasurementRecord,
  type MeasurementRecord,
  type TestRecord,
} from '../../storage/schemas/records';
import { selectRecord, selectTest } from '../../store/history/historySelectors';
import { useVerdict } from '../../store/history/useVerdict';
import { useAppSelector } from '../../store/hooks';
import { isPlanFinished } from '../../store/plan/doseQueue';
import { usePlanLock } from '../../store/plan/usePlanLock';
import { AdviceList } from '../shared/AdviceList';
import { ChangesCard } from '../shared/ChangesCard';
import { ReadingsCard } from '../shared/ReadingsCard';
import { useTestLauncher } from '../shared/useTestLauncher';
import { VERDICT_APPEARANCE } from '../shared/verdictAppearance';
import { IndexGauge } from './IndexGauge';
import { NextStepButton } from './NextStepButton';

export function ResultsScreen({ route }: ScreenProps<'Results'>): ReactElement | null {
  const record = useAppSelector((state) => selectRecord(state, route.params.recordId));
  return record && isMeasurementRecord(record) ? <Results record={record} /> : null;
}

function Results({ record }: { record: MeasurementRecord }): ReactElement {
  const navigation = useRootNavigation();
  const { launchTest, launchSheet } = useTestLauncher();
  const isPlanOpen = usePlanLock(record) === null;
  const { kind, title, body } = useVerdict(record);
  const appearance = VERDICT_APPEARANCE[kind];
  const parent = useAppSelector((state) =>
    selectTest(state, record.type === 'test' ? record.parentSessionId : null),
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={record.type === 'test' ? 'Results' : 'Quick check'}
          onBack={navigation.goBack}
        />
      }
      footer={<NextStepButton record={record} />}
    >
      {record.type === 'test' ? (
        <>
          <IndexGauge test={record} />
          <Notice title={title} body={body} {...appearance} />
          <IndexExplanation test={record} />
          {parent && <ChangesCard previous={parent} current={record} />}
        </>
      ) : (
        <MessageCard {...appearance} title={title} body={body} />
      )}
      <ReadingsCard
        record={record}
        onCorrect={
          isPlanOpen ? (step) => launchTest({ type: 'correction', record, step }) : undefined
        }
      />
      {launchSheet}
    </Screen>
  );
}

/** Says why the index is undefined, what would improve it, or that nothing is left to do. */
function IndexExplanation({ test }: { test: TestRecord }): ReactElement | null {
  if (test.lsi === null) {
    const cause =
      test.correctedTa <= 0 ? 'There is no effective alkalinity' : 'There is no calcium';
    return (
      <Notice
        icon="warning"
        color="danger"
        title="Too corrosive to score"
        body={`${cause} in the water. The dose plan starts to restore it.`}
      />
    );
  }
  const indexAdvice = test.advice.filter(({ kind }) => kind === 'adjust_index');
  if (indexAdvice.length > 0) {
    return <AdviceList advice={indexAdvice} settings={test.settingsSnapshot} />;
  }
  return isPlanFinished(test) ? <Notice icon="drop" title="No doses needed" /> : null;
}
