import {AccessibilityInfo} from 'react-native';

export const isScreenReaderOn = () => AccessibilityInfo.isScreenReaderEnabled();

export const announce = text => {
  if (text) {
    AccessibilityInfo.announceForAccessibility(text);
  }
};
