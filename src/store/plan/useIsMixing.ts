import { useClockSelector } from '../../services/clockHooks';
import { useAppSelector } from '../hooks';
import { isDoseMixing } from './doseQueue';
import { selectLastAppliedDose } from './planSelectors';

/** Returns whether the last applied dose, of any record, has had less than a jets cycle to mix. */
export function useIsMixing(): boolean {
  const lastAppliedDose = useAppSelector(selectLastAppliedDose);
  return useClockSelector((nowMs) => isDoseMixing(lastAppliedDose, nowMs));
}
