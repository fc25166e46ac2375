import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { phoneFiles } from '../../src/adapters/phone/files.ts';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
// Encoding returns the source file unchanged.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate: (uri) => ({
      renderAsync: async () => ({ saveAsync: async () => ({ uri }), release() {} }),
      release() {},
    }),
  },
}));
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

test("only the camera's recent, non-empty files are recovered", async () => {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  directory.create({ intermediates: true });
  const photo = new File(directory, 'taken.jpg');
  await photo.write(new Uint8Array(1));
  new File(directory, 'cancelled.jpg').create();

  expect(await phoneFiles.findPhotosTakenSince(photo.lastModified)).toMatchObject([
    { fileName: 'Photo.jpg', content: { uri: photo.uri } },
  ]);
  expect(await phoneFiles.findPhotosTakenSince(photo.lastModified + 1)).toEqual([]);
});
