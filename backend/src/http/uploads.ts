import multipart from '@fastify/multipart';
import { LIMITS } from '@jabita/core/limits';
import type { FastifyRequest } from 'fastify';
import type { Api } from './api';
import { ApiError, invalidField, tooLarge } from './api-error';
import { codeOf } from './failures';

const MB = 1024 * 1024;

export interface Upload {
  fields: Record<string, unknown>;
  /** Null when the form has no file, or an empty one. */
  file: Buffer | null;
}

export async function enableUploads(app: Api): Promise<void> {
  await app.register(multipart);
}

/** Reads a multipart form that holds at most one file. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  if (!request.isMultipart()) throw new ApiError('unsupported_type');

  const upload: Upload = { fields: {}, file: null };
  const limits = { fileSize: maxBytes, files: 1, fields: 8, fieldSize: LIMITS.jsonBytes };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') upload.fields[part.fieldname] = part.value;
      else upload.file = await part.toBuffer();
    }
  } catch (error) {
    throw codeOf(error) === 'FST_REQ_FILE_TOO_LARGE'
      ? tooLarge(maxBytes / MB, 'MB')
      : new ApiError('bad_request');
  }
  return upload.file?.length ? upload : { ...upload, file: null };
}

export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const { file } = await readUpload(request, maxBytes);
  if (!file) throw invalidField('file', { code: 'required' });
  return file;
}
