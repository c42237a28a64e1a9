import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import { z } from 'zod';

import type { AppContext } from '../context.js';
import { type Authentication, authenticateRequest } from './authentication.js';
import { parseBodyWithin } from './bodyLimit.js';
import { createBodySizeError, parseInput } from './errors.js';
import { receiveFile, type UploadedFile } from './multipart.js';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
const emptySchema = z.object({});

/** The response body of a route whose `response.schema` is `fileDownloadSchema`. */
export class FileDownload {
  constructor(
    readonly content: Readable,
    readonly mimeType: string,
    readonly byteCount: number,
  ) {}
}

export const fileDownloadSchema = z.instanceof(FileDownload);

/** What a route declares about itself; the OpenAPI document is generated from it. */
export interface RouteContract {
  method: 'get' | 'post' | 'delete';
  /** In OpenAPI's notation: `/files/{id}`. */
  path: string;
  summary: string;
  authentication: Authentication<unknown> | null;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON body, or with `isMultipart` the fields beside `file`. */
  body?: z.ZodObject;
  isMultipart?: boolean;
  maxBodyBytes?: number;
  response: { status: number; description: string; schema?: z.ZodType };
  /** Descriptions by status. Those of authentication and validation are added automatically. */
  errors?: Record<number, string>;
}

export interface Route {
  contract: RouteContract;
  handleRequest(context: AppContext, request: Request, response: Response): Promise<void>;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : never;

interface HandlerInput<Contract extends RouteContract> {
  context: AppContext;
  request: Request;
  principal: Contract['authentication'] extends Authentication<infer Principal> ? Principal : undefined;
  params: Parsed<Contract['params']>;
  query: Parsed<Contract['query']>;
  body: Parsed<Contract['body']>;
  file: Contract['isMultipart'] extends true ? UploadedFile : undefined;
}

type HandlerOutput<Contract extends RouteContract> = Contract['response'] extends { schema: infer Schema }
  ? Parsed<Schema>
  : void;

function createJsonParser(maxBytes: number): (request: Request, response: Response) => Promise<void> {
  const parseJson = promisify(express.json({ limit: maxBytes }));
  return (request, response) =>
    parseBodyWithin(
      request,
      maxBytes,
      () => createBodySizeError(maxBytes),
      () => parseJson(request, response),
    );
}

async function sendResult(response: Response, result: unknown): Promise<void> {
  if (result instanceof FileDownload) {
    response.set({
      'Content-Type': result.mimeType,
      'Content-Length': String(result.byteCount),
      'Content-Disposition': 'attachment',
    });
    await pipeline(result.content, response).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  } else if (result === undefined) {
    response.end();
  } else {
    response.json(result);
  }
}

/** One definition gives authentication, validation, the handler's types and the OpenAPI entry. */
export function defineRoute<const Contract extends RouteContract>(
  contract: Contract,
  handle: (input: HandlerInput<Contract>) => Promise<HandlerOutput<Contract>>,
): Route {
  const parseJson = createJsonParser(contract.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES);

  async function handleRequest(context: AppContext, request: Request, response: Response): Promise<void> {
    // Authentication comes first, so that an anonymous client cannot make the server read a large body.
    const principal = contract.authentication
      ? await authenticateRequest(contract.authentication, context, request)
      : undefined;
    const params = parseInput(contract.params ?? emptySchema, request.params);
    const query = parseInput(contract.query ?? emptySchema, request.query);

    function callHandler(file?: UploadedFile): Promise<HandlerOutput<Contract>> {
      const body = parseInput(contract.body ?? emptySchema, request.body ?? {});
      return handle({ context, request, principal, params, query, body, file } as HandlerInput<Contract>);
    }

    if (contract.body && !contract.isMultipart) await parseJson(request, response);
    const result = contract.isMultipart ? await receiveFile(request, response, callHandler) : await callHandler();
    await sendResult(response.status(contract.response.status), result);
  }

  return { contract, handleRequest };
}
