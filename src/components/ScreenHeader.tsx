import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, targetSizes } from '../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  title: string;
  onBack: () => void;
  /** Shows a close icon with this label instead of the back arrow. */
  closeLabel?: string;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
}

export function ScreenHeader({ title, onBack, closeLabel, action }: Props): ReactElement {
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={closeLabel ? 'close' : 'back'}
        label={closeLabel ?? 'Back'}
        onPress={onBack}
      />
      <AppText role="heading" variant="bodyStrong" isCentered style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.lg },
  title: { flex: 1 },
  action: { minWidth: targetSizes.minimum },
});
