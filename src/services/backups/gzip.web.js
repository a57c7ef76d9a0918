// The browser's own gzip. Metro would move a library that the importer also uses into the launch bundle.

const through = (stream, bytes) => new Response(bytes).body.pipeThrough(stream);

const bytesOf = async stream =>
  new Uint8Array(await new Response(stream).arrayBuffer());

export const gzip = bytes =>
  bytesOf(through(new CompressionStream('gzip'), bytes));

/** Unpacks at most a little more than `size` bytes. */
export const gunzip = (bytes, size) => {
  let room = size;
  const limit = new TransformStream({
    transform: (chunk, output) => {
      output.enqueue(chunk);
      room -= chunk.length;
      if (room < 0) {
        output.terminate();
      }
    },
  });
  return bytesOf(
    through(new DecompressionStream('gzip'), bytes).pipeThrough(limit),
  );
};
