import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useRootNavigation } from '../../routes/navigation';
import { useServices } from '../../services/ServicesContext';
import type { Dose } from '../../storage/schemas/dose';
import { useAppDispatch } from '../../store/hooks';
import { applyDose, setDoseUnavailable, skipDose } from '../../store/plan/planThunks';
import { spacing, useIsCompact } from '../../theme/layout';

/** `waiting` is first in the queue, but inside the interval that follows another dose. */
export type DosePhase = 'active' | 'waiting' | 'queued';

export function DoseActions({ dose, phase }: { dose: Dose; phase: DosePhase }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const isCompact = useIsCompact();

  function recordDose(): void {
    haptics.playSuccess();
    dispatch(applyDose(dose));
    navigation.navigate('JetsTimer');
  }

  return (
    <>
      {dose.isUnavailable && (
        <Notice
          icon="warning"
          color="high"
          title="Still required"
          body="Plain baking soda from the grocery store works. Add it as soon as you can."
        />
      )}
      <View style={(phase === 'waiting' || dose.isRequired) && styles.withTextButton}>
        <Row gap="sm">
          {!dose.isRequired && (
            <Button
              label="Skip"
              variant="secondary"
              flex={1}
              isDisabled={phase === 'queued'}
              onPress={() => dispatch(skipDose(dose))}
            />
          )}
          <Button
            label="Start jets timer"
            icon={isCompact ? undefined : 'timer'}
            flex={3}
            isDisabled={phase !== 'active'}
            onPress={recordDose}
          />
        </Row>
        {phase === 'waiting' && (
          <Button label="I already added it" variant="text" onPress={recordDose} />
        )}
        {dose.isRequired && (
          <Button
            label={dose.isUnavailable ? 'I have some now' : "I don't have any"}
            variant="text"
            onPress={() => dispatch(setDoseUnavailable(dose, !dose.isUnavailable))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A text button's own padding replaces the card's.
  withTextButton: { marginBottom: -spacing.md },
});
