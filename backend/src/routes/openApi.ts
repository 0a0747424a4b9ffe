import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { problemSchema } from '@divit/domain/validation/refusal';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import type { Contract } from '../controllers/controller';
import type { ApiRoute } from './route';

const PARAMETER = /:(\w+)/g;
const BINARY = { type: 'string', format: 'binary' } as const;

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

function bodyOf({ body, documentedBody = body, uploadBytes }: Contract) {
  if (!uploadBytes) return documentedBody && { content: json(documentedBody) };
  const fields = documentedBody instanceof z.ZodObject ? documentedBody.shape : {};
  const schema = z.object({ ...fields, file: z.string().meta(BINARY) });
  return { content: { 'multipart/form-data': { schema } } };
}

function successOf(contract: Contract): RouteConfig['responses'] {
  if ('download' in contract) {
    return {
      200: { description: 'The file', content: { [contract.download]: { schema: BINARY } } },
    };
  }
  if ('page' in contract) {
    const page = z.object({ data: z.array(contract.page), nextCursor: z.string().nullable() });
    return { 200: { description: 'One page', content: json(page) } };
  }
  if ('list' in contract) return successOf({ answer: z.array(contract.list) });
  const content = json(z.object({ data: contract.answer }));
  return { [contract.created ? 201 : 200]: { description: 'Success', content } };
}

export function describeApi(routes: readonly ApiRoute[], publicUrl: string): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'token', { type: 'http', scheme: 'bearer' });

  for (const { method, path, summary, access, contract } of routes) {
    const ids = [...path.matchAll(PARAMETER)].map(([, name]) => [name, z.guid()]);
    registry.registerPath({
      method,
      path: path.replace(PARAMETER, '{$1}'),
      summary,
      tags: [access],
      security: access === 'anyone' ? [] : [{ token: [] }],
      request: {
        params: z.object(Object.fromEntries(ids)),
        query: contract.query,
        body: bodyOf(contract),
      },
      responses: {
        ...successOf(contract),
        default: { description: 'A refusal', content: json(z.object({ error: problemSchema })) },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Divit', version: manifest.version },
    servers: [{ url: `${publicUrl.replace(/\/$/, '')}/api` }],
  });
}
