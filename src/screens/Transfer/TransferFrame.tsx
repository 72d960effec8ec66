import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useRootNavigation } from '../../routes/navigation';
import { FAILURE_MESSAGES } from '../../transfer/failures';
import { MessageCard } from '../../components/MessageCard';
import { ProgressCard } from './ProgressCard';
import type { Transfer } from './useTransfer';

export interface FrameContent {
  body: ReactNode;
  footer: ReactNode;
  /** Spoken when the content appears. */
  announcement?: string;
  hasOwnLayout?: boolean;
}

interface Props {
  title: string;
  transfer: Transfer;
  /** Shown while the transfer is idle. */
  idleContent: FrameContent;
  /** Starts the transfer again, after a failure that has no retry of its own. */
  onRestart: () => void;
  restartLabel?: string;
}

/** The screen of one transfer, with the progress and outcome states that all transfers share. */
export function TransferFrame({
  title,
  transfer: { status, cancelTransfer },
  idleContent,
  onRestart,
  restartLabel = 'Try again',
}: Props): ReactElement {
  const navigation = useRootNavigation();

  function getContent(): FrameContent {
    switch (status.kind) {
      case 'idle':
        return idleContent;
      case 'running':
        return {
          body: <ProgressCard label={status.label} fraction={status.fraction} />,
          footer: (
            <Button
              label="Cancel"
              variant="secondary"
              isDisabled={!status.isCancellable}
              onPress={cancelTransfer}
            />
          ),
          announcement: status.label,
        };
      case 'failed': {
        const message = FAILURE_MESSAGES[status.reason];
        const isCancelled = status.reason === 'cancelled';
        return {
          body: (
            <MessageCard
              icon={isCancelled ? 'close' : 'warning'}
              color={isCancelled ? 'textSecondary' : 'high'}
              {...message}
            />
          ),
          footer: (
            <Button
              label={status.retry ? 'Try again' : restartLabel}
              onPress={status.retry ?? onRestart}
            />
          ),
          announcement: message.title,
        };
      }
      case 'completed':
        return {
          body: <MessageCard icon="check" color="ok" {...status.message} />,
          footer: <Button label="Done" onPress={navigation.goBack} />,
          announcement: status.message.title,
        };
    }
  }

  const { body, footer, announcement = null, hasOwnLayout } = getContent();
  useAnnouncement(announcement);
  // Leaving would hide the outcome of a change to the stored data.
  usePreventRemove(status.kind === 'running' && !status.isCancellable, () => {});

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={footer}
      hasOwnLayout={hasOwnLayout}
    >
      {body}
    </Screen>
  );
}
