import { DEFAULT_SETTINGS, type Settings } from '@/logic/settings';
import type { KeyValueStore } from '@/services/types';
import { SETTINGS_KEY } from '@/storage/keys';
import { Observable } from '@/storage/Observable';
import { SettingsSchema } from '@/storage/schemas/settings';
import { readValue, writeValue } from '@/storage/storedValue';
import type { WriteQueue } from '@/storage/WriteQueue';

import type { LoadStatus } from './loadStatus';

export interface SettingsSnapshot {
  /** Unless READY, changes apply in memory only, so that an unread stored value is not overwritten. */
  status: LoadStatus | 'CORRUPT' | 'NEWER_FORMAT';
  settings: Settings;
}

export class SettingsStore extends Observable<SettingsSnapshot> {
  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly writeQueue: WriteQueue,
  ) {
    super({ status: 'LOADING', settings: DEFAULT_SETTINGS });
  }

  async loadSettings(): Promise<void> {
    try {
      const result = await readValue(this.keyValueStore, SETTINGS_KEY, SettingsSchema);
      if (result.ok) this.updateSnapshot({ status: 'READY', settings: result.value });
      else {
        this.updateSnapshot({
          status: result.error === 'MISSING' ? 'READY' : result.error,
          settings: DEFAULT_SETTINGS,
        });
      }
    } catch {
      this.updateSnapshot({ status: 'ERROR' });
    }
  }

  updateSettings(changes: Partial<Settings>): void {
    const settings = { ...this.snapshot.settings, ...changes };
    this.updateSnapshot({ settings });
    if (this.snapshot.status !== 'READY') return;
    this.writeQueue.enqueueJob(SETTINGS_KEY, () => writeValue(this.keyValueStore, SETTINGS_KEY, settings));
  }

  /** Replaces an unreadable stored value with the settings in memory. Only the user may ask for this. */
  overwriteStoredSettings(): void {
    this.updateSnapshot({ status: 'READY' });
    this.updateSettings({});
  }
}
