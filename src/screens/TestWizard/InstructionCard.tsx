import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { isDropCountStep } from '../../chemistry/testSteps';
import { Card } from '../../components/Card';
import { NumberedList } from '../../components/NumberedList';
import { spacing, useIsCompact } from '../../theme/layout';
import { EndPoint } from './EndPoint';
import { FallingDrop } from './FallingDrop';
import { PhComparator } from './PhComparator';
import type { StepGuide } from './stepGuides';
import { Thermometer } from './Thermometer';
import type { WizardState } from './wizardState';

interface Props {
  wizard: WizardState;
  guide: StepGuide;
  dropProgress: SharedValue<number>;
}

export function InstructionCard({
  wizard: { step, settings },
  guide: { instructions, endPoint },
  dropProgress,
}: Props): ReactElement {
  const isCompact = useIsCompact();
  // The pH gate depends on the comparator's hints, which large text would push out of view.
  const isComparatorFirst = useWindowDimensions().fontScale > 1.3;

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      {step === 'ph' && isComparatorFirst && <PhComparator />}
      <NumberedList items={instructions} isLarge={!isCompact} />
      <View style={styles.illustration}>
        {step === 'temperature' && <Thermometer settings={settings} />}
        {step === 'ph' && !isComparatorFirst && <PhComparator />}
        {endPoint && (
          <EndPoint
            {...endPoint}
            fallingDrop={isDropCountStep(step) && <FallingDrop progress={dropProgress} />}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  compactCard: { padding: spacing.md, gap: spacing.sm },
  illustration: { flexGrow: 1, justifyContent: 'center' },
});
