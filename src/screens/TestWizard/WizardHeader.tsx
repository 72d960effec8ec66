import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TestStep } from '../../chemistry/testSteps';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { joinParts } from '../../formatting/text';
import { useRootNavigation } from '../../routes/navigation';
import { colors } from '../../theme/colors';
import { radii, spacing, useIsCompact } from '../../theme/layout';
import type { WizardState } from './wizardState';

interface Props {
  wizard: WizardState;
  steps: TestStep[];
  stepName: string;
  tips: string[];
}

/** On a small screen it also names the step, which leaves more height for the instructions. */
export function WizardHeader({ wizard, steps, stepName, tips }: Props): ReactElement {
  const navigation = useRootNavigation();
  const isCompact = useIsCompact();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const stepIndex = steps.indexOf(wizard.step);
  const progressText = joinParts(
    wizard.isRetest && 'Re-test',
    `Step ${stepIndex + 1} of ${steps.length}`,
  );
  const statusText = wizard.isCorrection ? 'Correct a reading' : progressText;
  const closeHelp = (): void => setIsHelpOpen(false);

  return (
    <>
      <ScreenHeader
        title={isCompact ? stepName : statusText}
        subtitle={isCompact ? statusText : undefined}
        closeLabel="Close test"
        onBack={() => navigation.pop()}
        action={
          <IconButton
            icon="help"
            label="Help"
            color="textSecondary"
            onPress={() => setIsHelpOpen(true)}
          />
        }
      />
      {!wizard.isCorrection && (
        <Row aria-hidden gap="xs" style={styles.progress}>
          {steps.map((step, index) => (
            <View
              key={step}
              style={[styles.segment, index <= stepIndex && styles.reachedSegment]}
            />
          ))}
        </Row>
      )}
      {isHelpOpen && (
        <Sheet
          title={`${stepName} tips`}
          onDismiss={closeHelp}
          actions={<Button label="Got it" onPress={closeHelp} />}
        >
          {tips.map((tip) => (
            <AppText key={tip}>{tip}</AppText>
          ))}
          <Notice
            title="Your kit's card comes first"
            body="Follow it wherever it differs from these steps."
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: spacing.sm },
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
});
