// metro.config.js puts this in place of React Native for Web's own, which asks Intl anew for
// every text with a `lang`. Ours are all Italian or English.
export const isLocaleRTL = () => false;
