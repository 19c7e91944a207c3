import { readFileSync } from 'node:fs';
import { Ajv2020 } from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { expect } from 'vitest';
import { parse } from 'yaml';

interface ResponseSpec {
  $ref?: string;
  headers?: Record<string, { $ref?: string; required?: boolean }>;
  content?: Record<string, { schema: object }>;
}

export interface ApiResponse {
  status: number;
  headers: Record<string, string | undefined>;
  text: string;
}

const specText = readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8');
const spec = parse(specText.replaceAll("'#/components/schemas/", "'openapi#/components/schemas/"));
const paths: Record<string, Record<string, { responses: Record<string, ResponseSpec> }>> = spec.paths;

const ajv = new Ajv2020({ strict: false }).addSchema(spec, 'openapi');
addFormats.default(ajv);

/** Each operation of openapi.yaml, with a name such as "GET /alerts". */
export const OPERATIONS = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { responses }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    responses,
  })),
);

const UNDOCUMENTED_ROUTE_RESPONSES: Record<string, ResponseSpec> = {
  404: { $ref: '#/components/responses/BadRequest' },
  405: { $ref: '#/components/responses/BadRequest' },
};

function resolveReference<Item extends { $ref?: string }>(item: Item): Item {
  return (
    item.$ref
      ?.split('/')
      .slice(1)
      .reduce((node, key) => node[key], spec) ?? item
  );
}

function assertMatchesSchema(schema: object, value: unknown): void {
  expect(ajv.validate(schema, value), ajv.errorsText()).toBe(true);
}

export function assertMatchesComponent(schemaName: string, value: unknown): void {
  assertMatchesSchema(spec.components.schemas[schemaName], value);
}

/** Fails unless openapi.yaml lists this status for `route`, with these headers and this body. */
export function assertMatchesContract(route: string, { status, headers, text }: ApiResponse): void {
  const name = route.replace(/\?.*/, '').replace(/[^/]+\.xml$/, '{id}.xml');
  const responses =
    OPERATIONS.find((operation) => operation.name === name)?.responses ?? UNDOCUMENTED_ROUTE_RESPONSES;
  expect(Object.keys(responses), `${route} answered ${text}`).toContain(String(status));
  const responseSpec = resolveReference(responses[status] ?? {});

  for (const [headerName, header] of Object.entries(responseSpec.headers ?? {})) {
    if (resolveReference(header).required) expect(headers).toHaveProperty(headerName.toLowerCase());
  }
  const [mediaType, content] = Object.entries(responseSpec.content ?? {})[0] ?? [];
  expect(headers['content-type']?.split(';')[0]).toBe(mediaType);
  if (content === undefined) expect(text).toBe('');
  else assertMatchesSchema(content.schema, mediaType === 'application/json' ? JSON.parse(text) : text);
}
