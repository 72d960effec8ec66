import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import type { ScreenProps } from '../../routes/types';
import { colors } from '../../theme/colors';
import { radii, spacing, targetSizes, useIsCompact } from '../../theme/layout';
import { maxFontScales } from '../../theme/typography';
import { DichlorNotice } from '../shared/DichlorNotice';
import { FutureDateNotice } from '../shared/FutureDateNotice';
import { StartTestButton } from '../shared/StartTestButton';
import { ActivityRows } from './ActivityRows';
import { ReadingTiles } from './ReadingTiles';
import { StatusCard } from './StatusCard';
import { WaterAgeRow } from './WaterAgeRow';

const DESTINATIONS = [
  { name: 'Care', icon: 'bubbles' },
  { name: 'Vault', icon: 'chart' },
  { name: 'Setup', icon: 'sliders' },
] as const;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const isCompact = useIsCompact();

  const header = (
    <Row gap="sm" style={styles.header}>
      <Logo size={30} />
      <AppText role="heading" variant="heading" style={styles.appName}>
        Dropwise
      </AppText>
      <IconButton
        icon="info"
        label="About"
        color="textSecondary"
        onPress={() => navigation.navigate('About')}
      />
    </Row>
  );

  const footer = (
    <>
      <StartTestButton />
      <Row gap="sm">
        {DESTINATIONS.map(({ name, icon }) => (
          <Touchable
            key={name}
            onPress={() => navigation.navigate(name)}
            style={[styles.destination, !isCompact && styles.wideDestination]}
          >
            <Icon name={icon} color="accent" size={22} />
            <AppText
              variant={isCompact ? 'captionStrong' : 'bodyStrong'}
              maxFontSizeMultiplier={maxFontScales.control}
            >
              {name}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <FutureDateNotice />
      <ActivityRows />
      <StatusCard />
      <DichlorNotice />
      <ReadingTiles />
      <WaterAgeRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -spacing.lg },
  appName: { flex: 1 },
  destination: {
    flex: 1,
    minHeight: targetSizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
  },
  wideDestination: { flexDirection: 'row', gap: spacing.sm },
});
