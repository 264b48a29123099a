import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

import type { ThemePreference } from '@/logic/settings';

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** A 320 x 50 banner. */
export interface AdCreative {
  imageUri: string;
  altText: string;
  targetUrl: string;
}

export interface AdProvider {
  load(): Promise<AdCreative | null>;
}

export interface ReminderScheduler {
  /** Reads the notification permission without prompting. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces the scheduled reminder. `time` is local time as "HH:mm". */
  scheduleDailyReminder(time: string): Promise<void>;
  cancelReminder(): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export type TextFileExtension = 'txt' | 'csv' | 'json';

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface PixelSize {
  width: number;
  height: number;
}

/** Each `baseName` is a sanitized file name without its extension. */
export interface FileService {
  shareTextFile(baseName: string, extension: TextFileExtension, content: string): Promise<void>;
  /** Prints `html` to an A4 PDF. */
  sharePdfFile(baseName: string, html: string): Promise<void>;
  /** Captures the view as a PNG of exactly `size` pixels. */
  shareViewImage(baseName: string, viewRef: RefObject<View | null>, size: PixelSize): Promise<void>;
  /** Resolves to null when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
}

/** CONFIRM follows a logged event, WARNING precedes a deadline, and ALARM marks an expired countdown. */
export type FeedbackKind = 'CONFIRM' | 'WARNING' | 'ALARM';

export interface HapticsService {
  playFeedback(kind: FeedbackKind): void;
}

export interface AppearanceService {
  /** Makes system dialogs and pickers follow the app's theme. */
  applyTheme(theme: ThemePreference): void;
}

/** The picker is open while it is mounted. Times are "HH:mm". */
export interface TimePickerProps {
  time: string;
  colorScheme: 'light' | 'dark';
  onChange: (time: string) => void;
  /** Called when a dialog picker closes itself. An inline picker never calls it. */
  onClose: () => void;
}

/** Every dependency on the device. An entry point passes one implementation to `registerApp`. */
export interface Services {
  keyValueStore: KeyValueStore;
  adProvider: AdProvider;
  reminderScheduler: ReminderScheduler;
  fileService: FileService;
  haptics: HapticsService;
  appearance: AppearanceService;
  TimePicker: ComponentType<TimePickerProps>;
  createId: () => string;
  getEpochMs: () => number;
}
