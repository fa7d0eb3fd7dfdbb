import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CLIENT_DIRECTORY = 'src/shared/api/generated';

function readGeneratedFiles(): string {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.join(CLIENT_DIRECTORY, fileName));
  return ['server/openapi.json', ...clientPaths.sort()]
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('');
}

const previousContent = readGeneratedFiles();
execSync('npm run -s generate-api', { stdio: 'inherit' });
if (readGeneratedFiles() !== previousContent) {
  console.error(
    `server/openapi.json or ${CLIENT_DIRECTORY} was outdated and has been regenerated. Commit the result.`
  );
  process.exitCode = 1;
}
