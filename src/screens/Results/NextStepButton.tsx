import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useRootNavigation } from '../../routes/navigation';
import type { MeasurementRecord } from '../../storage/schemas/records';
import { useSoakDoseBlocker } from '../../store/care/useSoakDoseBlocker';

export function NextStepButton({ record }: { record: MeasurementRecord }): ReactElement {
  const navigation = useRootNavigation();
  const isForSoak = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'Soak'));
  const canResumeSoak = useSoakDoseBlocker() === null && isForSoak;

  // The dose of the quick check and that of the soak would replace the same sanitizer.
  if (canResumeSoak) return <Button label="Log your soak" onPress={navigation.goBack} />;

  const hasPlan = record.type === 'test' || record.doses.length > 0 || record.advice.length > 0;
  return hasPlan ? (
    <Button
      label="See dose plan"
      onPress={() => navigation.navigate('DosePlan', { recordId: record.id })}
    />
  ) : (
    <Button label="Done" onPress={navigation.goBack} />
  );
}
