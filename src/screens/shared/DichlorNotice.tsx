import type { ReactElement } from 'react';
import { DICHLOR_SWITCH_CYA_PPM } from '../../chemistry/waterLife';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, updateSettings } from '../../store/settingsSlice';
import { selectCyaEstimatePpm } from '../../store/water/cyaEstimate';

/** Appears once dichlor has built up enough cyanuric acid, until the owner switches. */
export function DichlorNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { dichlorPhase, chlorineStrength } = useAppSelector(selectSettings);
  const cyaPpm = useAppSelector(selectCyaEstimatePpm);
  if (dichlorPhase !== 'dichlor' || cyaPpm === null || cyaPpm < DICHLOR_SWITCH_CYA_PPM) return null;

  return (
    <Notice
      icon="warning"
      color="high"
      title="Time to switch to liquid chlorine"
      body={`Cyanuric acid is about ${cyaPpm} ppm, and more would weaken your chlorine. New doses will be for ${chlorineStrength}% liquid.`}
    >
      <Button
        label="Use liquid chlorine"
        variant="secondary"
        onPress={() => dispatch(updateSettings({ dichlorPhase: 'liquid' }))}
      />
    </Notice>
  );
}
