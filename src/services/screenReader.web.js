// A page cannot tell whether a screen reader is running.
export const isScreenReaderOn = async () => false;

/** Speaks through the live region in public/index.html. Empty text clears it. */
export const announce = (text, lang = 'en') => {
  Object.assign(document.getElementById('announcer'), {
    lang,
    textContent: text,
  });
};
