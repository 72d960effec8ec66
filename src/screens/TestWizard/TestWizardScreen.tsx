import { useEffect, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectWizardState } from './wizardState';
import { WizardStep } from './WizardStep';

export function TestWizardScreen(): ReactElement | null {
  const { keepAwake } = useServices();
  const wizard = useAppSelector(selectWizardState, shallowEqual);

  useEffect(() => {
    keepAwake.setKeepAwake(true);
    return () => keepAwake.setKeepAwake(false);
  }, [keepAwake]);

  return wizard && <WizardStep wizard={wizard} />;
}
