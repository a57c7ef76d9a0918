import {ImpactFeedbackStyle, impactAsync} from 'expo-haptics';

/** A light tap, firmer for Again. Not every device has a motor. */
export const tapFor = action =>
  impactAsync(
    action === 'again' ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light,
  ).catch(() => {});
