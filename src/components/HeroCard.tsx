import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { spacing, useIsCompact } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Waves } from './Waves';

interface Props {
  illustration: ReactNode;
  title: string;
  body: string;
  color?: ColorName;
}

/** Fills the free height of a screen with one message, as for an empty or finished state. */
export function HeroCard({ illustration, title, body, color }: Props): ReactElement {
  const waveHeight = useIsCompact() ? 48 : 120;
  return (
    <Card style={[styles.card, { paddingBottom: waveHeight * 0.9 }]}>
      <Waves color={color} height={waveHeight} />
      {illustration}
      <AppText role="heading" variant="subtitle" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {body}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { maxWidth: 290, marginTop: spacing.sm },
});
