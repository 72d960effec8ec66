import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { spacing, useIsCompact } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Waves } from './Waves';

/** A longer title gets a narrower column, which gives its two lines similar lengths. */
const MAX_SINGLE_LINE_TITLE_LENGTH = 25;

interface Props {
  illustration: ReactNode;
  title: string;
  body: string;
  color?: ColorName;
}

/** Fills the free height of a screen with one message, as for an empty or finished state. */
export function HeroCard({ illustration, title, body, color }: Props): ReactElement {
  const isCompact = useIsCompact();
  const waveHeight = isCompact ? 48 : 120;
  return (
    <Card style={[styles.card, { paddingBottom: waveHeight * 0.9 }]}>
      <Waves color={color} height={waveHeight} />
      {illustration}
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'subtitle'}
        isCentered
        style={[
          styles.title,
          title.length > MAX_SINGLE_LINE_TITLE_LENGTH && { maxWidth: isCompact ? 210 : 250 },
        ]}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.body}>
        {body}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm },
  body: { maxWidth: 286 },
});
