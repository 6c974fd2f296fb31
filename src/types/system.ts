import type { ThemePreference } from './records';

export type Unsubscribe = () => void;

export type PermissionName = 'camera' | 'location';

/** `undetermined` means that no refusal is known, so a request may show the system prompt. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionStatuses {
  camera: PermissionStatus;
  location: PermissionStatus | 'approximate';
}

export interface Permissions {
  checkStatuses(): Promise<PermissionStatuses>;
  /** Shows the system prompt. With `approximate` location, it asks for the precise location. */
  requestPermission(name: PermissionName): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Connectivity {
  isConnected(): boolean;
  /** The listener can be called repeatedly with the same value. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateSource {
  /** Stays true under a system prompt or the share sheet on iOS. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Epoch milliseconds of the device clock. */
  getNowMs(): number;
  /** The device time zone's offset at `timeMs`, positive east of UTC. */
  getUtcOffsetMin(timeMs: number): number;
  /** Calls `callback` once after `delayMs`, unless the returned function is called first. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface SystemUi {
  hideLaunchScreen(): Promise<void>;
  /** Applies the theme to system-drawn UI, such as the keyboard and the share sheet. */
  setTheme(theme: ThemePreference): void;
}

export interface Logger {
  /** Writes a handled error to the device log. Nothing leaves the device. */
  logError(message: string, error: unknown): void;
}
