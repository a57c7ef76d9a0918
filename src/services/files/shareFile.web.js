// Safari reads the address only once the learner has agreed to the download.
const KEEP_ADDRESS_MS = 60000;

/** Downloads `bytes` as a file. The browser makes the name safe. */
export const shareFile = async ({name, mimeType, bytes}) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
};
