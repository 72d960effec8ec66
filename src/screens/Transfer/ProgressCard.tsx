import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Waves } from '../../components/Waves';
import { spacing } from '../../theme/layout';

export function ProgressCard({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <Card style={styles.card}>
      <Waves height={`${20 + percent * 0.3}%`} />
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <AppText variant="heading" isCentered>
          {label}
        </AppText>
        <AppText variant="score" color="accent" isCentered isNumeric>
          {percent}%
        </AppText>
        <ProgressBar fraction={fraction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  progress: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: 3 * spacing.xxl },
});
