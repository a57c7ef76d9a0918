import {strFromU8, strToU8, Unzip, UnzipInflate, zipSync} from 'fflate';
import {
  MAX_UNPACKED_BYTES,
  tooManyUnpackedBytes,
} from '../../domain/import/limits';

const NEEDED_PART = /^(\[content_types\]\.xml|xl[\\/].*\.(xml|rels))$/i;
// Deflate grows a thousandfold at most, so a step adds up to 4 MB.
const STEP_BYTES = 4096;
// Empty parts take work too, so that each counts for this much.
const PART_BYTES = 4096;
// SheetJS makes a cell for every address in a link's range, however large.
const LINK_TAG = /<(?:\w+:)?hyperlink\s/g;

/**
 * An .xlsx file with only the parts that hold cells, uncompressed. SheetJS
 * unpacks without a limit and a zip's headers can lie, so bytes are counted
 * here as they come out.
 */
export const repackWorkbook = bytes => {
  const parts = {};
  let unpackedBytes = 0;
  const count = size => {
    unpackedBytes += size;
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw tooManyUnpackedBytes();
    }
  };

  const unzip = new Unzip(part => {
    if (!NEEDED_PART.test(part.name)) {
      return;
    }
    count(PART_BYTES);
    let xml = '';
    part.ondata = (error, chunk, isLast) => {
      if (error) {
        throw error;
      }
      count(chunk.length);
      xml += strFromU8(chunk, true);
      if (isLast) {
        parts[part.name] = strToU8(xml.replace(LINK_TAG, '<link '), true);
      }
    };
    part.start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    const end = start + STEP_BYTES;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
  }
  return zipSync(parts, {level: 0});
};
