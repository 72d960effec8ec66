import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

type RecordParams = { recordId: string };

export type RootStackParamList = {
  FirstSetup: undefined;
  Home: undefined;
  Setup: undefined;
  About: undefined;
  TestWizard: undefined;
  Results: RecordParams;
  DosePlan: RecordParams;
  JetsTimer: undefined;
  Vault: { screen: keyof VaultTabParamList } | undefined;
  SessionDetail: RecordParams;
  Note: RecordParams;
  Care: undefined;
  /** With a `recordId`, the screen edits that soak. */
  Soak: RecordParams | undefined;
  Addition: undefined;
  WaterChange: undefined;
  NewWater: RecordParams;
  Reminders: undefined;
  YourData: undefined;
  Backup: undefined;
  Restore: undefined;
  Export: undefined;
  Import: undefined;
  Erase: undefined;
};

export type VaultTabParamList = {
  History: undefined;
  Trends: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
