// The bytes of a backup, as docs/backups.md lays them out.
import {digest} from 'expo-crypto';
import {z} from 'zod';
import {MIGRATIONS} from '../../db/migrations';
import {MAX_BACKUP_BYTES, RefusedBackup} from '../../domain/backups';
import {gunzip, gzip} from './gzip';

const SIGNATURE = 'Italian Vocabulary Flashcard backup ';
const SEAL = /^(\d{12}) ([0-9a-f]{64})\n$/;
const HEAD_BYTES = SIGNATURE.length + 12 + 1 + 64 + 1;
const NEWLINE = 10;

const MAX_PART_BYTES = 16 * 1024 * 1024;
const MAX_UNPACKED_BYTES = 6 * MAX_BACKUP_BYTES;

const tally = z.int().nonnegative();
const partSize = z.int().min(1).max(MAX_PART_BYTES);

const MANIFEST = z.object({
  format: z.int().min(1),
  madeAt: tally.max(1e14),
  holdings: z.object({words: tally, reviews: tally, lists: tally}),
  tables: z.array(
    z.object({
      name: z.string(),
      columns: z.array(z.string()),
      parts: z.array(z.tuple([partSize, partSize])),
    }),
  ),
});

const encode = text => new TextEncoder().encode(text);
const decode = bytes => new TextDecoder().decode(bytes);
const sum = numbers => numbers.reduce((total, each) => total + each, 0);

const checksumOf = async bytes =>
  Array.from(new Uint8Array(await digest('SHA-256', bytes)), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

export const packPart = async rows => {
  const plain = encode(`${rows}\n`);
  return {bytes: await gzip(plain), size: plain.length};
};

export const unpackPart = async ({bytes, size}) => {
  const plain = await gunzip(bytes, size);
  if (plain.length !== size) {
    throw new RefusedBackup('damaged');
  }
  return decode(plain);
};

/** The file of a backup whose tables hold packed `parts`. */
export const encodeBackup = async ({tables, ...about}) => {
  const manifest = JSON.stringify({
    ...about,
    tables: tables.map(table => ({
      ...table,
      parts: table.parts.map(({bytes, size}) => [bytes.length, size]),
    })),
  });
  const pieces = [
    encode(`${manifest}\n`),
    ...tables.flatMap(table => table.parts.map(part => part.bytes)),
  ];
  const file = new Uint8Array(
    HEAD_BYTES + sum(pieces.map(piece => piece.length)),
  );
  let offset = HEAD_BYTES;
  for (const piece of pieces) {
    file.set(piece, offset);
    offset += piece.length;
  }
  const length = String(file.length).padStart(12, '0');
  const checksum = await checksumOf(file.subarray(HEAD_BYTES));
  file.set(encode(`${SIGNATURE}${length} ${checksum}\n`));
  return file;
};

const refuseIf = (condition, cause) => {
  if (condition) {
    throw new RefusedBackup(cause);
  }
};

export const checkSize = size => refuseIf(size > MAX_BACKUP_BYTES, 'tooLarge');

const unsealed = async file => {
  checkSize(file.length);
  const head = String.fromCharCode(...file.subarray(0, HEAD_BYTES));
  refuseIf(!SIGNATURE.startsWith(head.slice(0, SIGNATURE.length)), 'foreign');
  refuseIf(file.length < HEAD_BYTES, 'cutShort');
  const [, length, checksum] = head.slice(SIGNATURE.length).match(SEAL) ?? [];
  refuseIf(file.length < Number(length), 'cutShort');
  const body = file.subarray(HEAD_BYTES);
  refuseIf(checksum !== (await checksumOf(body)), 'damaged');
  return body;
};

const parseJson = bytes => {
  try {
    return JSON.parse(decode(bytes));
  } catch {
    return null;
  }
};

/** The reverse of `encodeBackup`, for any bytes at all. Throws a RefusedBackup. */
export const decodeBackup = async file => {
  const body = await unsealed(file);
  let offset = body.indexOf(NEWLINE) + 1;
  const given = parseJson(body.subarray(0, Math.min(offset, MAX_PART_BYTES)));
  refuseIf(given?.format > MIGRATIONS.length, 'newer');
  const {data: manifest} = MANIFEST.safeParse(given);
  refuseIf(!manifest, 'damaged');
  const tables = manifest.tables.map(table => ({
    ...table,
    parts: table.parts.map(([length, size]) => ({
      bytes: body.subarray(offset, (offset += length)),
      size,
    })),
  }));
  const sizes = tables.flatMap(table => table.parts.map(part => part.size));
  refuseIf(
    offset !== body.length || sum(sizes) > MAX_UNPACKED_BYTES,
    'damaged',
  );
  return {...manifest, tables};
};
