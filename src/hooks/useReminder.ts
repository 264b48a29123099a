import { useServices } from '@/store/ServicesContext';
import { useStores } from '@/store/StoresContext';
import { useShowToast } from '@/store/ToastContext';

interface ReminderControls {
  setReminderOn: (reminderOn: boolean) => void;
  setReminderTime: (reminderTime: string) => void;
  /** Applies a permission that changed in system settings, and reschedules a reminder that is on. */
  synchronizeReminder: () => void;
}

/** Each control calls `reminderScheduler` first, so a rejected call leaves the settings unchanged. */
export function useReminder(): ReminderControls {
  const { reminderScheduler } = useServices();
  const { settingsStore } = useStores();
  const showToast = useShowToast();

  async function enableReminder(hasPermission: boolean): Promise<void> {
    if (hasPermission) {
      await reminderScheduler.scheduleDailyReminder(settingsStore.getSnapshot().settings.reminderTime);
    } else await reminderScheduler.cancelReminder();
    settingsStore.updateSettings({ reminderOn: hasPermission, reminderPermissionDenied: !hasPermission });
  }

  async function setReminderOn(reminderOn: boolean): Promise<void> {
    if (reminderOn) return enableReminder(await reminderScheduler.requestPermission());
    await reminderScheduler.cancelReminder();
    settingsStore.updateSettings({ reminderOn });
  }

  async function setReminderTime(reminderTime: string): Promise<void> {
    if (settingsStore.getSnapshot().settings.reminderOn) {
      await reminderScheduler.scheduleDailyReminder(reminderTime);
    }
    settingsStore.updateSettings({ reminderTime });
  }

  async function synchronizeReminder(): Promise<void> {
    const hasPermission = await reminderScheduler.hasPermission();
    const { reminderOn, reminderPermissionDenied } = settingsStore.getSnapshot().settings;
    if (reminderOn) await enableReminder(hasPermission);
    else if (reminderPermissionDenied && hasPermission) {
      settingsStore.updateSettings({ reminderPermissionDenied: false });
    }
  }

  function reportFailure(): void {
    showToast('Could not update the daily reminder. Try again in Settings.');
  }

  return {
    setReminderOn: (reminderOn) => void setReminderOn(reminderOn).catch(reportFailure),
    setReminderTime: (reminderTime) => void setReminderTime(reminderTime).catch(reportFailure),
    synchronizeReminder: () => void synchronizeReminder().catch(reportFailure),
  };
}
