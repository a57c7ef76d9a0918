import {File} from 'expo-file-system';

export const readAsset = asset => new File(asset.uri).bytes();
