import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { phoneFiles } from '../src/adapters/phone/files.ts';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each([
  ['android', 'image/jpeg'],
  ['ios', undefined],
])('on %s a shared file keeps its name and declares the type %s', async (platform, mimeType) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await phoneFiles.shareFile({
    fileName: 'receipt.jpg',
    mimeType: 'image/jpeg',
    content: new ArrayBuffer(1),
  });

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/receipt\.jpg$/), {
    mimeType,
    dialogTitle: 'receipt.jpg',
  });
});
