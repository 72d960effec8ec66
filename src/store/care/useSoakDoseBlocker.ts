import { useClockSelector } from '../../services/clockHooks';
import { useAppSelector } from '../hooks';
import { selectWaterState } from '../water/waterState';
import { findSoakDoseBlocker, type SoakDoseBlocker } from './soakDoseBlocker';

export function useSoakDoseBlocker(): SoakDoseBlocker | null {
  const water = useAppSelector(selectWaterState);
  const deletedDose = useAppSelector((state) => state.preferences.deletedDose);
  return useClockSelector((nowMs) => findSoakDoseBlocker(water, nowMs, deletedDose));
}
