import { promisify } from 'node:util';
import type { Endpoint } from '@bluehour/core/api/endpoint';
import { LIMITS } from '@bluehour/core/limits';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { Refusal } from '../refusal';

interface BodyFormat {
  contentType: string;
  maxSize: string;
  parse(request: Request, response: Response): Promise<unknown>;
}

const limit = LIMITS.requestBytes;
const maxSize = `${limit / 1024} kB`;

const FORMATS: Record<NonNullable<Endpoint['encoding']> | 'json', BodyFormat> = {
  json: { contentType: 'application/json', maxSize, parse: promisify(express.json({ limit })) },
  // The signature covers the exact bytes.
  'signed-json': {
    contentType: 'application/json',
    maxSize,
    parse: promisify(express.raw({ limit, type: 'application/json' })),
  },
  form: {
    contentType: 'application/x-www-form-urlencoded',
    maxSize,
    parse: promisify(express.urlencoded({ limit })),
  },
  multipart: {
    contentType: 'multipart/form-data',
    maxSize: `${LIMITS.avatarBytes / 1024 ** 2} MB`,
    parse: promisify(
      multer({
        limits: { fileSize: LIMITS.avatarBytes, files: 1, fields: 4, fieldSize: 1024 },
      }).single('avatar'),
    ),
  },
};

export async function readBody(
  endpoint: Endpoint,
  request: Request,
  response: Response,
): Promise<unknown> {
  const format = FORMATS[endpoint.encoding ?? 'json'];
  if (request.is(format.contentType) === false && request.headers['content-length'] !== '0') {
    throw new Refusal('wrong_type', `Send the body as ${format.contentType}`);
  }
  await format.parse(request, response).catch((error: Error & { status?: number }) => {
    if (
      error.status === 413 ||
      (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE')
    ) {
      throw new Refusal('too_large', `That is too large to send. The limit is ${format.maxSize}.`);
    }
    if (error.status === 415) throw new Refusal('wrong_type', 'Send the body as plain UTF-8');
    throw new Refusal(
      'invalid_input',
      `The body is not the ${format.contentType} that this route takes`,
    );
  });

  const body: unknown = endpoint.encoding === 'multipart' ? request.file?.buffer : request.body;
  if (body === undefined) {
    throw new Refusal(
      'invalid_input',
      endpoint.encoding === 'multipart' ? 'No photo was sent' : 'The request has no body',
    );
  }
  return body;
}
