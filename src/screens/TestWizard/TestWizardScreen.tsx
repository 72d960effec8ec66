import { useEffect, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { useIsDraftStale } from '../../store/draft/staleDraft';
import { useAppSelector } from '../../store/hooks';
import { StaleTestPrompt } from './StaleTestPrompt';
import { selectWizardState } from './wizardState';
import { WizardStep } from './WizardStep';

export function TestWizardScreen(): ReactElement | null {
  const { keepAwake } = useServices();
  const wizard = useAppSelector(selectWizardState, shallowEqual);
  const isStale = useIsDraftStale();

  useEffect(() => {
    keepAwake.setKeepAwake(true);
    return () => keepAwake.setKeepAwake(false);
  }, [keepAwake]);

  if (!wizard) return null;
  return isStale ? <StaleTestPrompt /> : <WizardStep wizard={wizard} />;
}
