import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useFigureVariant, useIsCompact } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';
import { Waves } from './Waves';

interface Props {
  value: string;
  label: string;
  color?: ColorName;
}

/** A large number followed by what it counts. */
export function Figure({ value, label, color }: Props): ReactElement {
  const isCompact = useIsCompact();
  const figureVariant = useFigureVariant();
  return (
    <Row accessible gap="sm" style={styles.figure}>
      <AppText variant={figureVariant} color={color}>
        {value}
      </AppText>
      <AppText variant={isCompact ? 'bodyStrong' : 'heading'}>{label}</AppText>
    </Row>
  );
}

/** Fills the free height under a form with the figure that its values amount to. */
export function FigureCard({ caption, ...figure }: Props & { caption: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <Waves height="45%" />
      <AppText color="textSecondary">{caption}</AppText>
      <Figure color="accent" {...figure} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'baseline', flexWrap: 'wrap' },
  card: { flexGrow: 1, gap: 0 },
});
