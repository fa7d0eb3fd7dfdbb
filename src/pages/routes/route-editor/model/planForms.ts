import { MAX_NAME_LENGTH, MAX_SPEED_LIMIT_KMH, MAX_WAYPOINT_RADIUS_M } from '@dustbook/core/limits';
import { z } from 'zod';
import { i18n, type UnitFormatter } from '@/shared/i18n';
import { createAnchorAtDistance, createAnchorAtPosition } from './draft/anchors';
import {
  measureLegsM,
  type Anchor,
  type Draft,
  type DraftSpeedZone,
  type DraftWaypoint,
} from './draft/draft';
import { findZoneError, MIN_ZONE_LENGTH_M } from './draft/planEdits';
import type { GestureError } from './editorState';

/** Metres in a kilometre, and yards in a mile. */
const SHORT_UNITS_PER_UNIT = { km: 1000, mi: 1760 };

/** A stored quantity that the rider types in their own unit. */
interface QuantityField {
  storedValue: number;
  storedUnitsPerTypedUnit: number;
  decimalCount: number;
  /** The range, in stored units. */
  min: number;
  max: number;
}

interface FormDefinition<Values, Output> {
  defaultValues: Values;
  schema: z.ZodType<Output, Values>;
}

type WaypointValues = { name: string; anchor: string; radiusM: string; mandatory: boolean };
type SpeedZoneValues = { limitKmh: string; start: string; end: string };

export function getGestureErrorMessage(error: GestureError, formatter: UnitFormatter): string {
  const minLength = formatter.formatShortDistance(MIN_ZONE_LENGTH_M).text;
  return i18n.t(`editor.gestureErrors.${error}`, { minLength });
}

/** Unchanged text yields `storedValue` exactly, so that rounding does not alter it. */
function defineQuantity(field: QuantityField): FormDefinition<string, number> {
  const { storedValue, storedUnitsPerTypedUnit, decimalCount, min, max } = field;
  const formatValue = (value: number): string =>
    (value / storedUnitsPerTypedUnit).toFixed(decimalCount);
  const [defaultText, minText, maxText] = [storedValue, min, max].map(formatValue);
  const message = i18n.t('editor.forms.outOfRange', { min: minText, max: maxText });
  const schema = z
    .string()
    .trim()
    .regex(/^\d*[.,]?\d+$/, message)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number().min(Number(minText), message).max(Number(maxText), message))
    .transform((typedValue) =>
      typedValue === Number(defaultText)
        ? storedValue
        : Math.min(max, Math.round(typedValue * storedUnitsPerTypedUnit))
    );
  return { defaultValues: defaultText, schema };
}

function defineAnchor(
  { position, distM }: Anchor,
  { legs }: Draft,
  { metersPerUnit }: UnitFormatter
): FormDefinition<string, Anchor> {
  const { defaultValues, schema } = defineQuantity({
    storedValue: distM,
    storedUnitsPerTypedUnit: metersPerUnit,
    decimalCount: 2,
    min: 0,
    max: measureLegsM(legs),
  });
  return {
    defaultValues,
    schema: schema.transform((typedDistM) =>
      typedDistM === distM
        ? createAnchorAtPosition(legs, position, distM)
        : createAnchorAtDistance(legs, typedDistM)
    ),
  };
}

export function defineWaypointForm(
  waypoint: DraftWaypoint,
  draft: Draft,
  formatter: UnitFormatter
): FormDefinition<WaypointValues, DraftWaypoint> {
  const anchor = defineAnchor(waypoint.anchor, draft, formatter);
  const radius = defineQuantity({
    storedValue: waypoint.radiusM,
    storedUnitsPerTypedUnit: formatter.metersPerUnit / SHORT_UNITS_PER_UNIT[formatter.units],
    decimalCount: 0,
    min: 1,
    max: MAX_WAYPOINT_RADIUS_M,
  });
  const nameSchema = z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, i18n.t('common.textTooLong', { maxLength: MAX_NAME_LENGTH }));
  return {
    defaultValues: {
      name: waypoint.name,
      anchor: anchor.defaultValues,
      radiusM: radius.defaultValues,
      mandatory: waypoint.mandatory,
    },
    schema: z
      .object({
        name: nameSchema,
        anchor: anchor.schema,
        radiusM: radius.schema,
        mandatory: z.boolean(),
      })
      .transform((fields) => ({ ...fields, id: waypoint.id })),
  };
}

export function defineSpeedZoneForm(
  zone: DraftSpeedZone,
  draft: Draft,
  formatter: UnitFormatter
): FormDefinition<SpeedZoneValues, DraftSpeedZone> {
  const start = defineAnchor(zone.start, draft, formatter);
  const end = defineAnchor(zone.end, draft, formatter);
  const limit = defineQuantity({
    storedValue: zone.limitKmh,
    storedUnitsPerTypedUnit: formatter.metersPerUnit / 1000,
    decimalCount: 0,
    min: 1,
    max: MAX_SPEED_LIMIT_KMH,
  });
  return {
    defaultValues: {
      limitKmh: limit.defaultValues,
      start: start.defaultValues,
      end: end.defaultValues,
    },
    schema: z
      .object({ limitKmh: limit.schema, start: start.schema, end: end.schema })
      .transform((fields, context) => {
        const editedZone = { ...fields, id: zone.id };
        const error = findZoneError(editedZone, draft.speedZones);
        if (!error) return editedZone;
        const message = getGestureErrorMessage(error, formatter);
        context.addIssue({
          code: 'custom',
          path: [fields.start.isOnLine ? 'end' : 'start'],
          message,
        });
        return z.NEVER;
      }),
  };
}
