import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import { type Endpoint, splitRoute, successStatus } from '@bluehour/core/api/endpoint';
import { errorReply } from '@bluehour/core/api/errors';
import { idempotencyKey } from '@bluehour/core/api/fields';
import { ENDPOINTS } from '@bluehour/core/api/routes';
import { z } from 'zod';

const namedError = errorReply.meta({ id: 'Error' });
const asJson = (schema: z.ZodType): ZodContentObject => ({ 'application/json': { schema } });

function requestContent({ encoding, body }: Endpoint): ZodContentObject | undefined {
  switch (encoding) {
    case 'multipart':
      return {
        'multipart/form-data': {
          schema: z.object({ avatar: z.string().meta({ format: 'binary' }) }),
        },
      };
    case 'form':
      return body && { 'application/x-www-form-urlencoded': { schema: body } };
    case 'signed-json':
      return asJson(z.looseObject({}));
    default:
      return body && asJson(body);
  }
}

function describeRoute(route: string, endpoint: Endpoint): RouteConfig {
  const { method, path } = splitRoute(route);
  const content = requestContent(endpoint);
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary: endpoint.summary,
    tags: [endpoint.access],
    security: endpoint.access === 'public' ? [] : [{ session: [] }],
    request: {
      params: endpoint.params,
      query: endpoint.query,
      headers: endpoint.idempotent && z.object({ 'Idempotency-Key': idempotencyKey }),
      body: content && { required: true, content },
    },
    responses: {
      [successStatus(endpoint)]: {
        description: 'Success',
        content: endpoint.reply && asJson(endpoint.reply),
      },
      default: { description: 'A refusal or a failure', content: asJson(namedError) },
    },
  };
}

/** The OpenAPI document, from the same schemas that validate requests. */
export function describeApi(publicUrl: string): { openapi: string } {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const [route, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    registry.registerPath(describeRoute(route, endpoint));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Bluehour', version: '1.0.0' },
    servers: [{ url: publicUrl }],
  });
}
