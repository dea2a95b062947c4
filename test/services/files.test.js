import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import {phoneFiles as files} from '../../src/services/files/phoneFiles';
import {shareFile} from '../../src/services/files/shareFile';

jest.mock('react-native-file-access', () =>
  require('react-native-file-access/jest/mock'),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('../../src/services/files/shareFile');

const FOLDER = '/mock/CacheDir/transfers';
const CSV = {name: 'a.csv', mimeType: 'text/csv', text: '\uFEFF住所,𠮷田\r\n'};
const {filesystem} = FileSystem;

function userPicks(text, size) {
  pick.mockResolvedValue([{uri: 'content://downloads/7', size}]);
  keepLocalCopy.mockImplementation(async () => {
    filesystem.set('/mock/Cache Dir/random/picked', text);
    return [
      {status: 'success', localUri: 'file:///mock/Cache%20Dir/random/picked'},
    ];
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  filesystem.clear();
  // The library's mock has no folders. Android refuses to make one twice.
  FileSystem.mkdir = async path => {
    if (filesystem.has(path)) {
      throw new Error('EEXIST');
    }
    filesystem.set(path, '');
  };
});

test('shares UTF-8 from the cache, with its BOM', async () => {
  await files.share(CSV);
  const [path, data, encoding] = FileSystem.writeFile.mock.lastCall;
  const bytes = Buffer.from(data, encoding);
  expect([path, encoding]).toEqual([`${FOLDER}/a.csv`, 'base64']);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.toString()).toBe(CSV.text);
  expect(shareFile).toHaveBeenCalledWith(`file://${path}`, 'text/csv');
});

test('shares again after a cancel, and keeps the file for the target to read', async () => {
  shareFile.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  expect(await files.share(CSV)).toBe(false);
  expect(await files.share(CSV)).toBe(true);
  expect(filesystem.has(`${FOLDER}/a.csv`)).toBe(true);
});

test('tells the size of a picked file without copying it', async () => {
  userPicks('a film', 4e9);
  expect((await files.pick()).bytes).toBe(4e9);
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test.each([7, null])(
  'reads a file of stated size %s from one copy in its folder',
  async size => {
    userPicks('{"a":1}', size);
    const file = await files.pick();
    expect(file.bytes).toBe(7);
    expect(await file.readText()).toBe('{"a":1}');
    expect(keepLocalCopy).toHaveBeenCalledTimes(1);
    expect([...filesystem.keys()].sort()).toEqual([FOLDER, `${FOLDER}/picked`]);
  },
);

test('a cancelled pick is null, and a failed one rejects', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await files.pick()).toBeNull();
  pick.mockRejectedValue({code: 'NULL_PRESENTER'});
  await expect(files.pick()).rejects.toEqual({code: 'NULL_PRESENTER'});
});

test('a failed copy rejects the read', async () => {
  userPicks('{}', 2);
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'Offline'}]);
  await expect((await files.pick()).readText()).rejects.toThrow('Offline');
});

test('clears its folder, if there is one', async () => {
  await files.clear();
  expect(FileSystem.unlink).not.toHaveBeenCalled();
  await files.share(CSV);
  await files.clear();
  expect(FileSystem.unlink.mock.calls).toEqual([[FOLDER]]);
});
