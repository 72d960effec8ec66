import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import { contentColumn, spacing } from '../theme/layout';
import { BackgroundGlow } from './BackgroundGlow';

interface Props {
  header?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** For content that sets its own width and scrolls itself, such as a virtualized list. */
  hasOwnLayout?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

/** The frame of every screen: background, safe areas, content width and scrolling. */
export function Screen({ header, footer, hasOwnLayout, scrollRef, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + spacing.md;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <BackgroundGlow />
      {header && <View style={styles.header}>{header}</View>}
      {hasOwnLayout ? (
        children
      ) : (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !header && styles.headerless,
            !footer && { paddingBottom },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: contentColumn,
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  headerless: { paddingTop: spacing.xl },
  footer: { ...contentColumn, gap: spacing.md, paddingTop: spacing.md },
});
