import { finished } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { ApiError } from '../../http/api-error';
import type { MemoryBudget, ReleaseFunction } from '../../rate-limits/memory-budget';
import { getNetworkKey, SITE_PREFIX_LENGTH } from '../../rate-limits/network-key';
import { prepareImage } from './prepare-image';

/** Both methods throw a 503 ApiError when the memory budget is spent. */
interface PhotoAdmission {
  /** Call it before the body is read. */
  admitUpload(request: FastifyRequest, reply: FastifyReply): void;
  /** Returns the JPEG for the model, whose reservation replaces that of the upload. */
  preparePhoto(file: Buffer, reply: FastifyReply): Promise<Buffer>;
}

/** The body as text, the string parsed from it, and the decoded file. */
const BYTES_PER_BODY_BYTE = 3;
/** The JPEG, and its base64 form in the data URL, the request's JSON and the request's bytes. */
const BYTES_PER_JPEG_BYTE = 5;
/** Bounds the decoder's queue, because a small file can have as many pixels as a large one. */
const MIN_UPLOAD_RESERVATION_BYTES = 2_000_000;

export function createPhotoAdmission(memoryBudget: MemoryBudget): PhotoAdmission {
  const uploadReleases = new WeakMap<FastifyReply, ReleaseFunction>();
  // An interlaced PNG of the greatest size decodes to 134 MB: 4096 x 4096 pixels of 8 bytes.
  const runDecoder = pLimit(1);

  async function decodeUnlessClosed(file: Buffer, reply: FastifyReply): Promise<Buffer> {
    if (reply.raw.destroyed) throw new ApiError('invalid_request', 'client disconnected');
    return prepareImage(file);
  }

  return {
    admitUpload({ headers, ip, routeOptions: { bodyLimit } }, reply) {
      const bodyByteCount = Math.min(Number(headers['content-length'] ?? bodyLimit), bodyLimit);
      const releaseUpload = memoryBudget.reserveBytes(
        Math.max(bodyByteCount * BYTES_PER_BODY_BYTE, MIN_UPLOAD_RESERVATION_BYTES),
        getNetworkKey(ip, SITE_PREFIX_LENGTH),
      );
      uploadReleases.set(reply, releaseUpload);
      finished(reply.raw, releaseUpload);
    },
    async preparePhoto(file, reply) {
      const jpeg = await runDecoder(decodeUnlessClosed, file, reply);
      uploadReleases.get(reply)?.();
      finished(reply.raw, memoryBudget.reserveBytes(jpeg.length * BYTES_PER_JPEG_BYTE));
      return jpeg;
    },
  };
}
