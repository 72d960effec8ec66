import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, type ColorName } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface Props {
  title: string;
  body?: string;
  icon?: IconName;
  color?: ColorName;
  /** Actions, shown under the text. */
  children?: ReactNode;
}

export function Notice({
  title,
  body,
  icon = 'info',
  color = 'accent',
  children,
}: Props): ReactElement {
  const tint = {
    backgroundColor: applyOpacity(colors[color], 0.08),
    borderColor: applyOpacity(colors[color], 0.3),
  };
  return (
    <View style={[styles.notice, tint]}>
      <Row accessible>
        <Icon name={icon} color={color} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {body !== undefined && <AppText variant="caption">{body}</AppText>}
        </View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.button, borderWidth: 1 },
  text: { flex: 1 },
});
