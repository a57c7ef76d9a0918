/** Colours the page behind the app. public/index.html reads the choice before its first paint. */
export const applyAppearance = theme => {
  document.documentElement.dataset.theme = theme;
  try {
    localStorage.setItem('theme', theme);
  } catch {
    // Full storage only costs the hint: the setting itself is in the database.
  }
};
