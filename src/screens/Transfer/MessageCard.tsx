import type { ReactElement } from 'react';
import { Emblem } from '../../components/Emblem';
import { HeroCard } from '../../components/HeroCard';
import type { IconName } from '../../components/Icon';
import type { Message } from '../../formatting/text';
import type { ColorName } from '../../theme/colors';

interface Props extends Message {
  icon: IconName;
  color?: ColorName;
}

export function MessageCard({ icon, color, ...message }: Props): ReactElement {
  return (
    <HeroCard illustration={<Emblem icon={icon} color={color} />} color={color} {...message} />
  );
}
