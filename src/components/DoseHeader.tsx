import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DoseOutcome, DoseOutcomeKind } from '../formatting/doses';
import type { ColorName } from '../theme/colors';
import { useIsCompact } from '../theme/layout';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';

interface Props {
  /** An icon or a step number. */
  marker: ReactNode;
  title: string;
  detail: string;
  badge?: ReactNode;
}

/** The top row of a dose card. */
export function DoseHeader({ marker, title, detail, badge }: Props): ReactElement {
  const isNarrow = useIsCompact() && Boolean(badge);
  return (
    <Row>
      {!isNarrow && <IconTile>{marker}</IconTile>}
      <View style={styles.text}>
        <Row isSpread gap="sm">
          <AppText role="heading" variant={isNarrow ? 'bodyStrong' : 'button'}>
            {title}
          </AppText>
          {badge}
        </Row>
        <AppText variant="caption">{detail}</AppText>
      </View>
    </Row>
  );
}

const OUTCOME_APPEARANCE: Record<DoseOutcomeKind, { icon: IconName; color: ColorName }> = {
  applied: { icon: 'check', color: 'ok' },
  skipped: { icon: 'skip', color: 'textSecondary' },
  blocked: { icon: 'lock', color: 'danger' },
  deferred: { icon: 'history', color: 'high' },
  not_applied: { icon: 'minus', color: 'textSecondary' },
  negligible: { icon: 'check', color: 'textSecondary' },
};

/** A `DoseHeader` for a dose that cannot be applied now. */
export function DoseOutcomeHeader({
  title,
  outcome,
}: {
  title: string;
  outcome: DoseOutcome;
}): ReactElement {
  const { icon, color } = OUTCOME_APPEARANCE[outcome.kind];
  return (
    <DoseHeader
      marker={<Icon name={icon} color={color} size={20} />}
      title={title}
      detail={outcome.detail}
      badge={<Badge label={outcome.label} color={color} />}
    />
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
