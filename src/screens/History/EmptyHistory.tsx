import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MessageCard } from '../../components/MessageCard';
import { spacing } from '../../theme/layout';
import { StartTestButton } from '../shared/StartTestButton';

export function EmptyHistory(): ReactElement {
  return (
    <View style={styles.container}>
      <MessageCard
        icon="history"
        title="Nothing here yet"
        body="Every test you finish is saved here, on this phone."
      />
      <StartTestButton />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md },
});
