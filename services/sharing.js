/**
 * Offers an export in the system's share sheet. The file stays in the cache afterwards, because the
 * receiving app may read it after the sheet has closed.
 */
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const sharing = {
  async shareCsv(fileName, text) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },

  async removeSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}
