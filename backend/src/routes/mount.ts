import { createGunzip } from 'node:zlib';
import { accessRefusals } from '@divit/domain/account/signIn';
import { idField } from '@divit/domain/validation/fields';
import { missingRecord, parseOrRefuse } from '@divit/domain/validation/refusal';
import { Router, type Request, type Response } from 'express';
import type { Backend } from '../backend';
import type { Contract, Download } from '../controllers/controller';
import { admit } from '../middleware/access';
import { readBody } from '../middleware/bodies';
import { languageOf } from '../middleware/language';
import type { ApiRoute } from './route';

function sendGzipped(response: Response, json: Buffer): void {
  response.type('json');
  if (response.req.acceptsEncodings('gzip')) response.set('content-encoding', 'gzip').send(json);
  else createGunzip().end(json).pipe(response);
}

function send(response: Response, contract: Contract, result: unknown): void {
  if ('download' in contract) {
    const { name, bytes } = result as Download;
    response.attachment(name).type(contract.download).send(bytes);
  } else if ('page' in contract) {
    response.json(result);
  } else if ('list' in contract) {
    sendGzipped(response, result as Buffer);
  } else {
    response.status(contract.created ? 201 : 200).json({ data: result });
  }
}

async function serve(backend: Backend, route: ApiRoute, request: Request, response: Response) {
  const { contract } = route;
  // Who may call is settled before any of the body is read.
  const caller = await admit(backend, route.access, request, response);
  const file = await readBody(contract, request, response);

  const call = {
    backend,
    language: languageOf(request),
    ip: request.ip ?? '',
    get caller() {
      if (!caller) throw accessRefusals.signedOut();
      return caller;
    },
    pathId(name = 'id') {
      const { data: id } = idField.safeParse(request.params[name]);
      if (!id) throw missingRecord();
      return id;
    },
    query: contract.query && parseOrRefuse(contract.query, request.query),
    body: contract.body && parseOrRefuse(contract.body, request.body ?? {}),
    file,
  };
  send(response, contract, await route.handle(call as never));
}

export function mountRoutes(backend: Backend, routes: readonly ApiRoute[]): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, (request, response) =>
      serve(backend, route, request, response),
    );
  }
  return router;
}
