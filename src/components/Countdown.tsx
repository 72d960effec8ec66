import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { formatCountdown, getRemainingSeconds } from '../formatting/dates';
import { useClockSelector } from '../services/clockHooks';

/** The time left, for use inside an `AppText`. A tick re-renders this component alone. */
export function Countdown({ deadlineMs }: { deadlineMs: number }): ReactElement {
  const remainingSeconds = useClockSelector((nowMs) => getRemainingSeconds(deadlineMs, nowMs));
  return <Text style={styles.digits}>{formatCountdown(remainingSeconds)}</Text>;
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
