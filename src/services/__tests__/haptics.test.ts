import { notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

test.each([
  ['CONFIRM', 'success'],
  ['WARNING', 'warning'],
  ['ALARM', 'error'],
] as const)('%s plays the "%s" haptic pattern', (kind, expectedType) => {
  haptics.playFeedback(kind);

  expect(notificationAsync).toHaveBeenCalledWith(expectedType);
});

test('ALARM adds a long vibration', () => {
  haptics.playFeedback('ALARM');

  expect(Vibration.vibrate).toHaveBeenCalledWith(800);
});

test.each(['CONFIRM', 'WARNING'] as const)('%s adds no vibration', (kind) => {
  haptics.playFeedback(kind);

  expect(Vibration.vibrate).not.toHaveBeenCalled();
});
