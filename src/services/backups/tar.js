// The importer's zip library would move into the launch bundle if it were used here too.

const BLOCK = 512;
const CHECKSUM_AT = 148;

const padded = length => Math.ceil(length / BLOCK) * BLOCK;
const octal = (number, width) => `${number.toString(8).padStart(width, '0')}\0`;
const encode = text => new TextEncoder().encode(text);

const headerOf = ({name, bytes}) => {
  const owner = octal(0o644, 7) + octal(0, 7) + octal(0, 7);
  const header = encode(
    `${name.padEnd(100, '\0')}${owner}${octal(bytes.length, 11)}${octal(0, 11)}${' '.repeat(8)}0`,
  );
  const checksum = header.reduce((sum, byte) => sum + byte, 0);
  header.set(encode(octal(checksum, 6)), CHECKSUM_AT);
  return header;
};

/** A tar archive of `files`, each {name, bytes}. */
export const tar = files => {
  const sizes = files.map(file => BLOCK + padded(file.bytes.length));
  const archive = new Uint8Array(sizes.reduce((a, b) => a + b, 2 * BLOCK));
  let offset = 0;
  files.forEach((file, index) => {
    archive.set(headerOf(file), offset);
    archive.set(file.bytes, offset + BLOCK);
    offset += sizes[index];
  });
  return archive;
};
