import { defineConfig } from 'orval';

const input = './server/openapi.json';
const outputDirectory = './src/shared/api/generated';

export default defineConfig({
  client: {
    input,
    output: {
      target: `${outputDirectory}/client.ts`,
      schemas: { path: `${outputDirectory}/schemas`, type: 'zod' },
      clean: true,
      client: 'react-query',
      // Only this signature passes the response schema to the mutator, which sends through axios.
      httpClient: 'fetch',
      override: {
        includeSchemaInArguments: true,
        fetch: { runtimeValidation: true, includeHttpResponseReturnType: false },
        zod: { generateReusableSchemas: true },
        mutator: { path: './src/shared/api/sendRequest.ts', name: 'sendRequest' },
      },
    },
  },
});
