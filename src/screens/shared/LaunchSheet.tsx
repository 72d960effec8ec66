import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { Sheet } from '../../components/Sheet';
import { formatAmount } from '../../formatting/amounts';
import { CHEMICAL_NAMES } from '../../formatting/chemicals';
import { MIXING_WARNING } from '../../formatting/jets';
import type { Dose } from '../../storage/schemas/dose';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';

export type LaunchQuestion = 'unfinished_test' | 'running_timer' | 'recent_dose' | 'pending_doses';

interface Props {
  question: LaunchQuestion;
  /** The doses that the `pending_doses` question lists. */
  doses: Dose[];
  onContinue: (appliedDoseIds: string[]) => void;
  onResume: () => void;
  onCancel: () => void;
}

/** The questions before a test. They share one `Sheet`, which stays open between them. */
export function LaunchSheet({
  question,
  doses,
  onContinue,
  onResume,
  onCancel,
}: Props): ReactElement {
  const { volumeUnit } = useAppSelector(selectSettings);
  const [appliedDoseIds, setAppliedDoseIds] = useState<string[]>([]);
  const continueLaunch = (): void => onContinue(appliedDoseIds);

  function setDoseChecked(doseId: string, isChecked: boolean): void {
    setAppliedDoseIds((ids) => (isChecked ? [...ids, doseId] : ids.filter((id) => id !== doseId)));
  }

  switch (question) {
    case 'unfinished_test':
      return (
        <Sheet
          title="You have an unfinished test"
          body="Pick up where you left off, or discard its readings."
          onDismiss={onCancel}
          actions={
            <>
              <Button label="Discard it" variant="secondaryDanger" onPress={continueLaunch} />
              <Button label="Resume test" onPress={onResume} />
              <Button label="Cancel" variant="secondary" onPress={onCancel} />
            </>
          }
        />
      );
    case 'running_timer':
    case 'recent_dose':
      return (
        <Sheet
          title={question === 'running_timer' ? 'The jets are still running' : MIXING_WARNING.title}
          body={MIXING_WARNING.body}
          onDismiss={onCancel}
          actions={
            <>
              <Button label="Test now anyway" variant="secondary" onPress={continueLaunch} />
              <Button label="Keep waiting" onPress={onCancel} />
            </>
          }
        />
      );
    case 'pending_doses':
      return (
        <Sheet
          title="Which did you add?"
          body="Check what went into the water, so your history stays true."
          onDismiss={onCancel}
          actions={
            <>
              <Button
                label={appliedDoseIds.length > 0 ? 'Continue' : 'None of these'}
                onPress={continueLaunch}
              />
              <Button label="Cancel" variant="secondary" onPress={onCancel} />
            </>
          }
        >
          {doses.map(({ id, chemical, displayUnits }) => (
            <CheckRow
              key={id}
              title={CHEMICAL_NAMES[chemical]}
              subtitle={formatAmount(displayUnits, volumeUnit)}
              isChecked={appliedDoseIds.includes(id)}
              onChange={(isChecked) => setDoseChecked(id, isChecked)}
            />
          ))}
        </Sheet>
      );
  }
}
