import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useUnitFormatter } from '@/shared/i18n';
import { createShareSchema, getInitialValues, getMinCapacity, type ShareValues } from './shareForm';
import type { ShareFormData } from './useShareFormData';

/** The form resets when `formData` has loaded, and when the rider selects another share. */
export function useShareForm(
  formData: ShareFormData | null,
  initialGroupId?: string
): UseFormReturn<ShareValues> {
  const { metersPerUnit } = useUnitFormatter();
  const { share = null, existingShares = [], positions = [] } = formData ?? {};
  return useForm({
    values: getInitialValues({
      share,
      initialGroupId,
      metersPerUnit,
      isPublished: existingShares.some(({ visibility }) => visibility === 'public'),
      hasLine: positions.length > 0,
    }),
    resolver: zodResolver(createShareSchema(getMinCapacity(share))),
  });
}
