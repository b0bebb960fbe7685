import { Platform, TurboModuleRegistry } from 'react-native';

// Only the native modules are replaced, so the libraries' own JavaScript runs.
const picker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
};
const disk = {
  getConstants: () => ({ CachesDirectoryPath: '/app data/cache' }),
  writeFile: jest.fn(),
  unlink: jest.fn(),
};
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(
    name => ({ RNDocumentPicker: picker, ReactNativeFs: disk })[name] ?? getEnforcing(name)
  );

const { files } = require('./files');

const CANCELLED = Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });
const PICKED = { uri: 'content://drive/7', name: 'Médicos.csv', size: 12, type: 'text/csv' };
const WORKBOOK = {
  name: 'Visits #1.xlsx',
  type: 'application/x',
  bytes: Uint8Array.from({ length: 30001 }, (_, n) => n),
};

const saveDialog = Platform.OS === 'android' ? picker.saveDocument : picker.writeDocuments;

beforeEach(() => {
  jest.clearAllMocks();
  disk.unlink.mockResolvedValue();
  picker.pick.mockResolvedValue([PICKED]);
  picker.writeDocuments.mockResolvedValue([{ uri: 'content://saved', name: null, error: null }]);
});

test('a picked file is uploaded from a copy, which releasing it deletes', async () => {
  const localUri = 'file:///app%20data/cache/1/upload';
  picker.keepLocalCopy.mockResolvedValue([{ status: 'success', sourceUri: PICKED.uri, localUri }]);

  const file = await files.pick();
  expect(file).toMatchObject({
    name: 'Médicos.csv',
    size: 12,
    part: { uri: localUri, type: expect.any(String) },
  });
  await file.release();
  expect(disk.unlink).toHaveBeenCalledWith('/app data/cache/1/upload');
});

test('cancelling picks nothing, and a copy that failed is an error', async () => {
  picker.pick.mockRejectedValueOnce(CANCELLED);
  expect(await files.pick()).toBeNull();

  picker.keepLocalCopy.mockResolvedValue([
    { status: 'error', sourceUri: PICKED.uri, copyError: 'Offline' },
  ]);
  await expect(files.pick()).rejects.toThrow('could not be copied');
});

test('saving hands the exact bytes to the system, and leaves no copy', async () => {
  expect(await files.save(WORKBOOK)).toBe(true);

  const [path, base64] = disk.writeFile.mock.calls[0];
  expect(base64).toBe(Buffer.from(WORKBOOK.bytes).toString('base64'));
  expect(saveDialog.mock.calls[0][0]).toMatchObject({
    sourceUris: ['file:///app%20data/cache/Visits%20%231.xlsx'],
    fileName: WORKBOOK.name,
  });
  expect(disk.unlink).toHaveBeenCalledWith(path);
});

test('a cancelled save is not reported as saved, and a failed one is an error', async () => {
  saveDialog.mockRejectedValueOnce(CANCELLED);
  expect(await files.save(WORKBOOK)).toBe(false);

  picker.writeDocuments.mockResolvedValue([
    { uri: 'content://saved', name: null, error: 'No space' },
  ]);
  await expect(files.save(WORKBOOK)).rejects.toThrow('could not be written');
  expect(disk.unlink).toHaveBeenCalledTimes(2);
});
