// Replays rides through the navigation reducer and prints one line of JSON for each file.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  createRideState,
  prepareRoute,
  reduceRide,
  selectInstruments,
  selectRideSummary,
  selectSpeedZoneAlert,
  type RideSummary,
  type SpeedZoneAlert,
} from '@dustbook/core/navigation';
import { z } from 'zod';

const positionSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number() });

const rideSchema = z.object({
  route: z.object({
    geometry: z.array(positionSchema),
    waypoints: z.array(
      positionSchema.extend({
        distM: z.number(),
        radiusM: z.number(),
        order: z.number(),
        mandatory: z.boolean(),
      })
    ),
    speedZones: z.array(
      z.object({ startDistM: z.number(), endDistM: z.number(), limitKmh: z.number() })
    ),
  }),
  fixes: z.array(
    positionSchema.extend({
      t: z.number(),
      accuracyM: z.number().nullable(),
      speedMps: z.number().nullable(),
      headingDeg: z.number().nullable(),
    })
  ),
});

interface ReplayedState {
  progressM: number;
  totalM: number;
  isOffTrack: boolean;
  speedZone: SpeedZoneAlert['status'] | 'none';
}

function readRide(filePath: string): z.infer<typeof rideSchema> {
  const result = rideSchema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

function replayFile(filePath: string): { states: ReplayedState[]; summary: RideSummary } {
  const ride = readRide(filePath);
  const route = prepareRoute({ ...ride.route, notes: [] });
  let state = createRideState(route);
  const states = ride.fixes.map((fix): ReplayedState => {
    state = reduceRide(route, state, { type: 'fix', ...fix });
    const { progressM, totalM, isOffTrack } = selectInstruments(route, state);
    const speedZone = selectSpeedZoneAlert(route, state)?.status ?? 'none';
    return { progressM, totalM, isOffTrack, speedZone };
  });
  return { states, summary: selectRideSummary(route, state) };
}

// npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
const callerDirectory = process.env.INIT_CWD ?? process.cwd();
const filePaths = process.argv.slice(2);

if (filePaths.length === 0) {
  console.error('Usage: npm run -s replay-ride -- FILE...');
  process.exitCode = 1;
}

for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify(replayFile(path.resolve(callerDirectory, filePath))));
  } catch (error) {
    const message = `${filePath}: ${String(error)}`;
    console.log(JSON.stringify({ error: { code: 'unreadable_file', message } }));
    process.exitCode = 1;
  }
}
