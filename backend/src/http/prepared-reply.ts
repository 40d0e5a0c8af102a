import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** A JSON answer that is serialised, compressed and tagged once, and then sent many times. */
export interface PreparedReply {
  etag: string;
  plain: Buffer;
  gzipped: Buffer;
}

export async function prepareReply(body: unknown): Promise<PreparedReply> {
  const plain = Buffer.from(JSON.stringify(body));
  return {
    etag: `W/"${hash('sha1', plain, 'base64url')}"`,
    plain,
    gzipped: await promisify(gzip)(plain),
  };
}

export function sendPrepared(
  reply: FastifyReply,
  { etag, plain, gzipped }: PreparedReply,
): FastifyReply {
  const { headers } = reply.request;
  reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
  if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();

  reply.type('application/json; charset=utf-8');
  return headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(plain);
}
