import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MessageCard } from '../../components/MessageCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MIXING_WARNING } from '../../formatting/jets';
import { useRootNavigation } from '../../routes/navigation';
import { useServices } from '../../services/ServicesContext';
import { createTimestamp } from '../../storage/timestamps';
import { draftRenewed } from '../../store/draft/draftSlice';
import { restartTest } from '../../store/draft/startDraft';
import { useAppDispatch } from '../../store/hooks';
import { useIsMixing } from '../../store/plan/useIsMixing';

/** Replaces the steps while the draft is stale, so that no drop is added to an old count. */
export function StaleTestPrompt(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { clock } = useServices();
  const isMixing = useIsMixing();

  return (
    <Screen
      header={
        <ScreenHeader title="Resume test" closeLabel="Close test" onBack={navigation.goBack} />
      }
      footer={
        <>
          <Button
            label="I just took them"
            variant="secondary"
            onPress={() => dispatch(draftRenewed(createTimestamp(clock.getNowMs())))}
          />
          <Button label="Start again" onPress={() => dispatch(restartTest())} />
        </>
      }
    >
      {isMixing && <Notice icon="timer" color="high" {...MIXING_WARNING} />}
      <MessageCard
        icon="history"
        title="Are these readings fresh?"
        body="The water may have changed since you started this test. Doses from old readings can be wrong."
      />
    </Screen>
  );
}
