import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Row } from './Row';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  body: string;
  submitLabel: string;
  onSubmit: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** A sheet that edits a value. */
export function FormSheet({
  title,
  body,
  submitLabel,
  onSubmit,
  onCancel,
  children,
}: Props): ReactElement {
  const actions = (
    <Row>
      <Button label="Cancel" variant="secondary" flex={2} onPress={onCancel} />
      <Button label={submitLabel} flex={3} onPress={onSubmit} />
    </Row>
  );
  return (
    <Sheet title={title} body={body} onDismiss={onCancel} actions={actions}>
      {children}
    </Sheet>
  );
}
