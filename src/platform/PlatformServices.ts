import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { AudioService } from './AudioService';

export interface MapViewProps {
  /** Position of the pin. The camera follows it when it changes. */
  center: { lat: number; lng: number };
  /** Radius of the accuracy circle in meters; null draws no circle. */
  accuracyM: number | null;
  /** Drawn with its bottom center on `center`. */
  pin: ReactNode;
  /** `#RRGGBB` color of the accuracy circle. */
  circleColor: string;
  /** False disables pan and zoom, for a map inside a scrolling screen. */
  isInteractive: boolean;
  /** Each change of this value moves the camera back to `center`. */
  recenterKey?: number;
  /** Height covered by an overlay; the pin is centered in the area above it. */
  bottomInset?: number;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export interface SecureStorage {
  /** Rejects while the keychain is locked, which does not mean "no value". */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NotificationPermission {
  isGranted: boolean;
  /** False when only the system settings can grant the permission. */
  canAskAgain: boolean;
  /** Whether alerts sound through mute (iOS) or Do Not Disturb (Android). */
  canBypassMute: boolean;
}

export interface DevicePushToken {
  platform: 'ios' | 'android';
  value: string;
}

export type NotificationData = Record<string, unknown>;

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Rejects when no token is available; a later one goes to the token listeners. */
  getPushToken(): Promise<DevicePushToken>;
  /** Returns the function that removes the listener. */
  addPushTokenListener(listener: (token: DevicePushToken) => void): () => void;
  /** Reports each push that arrives while the app is in the foreground. */
  addReceiveListener(listener: (data: NotificationData) => void): () => void;
  /** Reports each tap once, including the tap that launched the app. */
  addTapListener(listener: (data: NotificationData) => void): () => void;
  openSettings(): Promise<void>;
  /** Opens the setting that lets alerts pass Do Not Disturb. */
  openDoNotDisturbSettings(): Promise<void>;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogService {
  /** Resolves to true only when the user chose the confirm button. */
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Opens the share sheet. */
  shareText(text: string): Promise<void>;
}

export interface LinkService {
  /** Reports each incoming link, including the one that launched the app. */
  addLinkListener(listener: (url: string) => void): () => void;
}

/** A modal picker: mount it to open it, and unmount it from either callback. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:mm`, with no time zone. */
  value: string;
  /** Earliest selectable `YYYY-MM-DD` in date mode. */
  minimumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** Everything that runs only on a phone. The entry point supplies it. */
export interface PlatformServices {
  /** Null when the build has no map key. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  secureStorage: SecureStorage;
  notifications: NotificationService;
  dialogs: DialogService;
  links: LinkService;
  audio: AudioService;
}
