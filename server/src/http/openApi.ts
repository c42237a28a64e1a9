import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { fileDownloadSchema, type RouteContract } from './defineRoute.js';
import { errorSchema } from './errors.js';

const binarySchema = z.string().meta({ format: 'binary' });

function describeBody({ body, isMultipart }: RouteContract): NonNullable<RouteConfig['request']>['body'] {
  if (isMultipart) {
    const schema = z.object({ ...body?.shape, file: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeResponses(contract: RouteContract): RouteConfig['responses'] {
  const { authentication, body, params, query, isMultipart } = contract;
  const { status, description, schema } = contract.response;
  const errors = {
    ...((body || params || query || isMultipart) && { 400: 'invalid_request' }),
    ...(authentication && { 401: 'unauthorized', ...authentication.errors }),
    ...(body && { 413: 'payload_too_large' }),
    ...(isMultipart && { 413: 'file_too_large' }),
    ...contract.errors,
  };
  const content =
    schema === fileDownloadSchema ? { '*/*': { schema: binarySchema } } : schema && { 'application/json': { schema } };
  const errorResponses = Object.entries(errors).map(([errorStatus, errorDescription]) => [
    errorStatus,
    { description: errorDescription, content: { 'application/json': { schema: errorSchema } } },
  ]);
  return { [status]: { description, content }, ...Object.fromEntries(errorResponses) };
}

export function createOpenApiDocument(contracts: RouteContract[]): object {
  const registry = new OpenAPIRegistry();
  for (const contract of contracts) {
    const { method, path, summary, authentication, params, query } = contract;
    if (authentication) {
      const { schemeName, description } = authentication;
      registry.registerComponent('securitySchemes', schemeName, { type: 'http', scheme: 'bearer', description });
    }
    registry.registerPath({
      method,
      path,
      summary,
      security: authentication ? [{ [authentication.schemeName]: [] }] : [],
      request: { params, query, body: describeBody(contract) },
      responses: describeResponses(contract),
    });
  }
  const generator = new OpenApiGeneratorV31(registry.definitions);
  return generator.generateDocument({ openapi: '3.1.0', info: { title: 'Lintel API', version: '1.0.0' } });
}
