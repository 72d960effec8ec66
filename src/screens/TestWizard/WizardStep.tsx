import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ScrollViewInstance } from 'react-native';
import { getTestSteps } from '../../chemistry/testSteps';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getReadingName } from '../../formatting/readings';
import { useRootNavigation } from '../../routes/navigation';
import { sampleSizeChanged } from '../../store/draft/draftSlice';
import { useAppDispatch } from '../../store/hooks';
import { useIsCompact } from '../../theme/layout';
import { Counter } from './Counter';
import { CounterKeys } from './CounterKeys';
import { useDropAnimation } from './FallingDrop';
import { InstructionCard } from './InstructionCard';
import { QuestionSheet } from './QuestionSheet';
import { getStepGuide } from './stepGuides';
import { useWizardFlow } from './useWizardFlow';
import { WizardHeader } from './WizardHeader';
import type { WizardState } from './wizardState';

const SAMPLE_OPTIONS = [
  { value: 10, label: '10 mL sample' },
  { value: 25, label: '25 mL sample' },
] as const;

export function WizardStep({ wizard }: { wizard: WizardState }): ReactElement {
  const { step, settings, isCorrection } = wizard;
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const isCompact = useIsCompact();
  const flow = useWizardFlow(wizard);
  const { dropProgress, releaseDrop } = useDropAnimation();

  const title = getReadingName(step, settings.sanitizer);
  const guide = getStepGuide(step, settings);
  useAnnouncement(title);

  const scrollRef = useRef<ScrollViewInstance>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    scrollRef.current?.flashScrollIndicators();
  }, [step]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <WizardHeader
          wizard={wizard}
          steps={getTestSteps(wizard.type, settings)}
          stepName={title}
          tips={guide.tips}
        />
      }
      footer={
        <>
          <View>
            <Counter key={step} wizard={wizard} />
            <CounterKeys wizard={wizard} onIncrease={releaseDrop} />
          </View>
          <Row>
            <Button
              label={isCorrection ? 'Cancel' : 'Back'}
              variant="secondary"
              flex={1}
              onPress={navigation.goBack}
            />
            <Button label={isCorrection ? 'Save' : 'Next'} flex={2} onPress={flow.submitStep} />
          </Row>
        </>
      }
    >
      {!isCompact && (
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      )}
      {step === 'sanitizer' && (
        <SegmentedControl
          label="Sample size"
          options={SAMPLE_OPTIONS}
          value={settings.fcSampleMl}
          onChange={(sampleMl) => dispatch(sampleSizeChanged(sampleMl))}
        />
      )}
      <InstructionCard wizard={wizard} guide={guide} dropProgress={dropProgress} />
      {flow.question && (
        <QuestionSheet
          question={flow.question}
          settings={settings}
          onConfirm={flow.confirmQuestion}
          onReject={flow.rejectQuestion}
          onDismiss={flow.dismissQuestion}
        />
      )}
    </Screen>
  );
}
