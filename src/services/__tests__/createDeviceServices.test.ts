import { Platform } from 'react-native';

import { AndroidTimePicker } from '../AndroidTimePicker';
import { createDeviceServices } from '../createDeviceServices';
import { IosTimePicker } from '../IosTimePicker';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-uuid' }));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

test('the ad provider resolves to null', async () => {
  expect(await createDeviceServices().adProvider.load()).toBeNull();
});

test('createId returns a UUID from expo-crypto', () => {
  expect(createDeviceServices().createId()).toBe('random-uuid');
});

test('getEpochMs reads the system clock', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1_700_000_000_000);

  expect(createDeviceServices().getEpochMs()).toBe(1_700_000_000_000);
});

test('TimePicker is the picker of the current platform', () => {
  const expectedPicker = Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker;

  expect(createDeviceServices().TimePicker).toBe(expectedPicker);
});
