import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Html } from '@jabita/core/html';
import type { FastifyReply } from 'fastify';

/** A page or JSON answer, compressed and tagged once however many times it is sent. */
export interface PreparedReply {
  type: string;
  etag: string;
  plain: Buffer;
  gzipped: Buffer;
}

export async function prepareReply(body: unknown): Promise<PreparedReply> {
  const isPage = body instanceof Html;
  const plain = Buffer.from(isPage ? body.markup : JSON.stringify(body));
  return {
    type: `${isPage ? 'text/html' : 'application/json'}; charset=utf-8`,
    etag: `W/"${hash('sha1', plain, 'base64url')}"`,
    plain,
    gzipped: await promisify(gzip)(plain),
  };
}

export function sendPrepared(
  reply: FastifyReply,
  { type, etag, plain, gzipped }: PreparedReply,
  cacheControl = 'no-cache',
): FastifyReply {
  const { headers } = reply.request;
  reply.headers({ etag, 'cache-control': cacheControl, vary: 'accept-encoding' });
  if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();

  reply.type(type);
  return headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(plain);
}
