import type { IconName } from '../../components/Icon';
import type { Verdict } from '../../formatting/verdict';
import type { ColorName } from '../../theme/colors';

export const VERDICT_APPEARANCE: Record<Verdict['kind'], { icon: IconName; color: ColorName }> = {
  safe: { icon: 'check', color: 'ok' },
  unsafe: { icon: 'warning', color: 'low' },
  expired: { icon: 'history', color: 'textSecondary' },
};
