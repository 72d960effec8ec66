import type { ReactElement } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that discards something. */
export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Sheet
      title={title}
      body={body}
      onDismiss={onCancel}
      actions={
        <>
          <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </>
      }
    />
  );
}
