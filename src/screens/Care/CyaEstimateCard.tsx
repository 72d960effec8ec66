import type { ReactElement } from 'react';
import { DICHLOR_SWITCH_CYA_PPM } from '../../chemistry/waterLife';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { selectCyaEstimatePpm } from '../../store/water/cyaEstimate';

export function CyaEstimateCard(): ReactElement | null {
  const cyaPpm = useAppSelector(selectCyaEstimatePpm);
  const { dichlorPhase } = useAppSelector(selectSettings);
  if (cyaPpm === null) return null;

  return (
    <Card accessible>
      <Row isSpread>
        <AppText variant="bodyStrong">Cyanuric acid</AppText>
        <AppText variant="bodyStrong">about {cyaPpm} ppm</AppText>
      </Row>
      <ProgressBar fraction={Math.min(1, cyaPpm / DICHLOR_SWITCH_CYA_PPM)} />
      <AppText variant="caption">
        {dichlorPhase === 'liquid'
          ? 'You are on liquid chlorine until the next fresh fill.'
          : `Dichlor builds it up. At ${DICHLOR_SWITCH_CYA_PPM} ppm, switch to liquid chlorine.`}
      </AppText>
    </Card>
  );
}
