import type { ReactElement } from 'react';
import { Emblem } from './Emblem';
import { HeroCard } from './HeroCard';
import type { IconName } from './Icon';
import type { Message } from '../formatting/text';
import type { ColorName } from '../theme/colors';

interface Props extends Message {
  icon: IconName;
  color?: ColorName;
}

export function MessageCard({ icon, color, ...message }: Props): ReactElement {
  return (
    <HeroCard illustration={<Emblem icon={icon} color={color} />} color={color} {...message} />
  );
}
