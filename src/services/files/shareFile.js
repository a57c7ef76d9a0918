import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

const NOT_IN_A_NAME = /[/\\:*?"<>|[\]^]/g;

/** Offers `bytes` as a file in the share sheet. Neither system tells whether the learner saved it. */
export const shareFile = async ({name, mimeType, bytes}) => {
  // Android's receiver may read the file after the sheet has closed, so it stays until the next share.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) {
    folder.delete();
  }
  folder.create();
  const file = new File(folder, name.replace(NOT_IN_A_NAME, '_'));
  file.write(bytes);
  await shareAsync(file.uri, {mimeType});
};
