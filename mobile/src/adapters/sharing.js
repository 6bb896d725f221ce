import { shareAsync } from 'expo-sharing';
import { createNamedCopy } from './fileSystem';

export const sharing = {
  /** Opens the system's share sheet, from which the user saves, prints or sends the local file at `uri`. */
  async shareFile({ uri, file_name, mime }) {
    // The receiving app shows the name that the file has on disk, and may read it after the sheet closes.
    await shareAsync(await createNamedCopy(uri, file_name), { mimeType: mime });
  },
};
