import { hash } from 'node:crypto';
import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import etag from '@fastify/etag';

// A shorter answer is only a few packets as it is.
const SHORTEST_COMPRESSED_BYTES = 4 * 1024;
// Up to this size, compressing an answer on the spot costs less than setting up a stream for it.
const COMPRESSED_INLINE_BYTES = 256 * 1024;

/** Answers an unchanged poll with a 304, and compresses the rest as cheaply as it can be done. */
export async function keepAnswersSmall(api) {
  // Weak, because the tag is the same whether or not the answer is then compressed.
  await api.register(etag, { weak: true, hashFn: (answer) => hash('sha1', answer, 'base64') });
  await api.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: zlib.Z_BEST_SPEED },
    threshold: SHORTEST_COMPRESSED_BYTES,
    syncThreshold: COMPRESSED_INLINE_BYTES,
  });
}
