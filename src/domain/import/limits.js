import {formatCount} from '../text';
import {ImportError} from './ImportError';

const MEGABYTE = 1024 * 1024;

export const MAX_BYTES = 5 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 8 * MEGABYTE;
export const MAX_ROWS = 5000;
export const MAX_COLUMNS = 100;
/** A header and the titles above it, which do not count towards MAX_ROWS. */
export const MAX_HEADING_ROWS = 10;

export const LIMITS = `Up to ${formatCount(MAX_ROWS)} rows and ${MAX_BYTES / MEGABYTE} MB`;

const SPLIT_IT = 'Split it into smaller files and import them one by one.';
const COPY_THE_WORDS =
  'Copy the words and their translations into a new file and import that.';

export const tooManyBytes = () =>
  new ImportError(
    `This file is over ${MAX_BYTES / MEGABYTE} MB`,
    `It is too large to import. ${SPLIT_IT}`,
  );

export const tooManyUnpackedBytes = () =>
  new ImportError(
    `This workbook unpacks to over ${MAX_UNPACKED_BYTES / MEGABYTE} MB`,
    `It holds far more than a list of ${formatCount(MAX_ROWS)} rows. ${COPY_THE_WORDS}`,
  );

export const tooManyRows = () =>
  new ImportError(
    `This file has over ${formatCount(MAX_ROWS)} rows`,
    `It is too long to import at once. ${SPLIT_IT}`,
  );

export const tooManyColumns = () =>
  new ImportError(
    `This file has over ${MAX_COLUMNS} columns`,
    `Each word needs a row of its own. ${COPY_THE_WORDS}`,
  );
