import { AppRegistry } from 'react-native';
import { App } from '../src/App';
import type { Services } from '../src/services/types';
import { openRepository } from '../src/storage/openRepository';
import { createBrowserServices } from './browserServices';
import { createSampleData } from './sampleData';

/** Replaces the stored data with the sample that `?sample=` names, once: a reload keeps changes. */
async function loadRequestedSample({ storage, clock }: Services): Promise<void> {
  const url = new URL(location.href);
  const sampleName = url.searchParams.get('sample');
  if (sampleName === null) return;

  const data = createSampleData(sampleName, clock.getNowMs());
  const { repository } = await openRepository(storage);
  await repository.eraseData();
  await repository.saveData(data);

  url.searchParams.delete('sample');
  history.replaceState(null, '', url);
}

async function startPreview(): Promise<void> {
  const services = createBrowserServices(new URLSearchParams(location.search));
  await loadRequestedSample(services);

  AppRegistry.registerComponent('Dropwise', () => () => <App services={services} />);
  AppRegistry.runApplication('Dropwise', {
    initialProps: {},
    // react-native-web takes an element where React Native's types declare a numeric tag.
    rootTag: document.getElementById('root') as never,
  });
}

void startPreview();
