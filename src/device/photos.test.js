import { NativeModules } from 'react-native';

const launch = jest.fn();
NativeModules.ImagePicker = { launchCamera: launch, launchImageLibrary: launch };

const disk = new Map();
NativeModules.ReactNativeFs = {
  getConstants: () => ({ DocumentDirectoryPath: '/files' }),
  mkdir: async () => {},
  copyFile: async (from, to) => disk.set(to, disk.get(from)),
  exists: async path => disk.has(path),
  readFile: async path => disk.get(path).toString('base64'),
  unlink: async path => disk.delete(path) || Promise.reject(new Error('File does not exist')),
};

const { photoFiles } = require('./photoFiles');
const { pickPhotos } = require('./photoPicker');

const ASSET = {
  uri: 'file:///cache/a.jpg',
  fileSize: 240000,
  width: 1600,
  height: 1200,
  type: 'image/jpeg',
};
const PHOTO = { uri: ASSET.uri, bytes: 240000 };

test.each([
  ['library', { assets: [ASSET] }, [PHOTO], undefined],
  ['library', { assets: [ASSET, { ...ASSET, width: -1, height: -1 }] }, [PHOTO], 'notImage'],
  ['library', { errorCode: 'others', errorMessage: 'Unsupported file type' }, [], 'notImage'],
  ['camera', { didCancel: true }, [], undefined],
  ['camera', { errorCode: 'permission' }, [], 'denied'],
  ['camera', { errorCode: 'camera_unavailable' }, [], 'noCamera'],
])('the %s answering %j', async (source, response, photos, problem) => {
  launch.mockImplementation((_, answer) => answer(response));
  expect(await pickPhotos(source, 2)).toEqual({ photos, problem });
  expect(launch.mock.lastCall[0]).toMatchObject({
    maxWidth: 1600,
    maxHeight: 1600,
    selectionLimit: 2,
  });
});

test("a kept photo outlasts the picker's cache byte for byte, and can be removed twice", async () => {
  const bytes = Buffer.from([0xff, 0xd8, 0x00, 0x80]);
  disk.set('/cache/a.jpg', bytes);

  await photoFiles.keep('p1', ASSET.uri);
  disk.delete('/cache/a.jpg');

  expect(Buffer.from(await photoFiles.read('p1'))).toEqual(bytes);
  expect(await photoFiles.uriOf('p1')).toBe('file:///files/photos/p1.jpg');
  await photoFiles.remove('p1');
  await photoFiles.remove('p1');
  expect(await photoFiles.read('p1')).toBeNull();
});
