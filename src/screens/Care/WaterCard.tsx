import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_WATER_AGE_DAYS } from '../../chemistry/waterLife';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, cardStyles } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Waves } from '../../components/Waves';
import { formatMonthDay } from '../../formatting/dates';
import { joinParts } from '../../formatting/text';
import { useRootNavigation } from '../../routes/navigation';
import { useDrainStatus, type DrainReason } from '../../store/water/drainStatus';
import { spacing } from '../../theme/layout';

const DRAIN_REASON_MESSAGES: Record<DrainReason, string> = {
  sanitizer_changed: 'You changed sanitizer, and the two must not share water.',
  bather_limit: 'It has had as many bathers as it can take.',
  age_limit: `It has reached ${MAX_WATER_AGE_DAYS} days.`,
};

export function WaterCard(): ReactElement {
  const navigation = useRootNavigation();
  const { reason, schedule, batherCount, maxBatherCount } = useDrainStatus();

  return (
    <Card style={cardStyles.expanded}>
      <Waves height="58%" />
      <View style={styles.status}>
        <AppText variant="caption">
          {joinParts(
            schedule && `Filled ${formatMonthDay(schedule.filledAtMs)}`,
            `${batherCount} of ${maxBatherCount} bathers`,
          )}
        </AppText>
        {schedule && !reason ? (
          <Figure
            value={String(schedule.remainingDays)}
            label={`${schedule.remainingDays === 1 ? 'day' : 'days'} until you drain`}
          />
        ) : (
          <>
            <AppText role="heading" variant="subtitle" color={reason ? 'high' : 'textPrimary'}>
              {reason ? 'Time to change the water' : 'How old is your water?'}
            </AppText>
            <AppText color="textSecondary">
              {reason ? DRAIN_REASON_MESSAGES[reason] : 'Record a fill to see when to drain.'}
            </AppText>
          </>
        )}
      </View>
      <Button
        label="I changed the water"
        variant="inset"
        onPress={() => navigation.navigate('WaterChange')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs, paddingBottom: spacing.sm },
});
