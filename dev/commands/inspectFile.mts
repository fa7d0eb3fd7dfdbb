import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readGpxFile, type FileContent } from '../../src/shared/gpx';

function summarizeContent({ format, tracks, waypoints, roadbook, skipped }: FileContent): object {
  return {
    format,
    tracks: tracks.map(({ name, points, distanceM }) => ({
      name,
      pointCount: points.length,
      distanceM,
    })),
    waypointCount: waypoints.length + (roadbook?.waypoints.length ?? 0),
    speedZoneCount: roadbook?.speedZones.length ?? 0,
    notes: (roadbook?.notes ?? []).map(({ totalDistM, capDeg, text, imported }) => ({
      totalDistM,
      printedTotalM: imported?.printedTotalM,
      capDeg,
      text,
    })),
    skipped,
  };
}

async function inspectFile(filePath: string): Promise<object> {
  let bytes: Uint8Array;
  try {
    bytes = await readFile(filePath);
  } catch (error) {
    return { error: { code: 'unreadable_file', message: String(error) } };
  }
  const fileName = path.basename(filePath);
  const result = await readGpxFile({ bytes, fileName, createId: randomUUID });
  if (result.status === 'cancelled') throw new Error('Reading was cancelled without a signal');
  if (result.status === 'read') return summarizeContent(result.content);
  const { code, cause, message } = result.error;
  return { error: { code, cause, message } };
}

const fileArguments = process.argv.slice(2);
if (fileArguments.length === 0) {
  console.error('Usage: npm run -s inspect-file -- FILE...');
  process.exitCode = 1;
}
for (const fileArgument of fileArguments) {
  // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
  const output = await inspectFile(path.resolve(process.env.INIT_CWD ?? '.', fileArgument));
  console.log(JSON.stringify(output));
  if ('error' in output) process.exitCode = 1;
}
