import {getDocumentAsync} from 'expo-document-picker';
import {readAsset, releaseAsset} from './asset';

/**
 * Opens the system picker. Resolves to `{name, size, readBytes, release}`, or to null when the
 * learner cancels. Android may give no `size`. Call `release` once the file is read or refused.
 */
export const pickFile = async () => {
  const {canceled, assets} = await getDocumentAsync({
    // Android knows CSV under several MIME types, and greys out those not listed.
    type: '*/*',
    base64: false,
    // The picker would copy a file of any size, to a folder that Expo Go may not read.
    copyToCacheDirectory: false,
  });
  const asset = canceled ? null : assets[0];
  return asset
    ? {
        name: asset.name,
        size: asset.size,
        readBytes: () => readAsset(asset),
        release: () => releaseAsset(asset),
      }
    : null;
};
