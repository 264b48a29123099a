import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useReminder } from '@/hooks/useReminder';
import { useServices } from '@/store/ServicesContext';
import { useSettings } from '@/store/StoresContext';
import { useTheme } from '@/store/ThemeContext';

import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/Switch';
import { Text } from '../ui/Text';

export function ReminderSection(): ReactNode {
  const { TimePicker, reminderScheduler } = useServices();
  const { colorScheme } = useTheme();
  const { reminderOn, reminderTime, reminderPermissionDenied } = useSettings().settings;
  const { setReminderOn, setReminderTime } = useReminder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Section label="Reminder">
      <ListCard>
        <View>
          <SwitchRow label="Daily reminder" icon={Bell} value={reminderOn} onChange={setReminderOn} />
          {reminderPermissionDenied && (
            <View style={{ paddingBottom: 12 }}>
              <Notice
                message="Notifications are off for Raidbook. Allow them in your phone’s settings."
                action={{
                  label: 'Open settings',
                  onPress: () => void reminderScheduler.openSystemSettings(),
                }}
              />
            </View>
          )}
        </View>
        <View>
          <ListRow
            label="Time"
            aria-label={`Reminder time, ${reminderTime}`}
            aria-expanded={isPickerOpen}
            icon={Clock}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          >
            <Text variant="number">{reminderTime}</Text>
          </ListRow>
          {isPickerOpen && (
            <TimePicker
              time={reminderTime}
              colorScheme={colorScheme}
              onChange={setReminderTime}
              onClose={() => setIsPickerOpen(false)}
            />
          )}
        </View>
      </ListCard>
    </Section>
  );
}
