import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CardCaption } from '../../components/CardCaption';
import { NumberedList } from '../../components/NumberedList';
import { Waves } from '../../components/Waves';

const WAVE_HEIGHT = 72;

const STEPS = [
  'Add the dose with the *jets on*.',
  'Start the timer, which *records it*.',
  'Let it mix for *45 minutes*.',
];

export function CycleGuide(): ReactElement {
  return (
    <Card style={styles.card}>
      <Waves height={WAVE_HEIGHT} />
      <CardCaption>Half at a time, to avoid overshooting</CardCaption>
      <NumberedList items={STEPS} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingBottom: WAVE_HEIGHT },
});
