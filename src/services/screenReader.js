import {AccessibilityInfo} from 'react-native';

export const isScreenReaderOn = () => AccessibilityInfo.isScreenReaderEnabled();

export const announce = text =>
  AccessibilityInfo.announceForAccessibility(text);

/** Props for text that is announced. On a phone no role does that, so `announce` is called too. */
export const ANNOUNCED = {};
