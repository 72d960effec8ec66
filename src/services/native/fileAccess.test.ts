import { pick, releaseSecureAccess, saveDocuments } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';

import { createFileAccess } from './fileAccess';

jest.mock('react-native', () => ({
  Platform: { OS: 'android', select: ({ android }) => android },
  TurboModuleRegistry: { getEnforcing: jest.fn() },
}));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('@react-native-documents/picker'),
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    cp: jest.fn(),
    exists: jest.fn(),
    mkdir: jest.fn(),
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const CONTENT_URI = 'content://downloads/document/msf%3A42';
const CANCELLATION = Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });
const BACKUP = { name: 'backup.json', mimeType: 'application/json', text: '{"version":1}' };

const { pickFile, saveFile } = createFileAccess();

function mockPickedFile(overrides = {}) {
  jest
    .mocked(pick)
    .mockResolvedValue([{ uri: CONTENT_URI, name: 'log.csv', size: 6, ...overrides }]);
}

function mockSaveResponse(error) {
  jest.mocked(saveDocuments).mockResolvedValue([{ uri: CONTENT_URI, name: 'backup.json', error }]);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(FileSystem.readFile).mockResolvedValue('pH\n7.5');
  mockPickedFile();
  mockSaveResponse(null);
});

describe('pickFile', () => {
  it('opens the original file without copying it', async () => {
    await pickFile();

    expect(pick).toHaveBeenCalledWith({ mode: 'open' });
    expect(FileSystem.cp).not.toHaveBeenCalled();
  });

  it('returns the size without reading the file', async () => {
    mockPickedFile({ size: 60_000_000 });

    expect(await pickFile()).toMatchObject({ sizeBytes: 60_000_000 });
    expect(FileSystem.readFile).not.toHaveBeenCalled();
  });

  it('measures and deletes a copy when the provider reports no size', async () => {
    mockPickedFile({ size: null });
    jest.mocked(FileSystem.stat).mockResolvedValue({ size: 60_000_000 });

    expect(await pickFile()).toMatchObject({ sizeBytes: 60_000_000 });
    expect(FileSystem.cp).toHaveBeenCalledWith(CONTENT_URI, '/cache/transfer/picked');
    expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/transfer');
  });

  it('resolves to null when cancelled', async () => {
    jest.mocked(pick).mockRejectedValue(CANCELLATION);

    expect(await pickFile()).toBeNull();
  });

  it('rejects when the picker cannot open', async () => {
    const error = Object.assign(new Error('Current activity is null'), { code: 'NULL_PRESENTER' });
    jest.mocked(pick).mockRejectedValue(error);

    await expect(pickFile()).rejects.toBe(error);
  });
});

describe('readText', () => {
  it.each([CONTENT_URI, 'file:///Documents/100%25%20log%20%232.csv'])(
    'passes %s to readFile unchanged',
    async (uri) => {
      mockPickedFile({ uri });
      const file = await pickFile();

      expect(await file?.readText()).toBe('pH\n7.5');
      expect(FileSystem.readFile).toHaveBeenCalledWith(uri, 'utf8');
    },
  );

  it('returns the text again after access to the file is released', async () => {
    const file = await pickFile();
    await file?.readText();

    expect(releaseSecureAccess).toHaveBeenCalledWith([CONTENT_URI]);
    expect(await file?.readText()).toBe('pH\n7.5');
    expect(FileSystem.readFile).toHaveBeenCalledTimes(1);
  });

  it('rejects and releases access when the read fails', async () => {
    jest.mocked(FileSystem.readFile).mockRejectedValue(new Error('Failed to read'));
    const file = await pickFile();

    await expect(file?.readText()).rejects.toThrow('Failed to read');
    expect(releaseSecureAccess).toHaveBeenCalledWith([CONTENT_URI]);
  });
});

describe('saveFile', () => {
  it('passes a temporary file to the save dialog as a percent-encoded URI', async () => {
    const result = await saveFile({ name: 'spa #2.csv', mimeType: 'text/csv', text: 'pH' });

    expect(result).toBe('saved');
    expect(FileSystem.writeFile).toHaveBeenCalledWith('/cache/transfer/spa #2.csv', 'pH', 'utf8');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/transfer/spa%20%232.csv'],
      fileName: 'spa #2.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  it('deletes the temporary file only after the dialog closes', async () => {
    let closeDialog;
    jest.mocked(saveDocuments).mockReturnValue(new Promise((resolve) => (closeDialog = resolve)));
    const savePromise = saveFile(BACKUP);
    await new Promise(setImmediate);
    expect(FileSystem.unlink).not.toHaveBeenCalled();

    closeDialog([{ error: null }]);
    await savePromise;

    expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/transfer');
  });

  it('reuses and deletes a directory left by a killed process', async () => {
    jest.mocked(FileSystem.exists).mockResolvedValue(true);
    jest.mocked(FileSystem.mkdir).mockRejectedValue(new Error('EEXIST'));

    expect(await saveFile(BACKUP)).toBe('saved');
    expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/transfer');
  });

  it('deletes the temporary file when cancelled', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);

    expect(await saveFile(BACKUP)).toBe('cancelled');
    expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/transfer');
  });

  it('rejects when the response contains an error', async () => {
    mockSaveResponse('No data was copied');

    await expect(saveFile(BACKUP)).rejects.toThrow(
      'Failed to save backup.json: No data was copied',
    );
  });

  it('opens no dialog and leaves no partial file when the write fails', async () => {
    jest.mocked(FileSystem.writeFile).mockRejectedValue(new Error('ENOSPC'));

    await expect(saveFile(BACKUP)).rejects.toThrow('ENOSPC');
    expect(saveDocuments).not.toHaveBeenCalled();
    expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/transfer');
  });
});
