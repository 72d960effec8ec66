import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSettings } from '../../../test/builders';
import {
  chooseOption,
  expectNoText,
  expectTexts,
  pressButtons,
  pressHardwareBack,
  renderApp,
  stepValue,
} from '../../../test/renderApp';
import { reloadData } from '../../../test/storageHelpers';

async function openSetup(settings = {}) {
  const { storage } = await renderApp({ settings: buildSettings(settings) });
  await pressButtons('Setup');
  return storage;
}

async function saveAndReload(storage) {
  await pressButtons('Save');
  return (await reloadData(storage)).settings;
}

describe('on first launch', () => {
  it('saves the default choices and opens Home', async () => {
    const { storage } = await renderApp();
    expectNoText('More options');
    await stepValue('volume', 5);

    expect(await saveAndReload(storage)).toMatchObject({
      volume: 50,
      volumeUnit: 'gal',
      tempUnit: 'F',
      doseFormat: 'liquid',
      surface: 'basic',
      sanitizer: 'chlorine',
      chlorineStrength: 12.5,
      acidStrength: 31.45,
    });
    expectTexts('No tests yet – start your first test');
  });

  it('gives the volume error in liters, and saves nothing', async () => {
    const { storage } = await renderApp();
    await chooseOption('Liters');

    expect(await saveAndReload(storage)).toBeNull();
    expectTexts('Enter 190–7,570 L');
  });

  it('clears the error once the volume is valid', async () => {
    await renderApp();
    await pressButtons('Save');

    await stepValue('volume', 5);

    expectNoText('Enter 50–2,000 gal');
  });
});

describe('holding a volume key', () => {
  async function holdIncreaseKey(durationMs) {
    const key = screen.getByLabelText('Increase volume');
    jest.useFakeTimers();
    await fireEvent(key, 'longPress');
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      await act(() => jest.advanceTimersByTime(100));
    }
    await fireEvent(key, 'pressOut');
    await act(() => jest.advanceTimersByTime(2000));
  }

  afterEach(() => jest.useRealTimers());

  it('repeats by 100 until it is released', async () => {
    await openSetup({ volume: 400 });

    await holdIncreaseKey(800);

    expectTexts('700');
  });

  it('stops at 2,000 gal', async () => {
    await openSetup({ volume: 1850 });

    await holdIncreaseKey(2000);

    expectTexts('2,000');
  });
});

describe('switching units', () => {
  it('converts the volume, and switching back restores it', async () => {
    const storage = await openSetup({ volume: 410 });

    await chooseOption('Liters');
    expectTexts('1,552');

    await chooseOption('Gallons');
    expect((await saveAndReload(storage)).volume).toBe(410);
  });

  it.each([
    [50, '190'],
    [2000, '7,570'],
  ])('keeps %d gal valid as %s L', async (volume, expectedText) => {
    const storage = await openSetup({ volume });

    await chooseOption('Liters');

    expectTexts(expectedText);
    expect((await saveAndReload(storage)).volumeUnit).toBe('L');
  });

  it('stores liters as gallons', async () => {
    const storage = await openSetup({ volume: 400, volumeUnit: 'L' });

    await stepValue('volume', 1);

    expect((await saveAndReload(storage)).volume).toBeCloseTo(402.64);
  });

  it('limits liters to the maximum in gallons', async () => {
    const storage = await openSetup({ volume: 1999, volumeUnit: 'L' });

    await stepValue('volume', 1);

    expect((await saveAndReload(storage)).volume).toBe(2000);
  });
});

it('estimates the volume from the size of the tub', async () => {
  const storage = await openSetup();

  await pressButtons('Not sure?');
  expectTexts(/owner's manual/);
  await chooseOption('Round');
  await pressButtons('Use 300 gal');

  expect((await saveAndReload(storage)).volume).toBe(300);
});

describe('leaving', () => {
  it('asks nothing when a change was reverted', async () => {
    await openSetup();
    await stepValue('volume', 1);
    await stepValue('volume', -1);

    await pressButtons('Back');

    expectTexts('Start Test');
  });

  it("keeps unsaved changes when Android's back button opens and closes the question", async () => {
    await openSetup();
    await stepValue('volume', 1);

    await pressHardwareBack();
    expectTexts('Discard your changes?');

    await pressHardwareBack();
    expectNoText('Discard your changes?');
    expectTexts('410');
  });

  it('discards unsaved changes on request', async () => {
    const storage = await openSetup();
    await stepValue('volume', 1);

    await pressButtons('Back', 'Discard changes');

    expectTexts('Start Test');
    expect((await reloadData(storage)).settings.volume).toBe(400);
  });

  it('by Save returns to Home with every change stored', async () => {
    const storage = await openSetup();
    for (const option of ['10%', '14.5%', 'Granular', '°C', 'Basic']) await chooseOption(option);

    expect(await saveAndReload(storage)).toMatchObject({
      chlorineStrength: 10,
      acidStrength: 14.5,
      doseFormat: 'granular',
      tempUnit: 'C',
      surface: 'basic',
    });
    expectTexts('Start Test');
  });
});

it('says to change the water when the sanitizer changes', async () => {
  await openSetup();

  await chooseOption('Bromine');

  expectTexts('Change the water first');
});

describe('More options', () => {
  it('saves dichlor, combined chlorine, bleach and 94% calcium', async () => {
    const storage = await openSetup();
    await pressButtons(/^More options/);

    for (const name of [/^Dichlor/, /^Test combined chlorine/, /^Household bleach/]) {
      await chooseOption(name, 'checkbox');
    }
    await chooseOption('6%');
    await chooseOption('94%');

    expect(await saveAndReload(storage)).toMatchObject({
      dichlorPhase: 'dichlor',
      isCombinedChlorineTested: true,
      chlorineStrength: 6,
      calciumStrength: 94,
    });
  });

  it('offers the K-2106 kit in place of the chlorine options in bromine mode', async () => {
    const storage = await openSetup({ sanitizer: 'bromine' });
    await pressButtons(/^More options/);
    expectNoText(/Dichlor/);

    await chooseOption('K-2106');

    expect((await saveAndReload(storage)).bromineKit).toBe('k2106');
  });
});
