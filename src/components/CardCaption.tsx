import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';

export function CardCaption({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppText variant="captionStrong" color="textSecondary">
      {children}
    </AppText>
  );
}
