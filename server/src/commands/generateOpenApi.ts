import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createOpenApiDocument } from '../common/http/openApiDocument';
import { serverModules } from '../modules';

const outputPath = path.join(import.meta.dirname, '../../openapi.json');
await writeFile(outputPath, `${JSON.stringify(createOpenApiDocument(serverModules), null, 2)}\n`);
