import { impactAsync, notificationAsync } from 'expo-haptics';
import { deviceHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test('an impact is light', () => {
  deviceHaptics.playImpact();

  expect(impactAsync).toHaveBeenLastCalledWith('light');
});

test.each(['success', 'error'])('a notification of type %s has its own pattern', (type) => {
  deviceHaptics.playNotification(type);

  expect(notificationAsync).toHaveBeenLastCalledWith(type);
});
