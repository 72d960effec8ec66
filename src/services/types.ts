export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getNowMs(): number;
  /** Calls `listener` at least once a second in the foreground. Returns the unsubscribe function. */
  subscribeToTicks(listener: () => void): () => void;
}

/** `inexact` means that notifications are allowed but Android denies exact alarms. */
export type DeliveryStatus = 'exact' | 'inexact' | 'denied';

/** Android lets the owner turn off each of these alone. */
export type NotificationChannel = 'timer' | 'reminders';

export interface ScheduledNotification {
  timestampMs: number;
  title: string;
  body: string;
}

interface ScheduledReminder extends ScheduledNotification {
  id: string;
  isWeekly: boolean;
}

export interface NotificationScheduler {
  /** Shows the system permission prompt if the system still allows one. */
  requestPermission(): Promise<void>;
  /** Reads the current permissions without a prompt. */
  getDeliveryStatus(channel: NotificationChannel): Promise<DeliveryStatus>;
  /** Replaces the single timer notification and returns its id. Rejects on a past timestamp. */
  scheduleTimerNotification(notification: ScheduledNotification): Promise<string>;
  /** Removes the timer notification, whether pending or already displayed. */
  cancelTimerNotification(): Promise<void>;
  /** Replaces the reminder that has the same `id`. */
  scheduleReminder(reminder: ScheduledReminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  openAlarmSettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
}

export interface Haptics {
  playTick(): void;
  playSuccess(): void;
  playWarning(): void;
}

export interface KeepAwake {
  setKeepAwake(isEnabled: boolean): void;
}

export interface SplashScreen {
  hideSplashScreen(): void;
}

export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. Invalid bytes reject or become U+FFFD, depending on the platform. */
  readText(): Promise<string>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileAccess {
  /** Opens the system file picker. Resolves to null when it is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system save dialog. */
  saveFile(file: OutputFile): Promise<'saved' | 'cancelled'>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  notifications: NotificationScheduler;
  haptics: Haptics;
  keepAwake: KeepAwake;
  splashScreen: SplashScreen;
  fileAccess: FileAccess;
  shareSheet: ShareSheet;
}
