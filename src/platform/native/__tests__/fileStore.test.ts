import * as fileSystem from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { nativeFileStore } from '../fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/App Data',
  appendFile: jest.fn(),
  exists: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readdir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const mockedFileSystem = jest.mocked(fileSystem);
const DIRECTORY = '/App Data/images';

function setFileSize(size: number): void {
  mockedFileSystem.stat.mockResolvedValue({ size } as fileSystem.StatResultT);
}

beforeEach(() => {
  jest.resetAllMocks();
  mockedFileSystem.unlink.mockResolvedValue();
  Platform.OS = 'ios';
});

describe('paths', () => {
  it('percent-encodes the URI of a file', () => {
    expect(nativeFileStore.getUri('a#1.png')).toBe('file:///App%20Data/images/a%231.png');
  });

  it('percent-decodes the URI of a temporary file', async () => {
    await nativeFileStore.deleteTemporaryFile('file:///tmp/My%20Photo%23.jpg');
    expect(mockedFileSystem.unlink).toHaveBeenCalledWith('/tmp/My Photo#.jpg');
  });

  it.each(['', '..', '../records'])('refuses to delete "%s"', async fileName => {
    await expect(nativeFileStore.deleteFile(fileName)).rejects.toThrow('inside the store');
  });
});

describe('content', () => {
  it('excludes its directory from backups', async () => {
    await nativeFileStore.listFileNames();
    expect(mockedFileSystem.mkdir).toHaveBeenCalledWith(DIRECTORY, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it.each(['writeFile', 'appendFile'] as const)('%s passes content as base64', async method => {
    await nativeFileStore[method]('a.png', 'AAEC');
    expect(mockedFileSystem[method]).toHaveBeenCalledWith(`${DIRECTORY}/a.png`, 'AAEC', 'base64');
  });

  it('reads content as base64', async () => {
    await nativeFileStore.readFile('a.png');
    expect(mockedFileSystem.readFile).toHaveBeenCalledWith(`${DIRECTORY}/a.png`, 'base64');
  });

  it('hashes with SHA-256', async () => {
    await nativeFileStore.getHash('a.png');
    expect(mockedFileSystem.hash).toHaveBeenCalledWith(`${DIRECTORY}/a.png`, 'sha256');
  });

  it('rejects when the disk is full', async () => {
    mockedFileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));
    await expect(nativeFileStore.writeFile('a.png', 'AAEC')).rejects.toThrow('ENOSPC');
  });
});

describe('missing files', () => {
  beforeEach(() => {
    mockedFileSystem.stat.mockRejectedValue(new Error('EUNSPECIFIED'));
    mockedFileSystem.unlink.mockRejectedValue(new Error('EUNSPECIFIED'));
  });

  it('reports a null size', async () => {
    mockedFileSystem.exists.mockResolvedValue(false);
    expect(await nativeFileStore.getSize('a.png')).toBeNull();
  });

  it('resolves a deletion', async () => {
    mockedFileSystem.exists.mockResolvedValue(false);
    await expect(nativeFileStore.deleteFile('a.png')).resolves.toBeUndefined();
  });

  it.each(['getSize', 'deleteFile'] as const)('%s rejects if the file exists', async method => {
    mockedFileSystem.exists.mockResolvedValue(true);
    await expect(nativeFileStore[method]('a.png')).rejects.toThrow('EUNSPECIFIED');
  });
});

describe('renameFile', () => {
  it('deletes the target first on iOS', async () => {
    mockedFileSystem.exists.mockResolvedValue(true);
    mockedFileSystem.moveFile.mockImplementation(async () => {
      expect(mockedFileSystem.unlink).toHaveBeenCalledWith(`${DIRECTORY}/b.png`);
    });
    await nativeFileStore.renameFile('a.png', 'b.png');
    expect(mockedFileSystem.moveFile).toHaveBeenCalledWith(
      `${DIRECTORY}/a.png`,
      `${DIRECTORY}/b.png`,
    );
  });

  it('keeps the target when the source is missing', async () => {
    mockedFileSystem.exists.mockResolvedValue(false);
    mockedFileSystem.moveFile.mockRejectedValue(new Error('ENOENT'));
    await expect(nativeFileStore.renameFile('a.png', 'b.png')).rejects.toThrow('ENOENT');
    expect(mockedFileSystem.unlink).not.toHaveBeenCalled();
  });

  it('overwrites in one step on Android', async () => {
    Platform.OS = 'android';
    mockedFileSystem.exists.mockResolvedValue(true);
    await nativeFileStore.renameFile('a.png', 'b.png');
    expect(mockedFileSystem.unlink).not.toHaveBeenCalled();
  });
});

describe('readTemporaryFile', () => {
  it.each([
    [100, 30, 30],
    [10, 30, 10],
  ])('reads a %i-byte file with maxBytes %i as %i bytes', async (size, maxBytes, expected) => {
    setFileSize(size);
    await nativeFileStore.readTemporaryFile('file:///tmp/a.gif', maxBytes);
    expect(mockedFileSystem.read).toHaveBeenCalledWith('/tmp/a.gif', expected, 0, 'base64');
  });

  it('returns no content for an empty file, which Android refuses to read', async () => {
    setFileSize(0);
    mockedFileSystem.read.mockRejectedValue(new Error('EUNSPECIFIED'));
    expect(await nativeFileStore.readTemporaryFile('file:///tmp/a.gif', 30)).toBe('');
  });
});
