import { defineConfig } from 'orval';

const input = { target: 'server/openapi.yaml', filters: { tags: ['auth', 'alerts', 'keys', 'push'] } };

// useDates stays off: converting timestamps would alter signed fields.
export default defineConfig({
  client: {
    input,
    output: {
      target: 'src/lib/api/generated/client.ts',
      client: 'axios-functions',
      prettier: true,
      override: { mutator: { path: 'src/lib/api/sendRequest.ts', name: 'sendRequest' } },
    },
  },
  schemas: {
    input,
    output: {
      target: 'src/lib/api/generated/schemas.ts',
      client: 'zod',
      prettier: true,
      override: {
        zod: {
          strict: { body: true, response: true },
          generate: { body: true, response: true, query: false, param: false, header: false },
        },
      },
    },
  },
});
