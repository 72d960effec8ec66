import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { isDropCountStep } from '../../chemistry/testSteps';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { NumberedList } from '../../components/NumberedList';
import { Row } from '../../components/Row';
import { TestTube } from '../../components/TestTube';
import { spacing, useIsCompact } from '../../theme/layout';
import { FallingDrop } from './FallingDrop';
import { PhComparator } from './PhComparator';
import type { StepGuide } from './stepGuides';
import { Thermometer } from './Thermometer';
import type { WizardState } from './wizardState';

/** The height of a tube as a share of the window's height. */
const TUBE_HEIGHT_FRACTION = 0.095;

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
  const tubeHeight = Math.round(useWindowDimensions().height * TUBE_HEIGHT_FRACTION);

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <NumberedList items={instructions} />
      <View style={styles.illustration}>
        {step === 'temperature' && <Thermometer settings={settings} />}
        {step === 'ph' && <PhComparator />}
        {endPoint && (
          <Row
            accessible
            role="img"
            aria-label={`End point: from ${endPoint.before.label} to ${endPoint.after.label}`}
          >
            <AppText color="textSecondary" style={styles.labelBefore}>
              {endPoint.before.label}
            </AppText>
            <View>
              {isDropCountStep(step) && (
                <FallingDrop progress={dropProgress} distance={tubeHeight / 2} />
              )}
              <TestTube
                color={endPoint.before.color}
                hasDot={endPoint.before.hasDot}
                height={tubeHeight}
              />
            </View>
            <Icon name="forward" color="textSecondary" />
            <TestTube color={endPoint.after.color} height={tubeHeight} />
            <AppText variant="bodyStrong" style={styles.labelAfter}>
              {endPoint.after.label}
            </AppText>
          </Row>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  compactCard: { padding: spacing.md, gap: spacing.sm },
  illustration: { flexGrow: 1, justifyContent: 'center' },
  labelBefore: { flex: 1, textAlign: 'right' },
  labelAfter: { flex: 1 },
});
