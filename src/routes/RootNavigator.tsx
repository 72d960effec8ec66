import { DarkTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AboutScreen } from '../screens/About/AboutScreen';
import { AdditionScreen } from '../screens/Addition/AdditionScreen';
import { CareScreen } from '../screens/Care/CareScreen';
import { DosePlanScreen } from '../screens/DosePlan/DosePlanScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { JetsTimerScreen } from '../screens/JetsTimer/JetsTimerScreen';
import { NewWaterScreen } from '../screens/NewWater/NewWaterScreen';
import { NoteScreen } from '../screens/Note/NoteScreen';
import { RemindersScreen } from '../screens/Reminders/RemindersScreen';
import { ResultsScreen } from '../screens/Results/ResultsScreen';
import { SessionDetailScreen } from '../screens/SessionDetail/SessionDetailScreen';
import { SetupScreen } from '../screens/Setup/SetupScreen';
import { SoakScreen } from '../screens/Soak/SoakScreen';
import { TestWizardScreen } from '../screens/TestWizard/TestWizardScreen';
import { BackupScreen } from '../screens/Transfer/BackupScreen';
import { EraseScreen } from '../screens/Transfer/EraseScreen';
import { ExportScreen } from '../screens/Transfer/ExportScreen';
import { ImportScreen } from '../screens/Transfer/ImportScreen';
import { RestoreScreen } from '../screens/Transfer/RestoreScreen';
import { YourDataScreen } from '../screens/Transfer/YourDataScreen';
import { WaterChangeScreen } from '../screens/WaterChange/WaterChangeScreen';
import { useAppSelector } from '../store/hooks';
import { selectHasCompletedSetup } from '../store/settingsSlice';
import { useActiveTimer, type ActiveTimer } from '../store/timer/useActiveTimer';
import { colors } from '../theme/colors';
import type { RootStackParamList } from './types';
import { VaultNavigator } from './VaultNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The iOS back gesture is limited to the edge, to avoid accidental and History row swipes. */
const SCREEN_OPTIONS = { headerShown: false, title: 'Dropwise', fullScreenGestureEnabled: false };

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    border: colors.border,
  },
};

function createTimerState({ record }: ActiveTimer): InitialState {
  return {
    routes: [
      { name: 'Home' },
      { name: 'DosePlan', params: { recordId: record.id } },
      { name: 'JetsTimer' },
    ],
  };
}

export function RootNavigator({
  shouldRestoreTimer,
}: {
  shouldRestoreTimer: boolean;
}): ReactElement {
  const hasCompletedSetup = useAppSelector(selectHasCompletedSetup);
  const timer = useActiveTimer();

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      initialState={shouldRestoreTimer && timer ? createTimerState(timer) : undefined}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {hasCompletedSetup ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Setup" component={SetupScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen
              name="TestWizard"
              component={TestWizardScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="DosePlan" component={DosePlanScreen} />
            <Stack.Screen name="JetsTimer" component={JetsTimerScreen} />
            <Stack.Screen name="Vault" component={VaultNavigator} />
            <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
            <Stack.Screen name="Note" component={NoteScreen} />
            <Stack.Screen name="Care" component={CareScreen} />
            <Stack.Screen name="Soak" component={SoakScreen} />
            <Stack.Screen name="Addition" component={AdditionScreen} />
            <Stack.Screen name="WaterChange" component={WaterChangeScreen} />
            <Stack.Screen name="NewWater" component={NewWaterScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="YourData" component={YourDataScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
          </>
        ) : (
          <Stack.Screen name="FirstSetup" component={SetupScreen} />
        )}
        {/* These two change `hasCompletedSetup`, and must stay open to show their outcome. */}
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Erase" component={EraseScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
