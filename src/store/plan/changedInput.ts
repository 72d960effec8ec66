import { calculateAmountBase, isAcid } from '../../chemistry/rateTable';
import type { PlanRecord } from '../../storage/schemas/records';
import { selectSettings } from '../settingsSlice';
import type { RootState } from '../types';
import { selectWaterState } from '../water/waterState';
import { getDoseQueue } from './doseQueue';

export type ChangedInput = 'sanitizer_changed' | 'setup_changed' | 'borates_changed';

/** Returns the input of the plan of `record` that no longer holds, which makes a pending dose wrong. */
export function selectChangedInput(state: RootState, record: PlanRecord): ChangedInput | null {
  const settings = selectSettings(state);
  if (record.settingsSnapshot.sanitizer !== settings.sanitizer) return 'sanitizer_changed';

  const chemicals = getDoseQueue(record).map(({ chemical }) => chemical);
  const hasChangedRate = chemicals.some(
    (chemical) =>
      calculateAmountBase(chemical, 1, record.settingsSnapshot) !==
      calculateAmountBase(chemical, 1, settings),
  );
  if (hasChangedRate) return 'setup_changed';

  const dependsOnBorates = record.type === 'test' && chemicals.some(isAcid);
  return dependsOnBorates && record.boratePpm !== selectWaterState(state).boratePpm
    ? 'borates_changed'
    : null;
}
