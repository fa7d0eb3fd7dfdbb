import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseConfig } from '../common/config';
import { createContext } from '../common/context';
import { coordinateFields } from '../common/schemas';
import type { ConversionResult } from '../modules/conversion/conversionContract';
import { convertTrack } from '../modules/conversion/convertTrack';

const USAGE = 'Usage: convert-track FILE [--repeat N] [--junctions-only]';

const argumentsSchema = z.object({
  positionals: z.tuple([z.string(USAGE)], USAGE),
  values: z.object({ repeat: z.coerce.number().int().min(1), 'junctions-only': z.boolean() }),
});

const optionalNumberSchema = z.number().or(z.null()).default(null);
const trackFileSchema = z.object({
  points: z
    .array(z.object({ ...coordinateFields, ele: optionalNumberSchema, t: optionalNumberSchema }))
    .min(2),
});

async function runCommand(): Promise<void> {
  const { positionals, values } = argumentsSchema.parse(
    parseArgs({
      allowPositionals: true,
      options: {
        repeat: { type: 'string', default: '1' },
        'junctions-only': { type: 'boolean', default: false },
      },
    })
  );
  // npm runs scripts in the package directory and passes the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);
  const { points } = trackFileSchema.parse(JSON.parse(await readFile(filePath, 'utf8')));

  const { database } = createContext(parseConfig({ ...process.env, LOG_LEVEL: 'silent' }));
  try {
    let result: ConversionResult | undefined;
    const durationsMs: number[] = [];
    while (durationsMs.length < values.repeat) {
      const startTimeMs = performance.now();
      result = await convertTrack(database, {
        points,
        legs: null,
        waypoints: [],
        speedZones: [],
        junctionsOnly: values['junctions-only'],
      });
      durationsMs.push(performance.now() - startTimeMs);
    }
    console.log(JSON.stringify({ ...result, durationsMs }));
  } finally {
    await database.end();
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error);
  process.exitCode = 1;
}
