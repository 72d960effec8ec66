import { isDosePending } from '../chemistry/dose';
import type { DosePlan } from '../chemistry/planDoses';
import type { StallCause } from '../chemistry/stall';
import type { Message } from './text';

export const MIXING_WARNING: Message = {
  title: 'Your last dose is under 45 minutes old',
  body: "Until the water has mixed, a test can read wrong and call for a dose you don't need.",
};

function hasStalled({ advice }: DosePlan, cause: StallCause): boolean {
  return advice.some((item) => item.kind === 'stalled' && item.cause === cause);
}

export function formatJetsInstruction(plan: DosePlan): Message {
  const jets = hasStalled(plan, 'unintended_aeration') ? 'Jets on low' : 'Jets on';
  return {
    title: `${jets}, air ${plan.isAerationOn ? 'on' : 'off'}, cover open`,
    body: 'If the jets stop on their own, restart them.',
  };
}

export function formatAerationDuration(plan: DosePlan): string {
  return hasStalled(plan, 'weak_aeration') ? 'several hours' : '45 minutes';
}

interface TimerEndState {
  /** A locked plan has no next dose. */
  isLocked?: boolean;
  /** A dose that was logged after the timer started is still mixing. */
  isMixing?: boolean;
}

/** What to do once the timer of `plan` has ended. */
export function formatNextAction(
  { doses }: DosePlan,
  { isLocked, isMixing }: TimerEndState = {},
): string {
  if (isMixing) return 'Let your last addition mix first';
  const nextDose = isLocked ? undefined : doses.find(isDosePending);
  const isBromideReserve = doses.some(({ parameter }) => parameter === 'NaBr');
  if (!nextDose) return `Time to ${isBromideReserve ? 'test' : 're-test'} your water`;
  if (nextDose.isRequired) return 'Add the baking soda';
  if (!nextDose.isSecondHalf) return 'Add the next dose, or re-test';
  return isBromideReserve ? 'Add the second half' : 'Add the second half, or do a quick check';
}

export function formatTimerNotification(nextAction: string): Message {
  return { title: 'Jets timer finished', body: `${nextAction}.` };
}
