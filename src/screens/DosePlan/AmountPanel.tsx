import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { colors } from '../../theme/colors';
import { radii, spacing, useIsCompact } from '../../theme/layout';

/** A longer amount needs the width that the illustration would take. */
const MAX_ILLUSTRATED_AMOUNT_LENGTH = 18;

interface Props {
  label: string;
  amount: string;
  detail: string | null;
  illustration: ReactNode;
  /** The amount is not to be applied yet. */
  isMuted: boolean;
}

export function AmountPanel({ label, amount, detail, illustration, isMuted }: Props): ReactElement {
  const isCompact = useIsCompact();
  const hasIllustration = !isCompact && amount.length <= MAX_ILLUSTRATED_AMOUNT_LENGTH;
  return (
    <View accessible style={[styles.panel, isMuted && styles.mutedPanel]}>
      <Row gap="xs">
        <View style={styles.text}>
          <AppText variant="captionStrong" color={isMuted ? 'textSecondary' : 'accent'}>
            {label}
          </AppText>
          <AppText
            variant={isCompact ? 'subtitle' : 'amount'}
            color={isMuted ? 'textSecondary' : 'textPrimary'}
          >
            {amount}
          </AppText>
        </View>
        {hasIllustration && <View style={isMuted && styles.mutedIllustration}>{illustration}</View>}
      </Row>
      {detail !== null && <AppText variant="caption">{detail}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceRaised,
  },
  mutedPanel: { backgroundColor: colors.background },
  mutedIllustration: { opacity: 0.3 },
  text: { flex: 1 },
});
