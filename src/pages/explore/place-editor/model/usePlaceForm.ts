import type { Position } from '@dustbook/core/geometry';
import { MAX_PLACE_NOTE_LENGTH } from '@dustbook/core/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Place } from '@/shared/api';
import { createNameSchema } from '@/shared/lib/forms';

export interface PlaceValues {
  name: string;
  note: string;
  /** Null until the rider has set the pin. */
  position: Position | null;
}

export type ValidPlaceValues = PlaceValues & { position: Position };

/** Without `place`, the form starts empty. */
export function usePlaceForm(place?: Place): UseFormReturn<PlaceValues, unknown, ValidPlaceValues> {
  const { t } = useTranslation();
  const maxLength = MAX_PLACE_NOTE_LENGTH;
  const schema = z.object({
    name: createNameSchema(),
    note: z.string().trim().max(maxLength, t('common.textTooLong', { maxLength })),
    position: z
      .custom<Position | null>()
      .pipe(z.object({ lat: z.number(), lon: z.number() }, t('explore.place.positionRequired'))),
  });

  return useForm<PlaceValues, unknown, ValidPlaceValues>({
    defaultValues: {
      name: place?.name ?? '',
      note: place?.note ?? '',
      position: place ? { lat: place.lat, lon: place.lon } : null,
    },
    resolver: zodResolver(schema),
  });
}
