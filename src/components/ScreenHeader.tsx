import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, targetSizes } from '../theme/layout';
import { maxFontScales } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** Shows a close icon with this label instead of the back arrow. */
  closeLabel?: string;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, closeLabel, action }: Props): ReactElement {
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={closeLabel ? 'close' : 'back'}
        label={closeLabel ?? 'Back'}
        onPress={onBack}
      />
      <View style={styles.title}>
        <AppText
          role="heading"
          variant="bodyStrong"
          isCentered
          maxFontSizeMultiplier={maxFontScales.tile}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" isCentered maxFontSizeMultiplier={maxFontScales.tile}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.lg },
  title: { flex: 1 },
  action: { minWidth: targetSizes.minimum },
});
