import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getStepLimits, isDropCountStep } from '../../chemistry/testSteps';
import { Row } from '../../components/Row';
import { StepperKey } from '../../components/StepperKey';
import { getReadingName } from '../../formatting/readings';
import { lowercaseFirst } from '../../formatting/text';
import { valueStepped } from '../../store/draft/draftSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/layout';
import { selectStepValue, type WizardState } from './wizardState';

interface Props {
  wizard: WizardState;
  onIncrease: () => void;
}

export function CounterKeys({ wizard: { step, settings }, onIncrease }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { min, max } = getStepLimits(step, settings);
  const isAtMinimum = useAppSelector((state) => selectStepValue(state, step) <= min);
  const isAtMaximum = useAppSelector((state) => selectStepValue(state, step) >= max);
  const fieldName = lowercaseFirst(getReadingName(step, settings.sanitizer));

  return (
    <Row>
      <StepperKey
        direction="decrease"
        fieldName={fieldName}
        isDisabled={isAtMinimum}
        onPress={() => dispatch(valueStepped(-1))}
        style={styles.key}
      />
      <StepperKey
        direction="increase"
        fieldName={fieldName}
        isEmphasized
        isDisabled={isAtMaximum}
        onPress={() => {
          dispatch(valueStepped(1));
          onIncrease();
        }}
        style={isDropCountStep(step) ? styles.wideKey : styles.key}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, padding: spacing.sm },
  wideKey: { flex: 2, padding: spacing.sm },
});
