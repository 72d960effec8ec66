import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';

import type { FileAccess, OutputFile, PickedFile } from '../types';

/**
 * Passes `callback` a path in the cache, then deletes the path's directory. That also deletes any
 * file left there by a process that was killed while the save dialog was open.
 */
async function runWithTemporaryPath<Result>(
  fileName: string,
  callback: (path: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${Dirs.CacheDir}/transfer`;
  // `mkdir` rejects on Android when the directory exists.
  if (!(await FileSystem.exists(directory))) await FileSystem.mkdir(directory);
  try {
    return await callback(`${directory}/${fileName}`);
  } finally {
    await FileSystem.unlink(directory);
  }
}

function formatFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

/** Measures a copy, because `stat` returns 0 when an Android document provider reports no size. */
function measureSizeBytes(uri: string): Promise<number> {
  return runWithTemporaryPath('picked', async (path) => {
    await FileSystem.cp(uri, path);
    return (await FileSystem.stat(path)).size;
  });
}

/** `uri` is passed unchanged: `readFile` opens content:// URIs and decodes file:// URIs itself. */
async function readAndReleaseFile(uri: string): Promise<string> {
  try {
    return await FileSystem.readFile(uri, 'utf8');
  } finally {
    await releaseSecureAccess([uri]);
  }
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // `open` reads the original, while the default mode copies it into the app's container on iOS.
    // There is no type filter, because providers report many different MIME types for CSV and JSON.
    const [{ uri, size }] = await pick({ mode: 'open' });
    let textPromise: Promise<string> | undefined;
    return {
      sizeBytes: size ?? (await measureSizeBytes(uri)),
      readText: () => (textPromise ??= readAndReleaseFile(uri)),
    };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

async function saveFile({ name, mimeType, text }: OutputFile): Promise<'saved' | 'cancelled'> {
  try {
    const [response] = await runWithTemporaryPath(name, async (path) => {
      await FileSystem.writeFile(path, text, 'utf8');
      const sourceUris = [formatFileUri(path)];
      return saveDocuments({ sourceUris, fileName: name, mimeType, copy: true });
    });
    // Android reports some write failures in the response instead of rejecting.
    if (response.error) throw new Error(`Failed to save ${name}: ${response.error}`);
    return 'saved';
  } catch (error) {
    if (isCancellation(error)) return 'cancelled';
    throw error;
  }
}

export function createFileAccess(): FileAccess {
  return { pickFile, saveFile };
}
