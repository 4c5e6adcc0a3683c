/** Runs on the in-memory file system that expo-file-system provides for Jest. */
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharing } from '@/services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

afterEach(() => sharing.removeSharedFiles());

test('shareCsv shares a cache file as CSV', async () => {
  await sharing.shareCsv('postdue.csv', 'title');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/cache\/exports\/postdue\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('shareCsv replaces an earlier export of the same name', async () => {
  await sharing.shareCsv('postdue.csv', '제목\r\n성수 파스타\r\n수분 크림');
  await sharing.shareCsv('postdue.csv', '제목');

  expect(await getSharedFile().text()).toBe('제목');
});

test('removeSharedFiles deletes the exported file', async () => {
  await sharing.shareCsv('postdue.csv', 'title');

  await sharing.removeSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});

test('removeSharedFiles resolves when nothing was exported', async () => {
  await expect(sharing.removeSharedFiles()).resolves.toBeUndefined();
});
