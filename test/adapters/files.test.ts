import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '@/src/adapters/files';

// jest-expo replaces expo-file-system's native module with an in-memory file system.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'UE5H' }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

function mockPickedFile() {
  const file = new File(Paths.document, 'picked.json');
  file.create({ overwrite: true });
  file.write('{"a":1}');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });
  return file;
}

afterEach(() => jest.restoreAllMocks());

it('shares JSON as a named local file', async () => {
  await files.shareJsonFile('backup.json', '{"a":1}');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/backup\.json$/), {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
  expect(await getSharedFile().text()).toBe('{"a":1}');
});

it('shares a captured view as a decoded image file', async () => {
  await files.shareViewAsImage('card.png', { current: null });

  expect(await getSharedFile().text()).toBe('PNG');
});

it('deletes a shared file with the temporary files', async () => {
  await files.shareJsonFile('backup.json', '{}');

  await files.deleteTemporaryFiles();

  expect(getSharedFile().exists).toBe(false);
});

it('reads a picked file', async () => {
  mockPickedFile();

  const { byteCount, readText } = await files.pickFile();

  expect([byteCount, await readText()]).toEqual([7, '{"a":1}']);
});

it.each([
  { outcome: 'deletes the copy', platform: 'ios', shouldExist: false },
  { outcome: 'keeps the original', platform: 'android', shouldExist: true },
])('$outcome that $platform picks', async ({ platform, shouldExist }) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const file = mockPickedFile();
  await files.pickFile();

  await files.deleteTemporaryFiles();

  expect(file.exists).toBe(shouldExist);
});
