import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { phoneNotifications } from '../../src/adapters/phone/notifications.ts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);

function setSystemPermission(response, allowsExactAlarms = true) {
  library.getPermissionsAsync.mockResolvedValue(response);
  library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: allowsExactAlarms });
}

test.each([
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }, true],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }, true],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }, true],
  ['inexact', { status: 'granted', granted: true, canAskAgain: true }, false],
  ['granted', { status: 'granted', granted: true, canAskAgain: true }, true],
])(
  'the permission is %s for %j with exact alarms %s',
  async (expected, response, allowsExactAlarms) => {
    setSystemPermission(response, allowsExactAlarms);
    expect(await phoneNotifications.getPermission()).toBe(expected);
  },
);

test('on Android the channel is created before the permission prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setSystemPermission({ status: 'denied', granted: false, canAskAgain: true });
  await phoneNotifications.requestPermission();

  const [channelCallOrder] = library.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptCallOrder] = library.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallOrder).toBeLessThan(promptCallOrder);
});
