import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { TestTube, TUBE_ASPECT_RATIO } from '../../components/TestTube';
import { useContentWidth } from '../../theme/layout';
import { maxFontScales } from '../../theme/typography';
import type { SampleAppearance } from './stepGuides';

/** The width that the labels, the arrow and the card's padding need. */
const NON_TUBE_WIDTH = 200;

interface Props {
  before: SampleAppearance;
  after: SampleAppearance;
  /** Drawn behind the first tube. */
  fallingDrop: ReactNode;
}

/** The sample before and at the end point. The tubes grow with the free height. */
export function EndPoint({ before, after, fallingDrop }: Props): ReactElement {
  const maxHeight = (useContentWidth() - NON_TUBE_WIDTH) / (2 * TUBE_ASPECT_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label={`End point: from ${before.label} to ${after.label}`}
      style={[styles.frame, { maxHeight }]}
    >
      <Row gap="sm" style={StyleSheet.absoluteFill}>
        <AppText
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.tile}
          style={styles.labelBefore}
        >
          {before.label}
        </AppText>
        <View style={styles.firstTube}>
          {fallingDrop}
          <TestTube color={before.color} hasDot={before.hasDot} height="100%" />
        </View>
        <Icon name="forward" color="textSecondary" />
        <TestTube color={after.color} height="100%" />
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={maxFontScales.tile}
          style={styles.labelAfter}
        >
          {after.label}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 52 },
  firstTube: { height: '100%', aspectRatio: TUBE_ASPECT_RATIO },
  labelBefore: { flex: 1, textAlign: 'right' },
  labelAfter: { flex: 1 },
});
