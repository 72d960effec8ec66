import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useTestLauncher } from './useTestLauncher';

export function StartTestButton(): ReactElement {
  const { launchTest, launchSheet } = useTestLauncher();
  return (
    <>
      <Button label="Start Test" icon="drop" onPress={() => launchTest({ type: 'test' })} />
      {launchSheet}
    </>
  );
}
