import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import {
  type DecodedIdToken,
  FirebaseAuthError,
  getAuth,
} from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';
import { MAX_UPLOAD_BYTES } from '../../../src/domain/media-keys';
import { getCaller } from '../auth/caller';
import { createReader } from '../firestore/reader';
import { Refusal } from '../refusal';
import type { Bucket } from './bucket';
import { detectContentType } from './content-type';
import { canRead, canWrite, isPhotoReferenced } from './media-access';
import { parseMediaKey } from './media-location';

const METHODS = ['GET', 'PUT', 'DELETE'];

class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

async function verifyBearerToken(request: Request): Promise<DecodedIdToken> {
  const [, idToken] =
    /^Bearer (.+)$/.exec(request.get('Authorization') ?? '') ?? [];
  if (idToken === undefined) {
    throw new HttpError(401, 'The Authorization header has no bearer token.');
  }
  try {
    return await getAuth().verifyIdToken(idToken);
  } catch (error) {
    if (
      error instanceof FirebaseAuthError &&
      error.code !== 'auth/internal-error'
    ) {
      throw new HttpError(401, `The ID token is invalid: ${error.code}.`);
    }
    throw error;
  }
}

async function sendObject(
  bucket: Bucket,
  key: string,
  response: Response,
): Promise<void> {
  const object = await bucket.get(key);
  if (!object) {
    throw new HttpError(404, 'No object has this key.');
  }
  response.status(200).set({
    'Content-Type': object.contentType,
    'Content-Length': String(object.sizeBytes),
  });
  await pipeline(object.createReadStream(), response);
}

/** `content` is missing if the request has no body or no Content-Type header. */
async function storePhoto(
  bucket: Bucket,
  key: string,
  content: Buffer = Buffer.alloc(0),
): Promise<void> {
  if (content.length > MAX_UPLOAD_BYTES) {
    throw new HttpError(413, `The body exceeds ${MAX_UPLOAD_BYTES} bytes.`);
  }
  const contentType = detectContentType(content);
  if (contentType !== 'image/jpeg' && contentType !== 'image/png') {
    throw new HttpError(415, 'The body is no complete JPEG or PNG file.');
  }
  if (await bucket.create(key, content, contentType)) {
    return;
  }
  const stored = await bucket.get(key);
  if (!stored || !content.equals(await buffer(stored.createReadStream()))) {
    throw new HttpError(409, 'The key exists with different content.');
  }
}

async function routeRequest(
  bucket: Bucket,
  request: Request,
  response: Response,
): Promise<void> {
  const { method } = request;
  if (!METHODS.includes(method)) {
    response.set('Allow', METHODS.join(', '));
    throw new HttpError(
      405,
      `The method must be one of ${METHODS.join(', ')}.`,
    );
  }
  const reader = createReader(getFirestore());
  const caller = await getCaller(reader, await verifyBearerToken(request));
  const key = typeof request.query.key === 'string' ? request.query.key : '';
  const location = parseMediaKey(key);
  if (!location) {
    throw new HttpError(400, 'The parameter `key` is no media key.');
  }
  const canAccess = method === 'GET' ? canRead : canWrite;
  if (!(await canAccess(reader, caller, location))) {
    throw new HttpError(403, `The caller may not ${method} this key.`);
  }

  if (method === 'GET') {
    await sendObject(bucket, key, response);
  } else if (method === 'PUT') {
    await storePhoto(bucket, key, request.rawBody);
    response.status(204).end();
  } else {
    if (await isPhotoReferenced(reader, location, key)) {
      throw new HttpError(409, 'A record refers to this photo.');
    }
    await bucket.delete(key);
    response.status(204).end();
  }
}

/** Serves `GET`, `PUT` and `DELETE` of `/media?key=<key>`. */
export async function handleMediaRequest(
  bucket: Bucket,
  request: Request,
  response: Response,
): Promise<void> {
  response.set({
    'Cache-Control': 'private, no-store',
    'X-Content-Type-Options': 'nosniff',
  });
  try {
    await routeRequest(bucket, request, response);
  } catch (error) {
    if (error instanceof HttpError) {
      response.status(error.status).json({ message: error.message });
    } else if (error instanceof Refusal) {
      response.status(401).json({ message: error.message });
    } else if (response.destroyed) {
      console.warn('A media download was interrupted.', error);
    } else {
      throw error;
    }
  }
}
