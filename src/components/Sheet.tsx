import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import { contentColumn, radii, spacing } from '../theme/layout';
import { AppText } from './AppText';
import { useDoubleTapDetector } from './DoubleTapGuard';

const SLIDE_DISTANCE_PT = 80;
const SLIDE_DURATION_MS = 180;

interface Props {
  title: string;
  body?: string;
  /** Called by the backdrop, Android's back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  /** The buttons, which stay in view. In a confirmation, the last one is non-destructive. */
  actions: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. iOS presents only one at a time. */
export function Sheet({ title, body, onDismiss, actions, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const detectDoubleTap = useDoubleTapDetector();
  const offset = useSharedValue(SLIDE_DISTANCE_PT);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.backdrop, { paddingTop: frame.y + insets.top + spacing.xl }]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={(event) => {
            if (!detectDoubleTap(event)) onDismiss();
          }}
        />
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }, slideStyle]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            {body !== undefined && <AppText color="textSecondary">{body}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingTop: spacing.xs },
  actions: { gap: spacing.md, paddingTop: spacing.xl },
});
