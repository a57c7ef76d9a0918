import {File} from 'expo-file-system';
import {Platform} from 'react-native';

export const readAsset = asset => new File(asset.uri).bytes();

// iOS always hands over a temporary copy. Android hands over the learner's own file.
export const releaseAsset = asset => {
  const file = new File(asset.uri);
  if (Platform.OS === 'ios' && file.exists) {
    file.delete();
  }
};
