import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';

/** Matches the native splash screen, which covers it while the saved data loads. */
export function LaunchScreen(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Opening Dropwise" style={styles.screen}>
      <Logo size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
