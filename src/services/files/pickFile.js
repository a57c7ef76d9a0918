import {getDocumentAsync} from 'expo-document-picker';
import {readAsset} from './readAsset';

/** Opens the system picker. Resolves to null when the learner cancels. */
export const pickFile = async () => {
  // Android knows CSV under several MIME types, and greys out those not listed.
  const {canceled, assets} = await getDocumentAsync({
    type: '*/*',
    base64: false,
  });
  const asset = canceled ? null : assets[0];
  return asset
    ? {name: asset.name, size: asset.size, readBytes: () => readAsset(asset)}
    : null;
};
