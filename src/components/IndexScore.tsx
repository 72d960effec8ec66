import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LsiBand } from '../chemistry/saturationIndex';
import { BAND_LABELS, formatLsi } from '../formatting/readings';
import { bandColorNames, colors } from '../theme/colors';
import { radii, useFigureVariant } from '../theme/layout';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Row } from './Row';

interface Props {
  lsi: number | null;
  band: LsiBand;
  caption: string;
}

export function IndexScore({ lsi, band, caption }: Props): ReactElement {
  const scoreVariant = useFigureVariant();
  return (
    <View>
      <AppText variant="caption">{caption}</AppText>
      <Row isSpread gap="xs">
        <AppText variant={lsi === null ? 'title' : scoreVariant} color={bandColorNames[band]}>
          {formatLsi(lsi)}
        </AppText>
        <View style={styles.badgeBackground}>
          <Badge label={BAND_LABELS[band]} color={bandColorNames[band]} />
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Opaque, so that the badge keeps its contrast on top of `Waves`.
  badgeBackground: { borderRadius: radii.pill, backgroundColor: colors.surface },
});
