import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { ActionBar, Banner, ConfirmDialog } from '@/shared/ui';
import { buildShareSettings, type ShareValues } from '../model/shareForm';
import type { ShareFormData } from '../model/useShareFormData';
import type { ShareMutations } from '../model/useShareMutations';

interface ShareFooterProps extends Pick<ShareFormData, 'source' | 'share'> {
  form: UseFormReturn<ShareValues>;
  mutations: ShareMutations;
}

function SaveErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const message = getErrorMessage(error);
  if (error instanceof ApiError && error.code === 'not_enough_tracks') {
    return (
      <Banner
        tone="warning"
        icon={CircleAlert}
        title={message}
        message={t('explore.sheet.publishingRule')}
      />
    );
  }
  return <Banner tone="danger" icon={CircleAlert} message={message} />;
}

export function ShareFooter({ source, share, form, mutations }: ShareFooterProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const visibility = useWatch({ control: form.control, name: 'visibility' });

  const submitForm = form.handleSubmit((values) =>
    mutations.onSave({
      target: source,
      shareId: share?.id,
      settings: buildShareSettings(values, source.recordType),
    })
  );
  const submitLabel =
    share?.visibility === visibility
      ? t('explore.sheet.saveChanges')
      : t(`explore.sheet.submit.${visibility}`);
  const endAction = { label: t('explore.sheet.end'), onPress: () => setIsConfirmingEnd(true) };

  return (
    <>
      <ActionBar
        notice={<SaveErrorBanner error={mutations.saveError} />}
        secondary={share ? endAction : undefined}
        primary={{ label: submitLabel, isBusy: mutations.isSaving, onPress: submitForm }}
      />
      {share && isConfirmingEnd && (
        <ConfirmDialog
          isDestructive
          title={t('explore.sheet.endTitle')}
          message={t('explore.sheet.endMessage')}
          confirmLabel={t('explore.sheet.end')}
          isBusy={mutations.isEnding}
          onConfirm={() => mutations.onEnd(share.id)}
          onCancel={() => setIsConfirmingEnd(false)}
        />
      )}
    </>
  );
}
