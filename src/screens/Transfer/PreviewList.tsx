import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import type { Message } from '../../formatting/text';
import { contentColumn, spacing } from '../../theme/layout';

interface Props<Rejection> {
  rejections: Rejection[];
  formatRejection: (rejection: Rejection) => Message;
  /** The summary, shown above the rejections. */
  children: ReactNode;
}

/** The scrolling body of a preview. A file can have thousands of rejections, so it is virtualized. */
export function PreviewList<Rejection>({
  rejections,
  formatRejection,
  children,
}: Props<Rejection>): ReactElement {
  return (
    <FlatList
      data={rejections}
      renderItem={({ item }) => <Notice icon="warning" color="high" {...formatRejection(item)} />}
      ListHeaderComponent={
        <View style={styles.summary}>
          {children}
          {rejections.length > 0 && (
            <AppText role="heading" variant="heading" style={styles.heading}>
              Left out
            </AppText>
          )}
        </View>
      }
      ListHeaderComponentStyle={styles.summary}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, gap: spacing.sm, paddingTop: spacing.xs },
  summary: { flexGrow: 1, gap: spacing.md },
  heading: { paddingHorizontal: spacing.xs },
});
