import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/layout';
import { AppText } from './AppText';

/** A label above a control or a group of rows. */
export function Field({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
});
