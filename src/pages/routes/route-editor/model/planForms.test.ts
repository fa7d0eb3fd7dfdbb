import { addSpeedZone, addWaypoint, drawDraft } from '@test/draftFactory';
import type { Units } from '@/shared/api';
import { createUnitFormatter } from '@/shared/i18n';
import { defineSpeedZoneForm, defineWaypointForm } from './planForms';

const lineDraft = drawDraft('straight', [0], [5000]);
const draft = addWaypoint(addSpeedZone(addSpeedZone(lineDraft, 500, 1000), 2000, 3000), 100);

function submitZone(units: Units, values: object) {
  const form = defineSpeedZoneForm(draft.speedZones[0], draft, createUnitFormatter(units));
  return form.schema.safeParse({ ...form.defaultValues, ...values });
}

it('converts a limit in mph to km/h', () => {
  expect(submitZone('mi', { limitKmh: '25' }).data?.limitKmh).toBe(40);
});

it('keeps an unchanged limit that has no whole value in mph', () => {
  expect(submitZone('mi', {}).data?.limitKmh).toBe(30);
});

it('accepts a decimal comma', () => {
  expect(submitZone('km', { end: '1,5' }).data?.end.distM).toBe(1500);
});

it('accepts a zone that ends where the next one starts', () => {
  expect(submitZone('km', { end: '2' }).success).toBe(true);
});

it.each([
  [{ limitKmh: '' }, 'Enter a number from 1 to 250.'],
  [{ limitKmh: '251' }, 'Enter a number from 1 to 250.'],
  [{ end: '5.1' }, 'Enter a number from 0.00 to 5.00.'],
  [{ end: '0.3' }, expect.stringMatching(/^A zone must end at least 20\sm after its start/)],
  [{ end: '2.5' }, expect.stringMatching(/^Speed zones can’t overlap/)],
])('refuses the zone values %j', (values, expectedMessage) => {
  const messages = submitZone('km', values).error?.issues.map(({ message }) => message);

  expect(messages).toEqual([expectedMessage]);
});

it('converts a waypoint radius in yards to metres', () => {
  const form = defineWaypointForm(draft.waypoints[0], draft, createUnitFormatter('mi'));

  expect(form.schema.parse({ ...form.defaultValues, radiusM: '100' }).radiusM).toBe(91);
});
