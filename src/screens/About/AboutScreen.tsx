import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../routes/types';

const SECTIONS = [
  {
    icon: 'warning',
    title: 'A calculation aid',
    body: 'Dropwise is a calculation aid for residential spa care. It does not replace professional testing, and you must follow product labels.',
  },
  {
    icon: 'drop',
    title: 'Your test kit',
    body: 'The steps follow the Taylor K-2006 drop-count kit. Where they differ, the card in your kit comes first. Dropwise is not affiliated with Taylor.',
  },
  {
    icon: 'lock',
    title: 'Your privacy',
    body: 'Dropwise works offline, needs no account and collects no data. Your history stays on this phone unless you send it somewhere yourself.',
  },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="About" onBack={navigation.goBack} />}>
      <HeroCard illustration={<Logo size={64} />} title="Dropwise" body={`Version ${version}`} />
      {SECTIONS.map(({ icon, title, body }) => (
        <Card key={title}>
          <Row>
            <Icon name={icon} color="accent" />
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          </Row>
          <AppText color="textSecondary">{body}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
