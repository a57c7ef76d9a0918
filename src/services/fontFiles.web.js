/** Loads each address under its family's name. expo-font would poll for them, which slows the launch. */
export const loadFontFiles = files =>
  Promise.all(
    Object.entries(files).map(([family, address]) => {
      const font = new FontFace(family, `url("${address}")`);
      document.fonts.add(font);
      return font.load();
    }),
  );
