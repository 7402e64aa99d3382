import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Files } from '@/src/types/device.types';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary-files');
}

async function deleteTemporaryFiles(): Promise<void> {
  const directory = getTemporaryDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

/** The file outlives the share sheet, because the receiving app can read it later. */
function getTemporaryFile(fileName: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

function writeTemporaryFile(fileName: string, content: string, encoding: 'utf8' | 'base64'): File {
  const file = getTemporaryFile(fileName);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  return file;
}

export const files: Files = {
  deleteTemporaryFiles,

  async shareJsonFile(fileName, content) {
    const { uri } = writeTemporaryFile(fileName, content, 'utf8');
    await shareAsync(uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async shareViewAsImage(fileName, viewRef) {
    const image = await captureRef(viewRef, { format: 'png', result: 'base64' });
    const { uri } = writeTemporaryFile(fileName, image, 'base64');
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async pickFile() {
    // Mail and messaging apps often save JSON under a generic MIME type.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file) {
      return null;
    }
    if (Platform.OS === 'ios') {
      // iOS returns a copy, which `deleteTemporaryFiles` must be able to remove.
      await file.move(getTemporaryFile('picked-file'), { overwrite: true });
    }
    return { byteCount: file.size, readText: () => file.text() };
  },
};
