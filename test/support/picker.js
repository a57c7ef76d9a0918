// The system's file picker, as expo-document-picker's native code drives it.
import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

const store = (file, bytes) => {
  file.create({intermediates: true, overwrite: true});
  file.write(new Uint8Array(bytes));
  return file;
};

/** Makes the picker choose this file. Returns the `original`, and the `copies` that picking makes. */
export const offerFile = (name, bytes) => {
  const original = store(new File('content://documents/1'), bytes);
  const copies = [];
  getDocumentAsync.mockImplementation(async ({copyToCacheDirectory = true}) => {
    if (Platform.OS === 'ios') {
      copies.push(store(new File('file:///mock/tmp/Inbox', name), bytes));
    }
    if (copyToCacheDirectory) {
      copies.push(store(new File(Paths.cache, 'DocumentPicker', name), bytes));
    }
    const {uri} = copies.at(-1) ?? original;
    return {canceled: false, assets: [{name, size: bytes.length, uri}]};
  });
  return {original, copies};
};
