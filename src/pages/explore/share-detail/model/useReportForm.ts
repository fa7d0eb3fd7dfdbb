import { MAX_REPORT_COMMENT_LENGTH } from '@dustbook/core/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ShareReportReason, type ShareReportInput } from '@/shared/api';

export type ReportValues = Required<ShareReportInput>;

export function useReportForm(): UseFormReturn<ReportValues> {
  const { t } = useTranslation();
  const maxLength = MAX_REPORT_COMMENT_LENGTH;
  const schema = z.object({
    reason: z.enum(ShareReportReason.options, t('explore.report.reasonRequired')),
    comment: z.string().trim().max(maxLength, t('common.textTooLong', { maxLength })),
  });
  return useForm({ defaultValues: { comment: '' }, resolver: zodResolver(schema) });
}
