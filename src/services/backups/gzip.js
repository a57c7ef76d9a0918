import {gunzipSync, gzipSync} from 'fflate';

// The lowest level, since a phone does this in JavaScript.
export const gzip = async bytes => gzipSync(bytes, {level: 1, mtime: 0});

/** Unpacks at most a little more than `size` bytes. */
export const gunzip = async (bytes, size) =>
  gunzipSync(bytes, {out: new Uint8Array(size + 1)});
