import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollViewInstance } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Settings } from '../../chemistry/settings';
import { isVolumeValid } from '../../chemistry/volume';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../routes/types';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, updateSettings } from '../../store/settingsSlice';
import { MoreOptions } from './MoreOptions';
import { SettingFields } from './SettingFields';
import { isBleachUsed } from './strengthOptions';
import { VolumeCard } from './VolumeCard';

export function SetupScreen({
  navigation,
  route,
}: ScreenProps<'FirstSetup' | 'Setup'>): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const savedSettings = useAppSelector(selectSettings);
  const [changes, setChanges] = useState<Partial<Settings>>({});
  const [areOptionsOpen, setAreOptionsOpen] = useState(isBleachUsed(savedSettings));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const isFirstLaunch = route.name === 'FirstSetup';
  const settings = { ...savedSettings, ...changes };
  const addChanges = (newChanges: Partial<Settings>): void =>
    setChanges({ ...changes, ...newChanges });

  usePreventRemove(!isFirstLaunch && !shallowEqual(settings, savedSettings), ({ data }) => {
    // Saving leaves with POP_TO_TOP, before this screen has re-rendered with the saved settings.
    if (data.action.type === 'POP_TO_TOP') navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function saveSettings(): void {
    if (!isVolumeValid(settings.volume)) {
      setHasSubmitted(true);
      haptics.playWarning();
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    dispatch(updateSettings(changes));
    if (!isFirstLaunch) navigation.popToTop();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={!isFirstLaunch && <ScreenHeader title="Setup" onBack={navigation.goBack} />}
      footer={<Button label="Save" onPress={saveSettings} />}
    >
      {isFirstLaunch && (
        <View>
          <AppText role="heading" variant="title">
            Set up your spa
          </AppText>
          <AppText color="textSecondary">You can change this at any time.</AppText>
        </View>
      )}
      <VolumeCard settings={settings} isValidated={hasSubmitted} onChange={addChanges} />
      <SettingFields settings={settings} onChange={addChanges} />
      {areOptionsOpen && <MoreOptions settings={settings} onChange={addChanges} />}
      {!isFirstLaunch && !areOptionsOpen && (
        <ListRow
          icon="sliders"
          title="More options"
          subtitle="Dichlor, bleach and other kits"
          onPress={() => setAreOptionsOpen(true)}
        />
      )}
      {isFirstLaunch ? (
        <ListRow
          icon="undo"
          title="Restore a backup"
          subtitle="Coming from another phone?"
          onPress={() => navigation.navigate('Restore')}
        />
      ) : (
        <ListRow
          icon="file"
          title="Your data"
          subtitle="Back up, import, export or erase"
          onPress={() => navigation.navigate('YourData')}
        />
      )}
      {blockedAction && (
        <ConfirmSheet
          title="Discard your changes?"
          body="Your doses will keep using the setup you saved before."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
