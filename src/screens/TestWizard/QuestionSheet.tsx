import type { ReactElement } from 'react';
import type { Settings } from '../../chemistry/settings';
import { convertStepValue } from '../../chemistry/testSteps';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { formatReading, getShortReadingName } from '../../formatting/readings';
import { keepQuantitiesWhole, lowercaseFirst, type Message } from '../../formatting/text';
import { useAppSelector } from '../../store/hooks';
import type { WizardQuestion } from './useWizardFlow';
import { selectStepValue } from './wizardState';

interface QuestionText extends Message {
  confirmLabel: string;
  rejectLabel: string;
}

function formatQuestion(question: WizardQuestion, value: number, settings: Settings): QuestionText {
  const name = lowercaseFirst(getShortReadingName(question.step, settings.sanitizer));
  const reading = formatReading(
    question.step,
    convertStepValue(question.step, value, settings),
    settings.tempUnit,
  );
  const answers = { confirmLabel: `I measured ${reading}`, rejectLabel: 'Test it now' };

  switch (question.kind) {
    case 'zero_drops':
      return {
        title: 'Did it change color at once?',
        body: `0 drops means the sample was ${question.step === 'alkalinity' ? 'red' : 'blue'} before the first drop, and the water has no ${name} at all.`,
        confirmLabel: 'Yes, 0 drops',
        rejectLabel: 'No, let me count',
      };
    case 'repeated_dose':
      return {
        title: `Is ${name} still ${reading}?`,
        body: "That's last time's reading, and what you added should have moved it. Using it again could double the dose or hide unsafe water.",
        ...answers,
      };
    case 'expired_prefill':
      return {
        title: `Is ${name} still ${reading}?`,
        body: "That's last time's reading, and the water may have changed since.",
        ...answers,
      };
    case 'default_ph':
      return {
        title: `Is pH really ${reading}?`,
        body: "You didn't change it, and your plan includes acid. How much acid is safe depends on the true pH.",
        ...answers,
      };
  }
}

interface Props {
  question: WizardQuestion;
  settings: Settings;
  onConfirm: (question: WizardQuestion) => void;
  onReject: (question: WizardQuestion) => void;
  onDismiss: () => void;
}

/** The reject button has the position of Next, so that repeated presses never confirm a value. */
export function QuestionSheet({
  question,
  settings,
  onConfirm,
  onReject,
  onDismiss,
}: Props): ReactElement {
  const value = useAppSelector((state) => selectStepValue(state, question.step));
  const { title, body, confirmLabel, rejectLabel } = formatQuestion(question, value, settings);
  return (
    <Sheet
      title={keepQuantitiesWhole(title)}
      body={body}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={confirmLabel} variant="secondary" onPress={() => onConfirm(question)} />
          <Button label={rejectLabel} onPress={() => onReject(question)} />
        </>
      }
    />
  );
}
