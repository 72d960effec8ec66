import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { formatMonthDay } from '../../formatting/dates';
import { formatCount } from '../../formatting/numbers';
import { useRootNavigation } from '../../routes/navigation';
import { useDrainStatus, type DrainStatus } from '../../store/water/drainStatus';
import { radii, spacing } from '../../theme/layout';

function formatWaterAge({ reason, schedule }: DrainStatus): string | null {
  if (reason) return 'Time to change the water';
  if (!schedule) return null;
  return schedule.ageDays === 0
    ? 'Filled today'
    : `Water is ${formatCount(schedule.ageDays, 'day')} old`;
}

/** Appears once a fresh fill is recorded, or the water is due for a change. */
export function WaterAgeRow(): ReactElement | null {
  const navigation = useRootNavigation();
  const drain = useDrainStatus();
  const title = formatWaterAge(drain);
  const dueAtMs = drain.reason ? undefined : drain.schedule?.dueAtMs;
  if (title === null) return null;

  return (
    <Touchable onPress={() => navigation.navigate('Care')} style={[cardStyles.card, styles.row]}>
      <View style={styles.content}>
        <Row isSpread gap="sm">
          <AppText variant="bodyStrong">{title}</AppText>
          {dueAtMs !== undefined && (
            <AppText variant="caption">Drain by {formatMonthDay(dueAtMs)}</AppText>
          )}
        </Row>
        <ProgressBar fraction={drain.usedFraction} color={drain.reason ? 'high' : 'accent'} />
      </View>
      <Icon name="forward" color="textSecondary" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  content: { flex: 1, gap: spacing.sm },
});
