import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import { MAX_BODY_BYTES } from '@divit/domain/sync/protocol';
import { cleanLine } from '@divit/domain/text/text';
import { badField, Refusal } from '@divit/domain/validation/refusal';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import type { Contract, Upload } from '../controllers/controller';
import { httpStrings as strings } from './strings';

const MAX_NESTING = 16;
const MEGABYTE = 1024 * 1024;

const parseJson = promisify(express.json({ limit: MAX_BODY_BYTES }));
const parseWebForm = promisify(express.text({ type: 'urlencoded', limit: '10kb' }));

function nestsDeeper(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeper(inner, levels - 1));
}

async function readJson(request: Request, response: Response): Promise<undefined> {
  await parseJson(request, response).catch((error: { status?: number }) => {
    throw error.status === 413
      ? new Refusal(
          413,
          'too_large',
          strings.phrase('bodyTooLarge', { limit: MAX_BODY_BYTES / MEGABYTE }),
        )
      : new Refusal(400, 'invalid', strings.phrase('unreadable'));
  });
  if (nestsDeeper(request.body, MAX_NESTING)) {
    throw new Refusal(400, 'invalid', strings.phrase('tooDeep', { limit: MAX_NESTING }));
  }
}

/** React Native percent-encodes a file's name. One with a space or a Turkish letter came as it is. */
const decodedName = (name: string) => (/^[!-~]*$/.test(name) ? unescape(name) : name);

async function readUpload(request: Request, response: Response, fileSize: number): Promise<Upload> {
  const limits = { fileSize, files: 1, fields: 10, fieldSize: 10_000 };
  const parse = promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'));
  await parse(request, response).catch((error: { code?: string }) => {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? new Refusal(
          413,
          'too_large',
          strings.phrase('fileTooLarge', { limit: fileSize / MEGABYTE }),
        )
      : badField('file', strings.phrase('fileMissing'));
  });
  if (!request.file) throw badField('file', strings.phrase('fileMissing'));
  return { name: cleanLine(decodedName(request.file.originalname)), bytes: request.file.buffer };
}

/** Fills `request.body` within the route's limits, and gives the uploaded file if it takes one. */
export async function readBody(contract: Contract, request: Request, response: Response) {
  if (contract.uploadBytes) return readUpload(request, response, contract.uploadBytes);
  return contract.body && readJson(request, response);
}

export async function readWebForm(request: Request, response: Response): Promise<URLSearchParams> {
  await parseWebForm(request, response).catch(() => {
    throw new Refusal(400, 'invalid', strings.phrase('unreadable'));
  });
  return new URLSearchParams(request.body as string | undefined);
}
