import type { ReactElement } from 'react';
import { getMidpoint } from '../../chemistry/numbers';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, cardStyles } from '../../components/Card';
import { DoseHeader } from '../../components/DoseHeader';
import { Icon } from '../../components/Icon';
import { formatAerationDuration } from '../../formatting/jets';
import { formatFixed } from '../../formatting/numbers';
import { useRootNavigation } from '../../routes/navigation';
import type { TestRecord } from '../../storage/schemas/records';
import { useAppDispatch } from '../../store/hooks';
import { startAeration } from '../../store/plan/planThunks';
import { AmountPanel } from './AmountPanel';

const TITLE = 'Raise pH with air';

interface Props {
  test: TestRecord;
  /** False while a dose is pending, whose jets cycle aerates the water too. */
  isActive: boolean;
}

export function AerationCard({ test, isActive }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();

  function startTimer(): void {
    dispatch(startAeration(test.id));
    navigation.navigate('JetsTimer');
  }

  return (
    <Card role="group" aria-label={TITLE} style={isActive && cardStyles.highlighted}>
      <DoseHeader
        marker={<Icon name="waves" color="accent" />}
        title={TITLE}
        detail={`pH ${formatFixed(test.ph, 1)} → ${formatFixed(getMidpoint(test.targets.ph), 1)}`}
      />
      <AmountPanel
        label={isActive ? 'No chemicals this round' : 'While the dose above mixes'}
        amount="Jets on, air on"
        detail={`Cover open, ${formatAerationDuration(test)}`}
        illustration={<Icon name="bubbles" color="accent" size={52} />}
        isMuted={!isActive}
      />
      <AppText color="textSecondary">
        Bubbles lift pH without adding to alkalinity, which is already high.
      </AppText>
      {isActive && <Button label="Start jets timer" icon="timer" onPress={startTimer} />}
    </Card>
  );
}
