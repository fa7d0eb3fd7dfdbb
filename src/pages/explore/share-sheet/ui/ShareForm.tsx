import { zodResolver } from '@hookform/resolvers/zod';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApiError } from '@/shared/api';
import { getErrorMessage, useUnitFormatter } from '@/shared/i18n';
import { Banner, Button, ConfirmDialog } from '@/shared/ui';
import { buildShareSettings, createShareSchema, getInitialValues } from '../model/shareForm';
import type { ShareFormData } from '../model/useShareFormData';
import type { ShareMutations } from '../model/useShareMutations';
import { AudienceField } from './AudienceField';
import { CapacityField } from './CapacityField';
import { TrimField } from './TrimField';

interface ShareFormProps extends ShareFormData {
  initialGroupId?: string;
  mutations: ShareMutations;
}

function SaveErrorBanner({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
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

function EndShareButton({ isBusy, onEnd }: { isBusy: boolean; onEnd: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        label={t('explore.sheet.end')}
        onPress={() => setIsConfirming(true)}
        className="w-secondaryAction"
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('explore.sheet.endTitle')}
          message={t('explore.sheet.endMessage')}
          confirmLabel={t('explore.sheet.end')}
          isBusy={isBusy}
          onConfirm={onEnd}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function ShareForm({
  source,
  positions,
  share,
  existingShares,
  groups,
  initialGroupId,
  mutations,
}: ShareFormProps): ReactElement {
  const { t } = useTranslation();
  const { metersPerUnit } = useUnitFormatter();
  const ridersCount = share?.ridersCount ?? 0;
  const minCapacity = Math.max(1, ridersCount);
  const { control, handleSubmit } = useForm({
    defaultValues: getInitialValues({
      share,
      initialGroupId,
      metersPerUnit,
      isPublished: existingShares.some(({ visibility }) => visibility === 'public'),
      hasLine: positions.length > 0,
    }),
    resolver: zodResolver(createShareSchema(minCapacity)),
  });
  const visibility = useWatch({ control, name: 'visibility' });

  const submitForm = handleSubmit((values) =>
    mutations.onSave({
      target: source,
      shareId: share?.id,
      settings: buildShareSettings(values, source.recordType),
    })
  );

  return (
    <>
      <AudienceField control={control} groups={groups} />
      <CapacityField control={control} minCapacity={minCapacity} ridersCount={ridersCount} />
      {source.recordType !== 'place' && <TrimField control={control} positions={positions} />}
      {mutations.saveError ? <SaveErrorBanner error={mutations.saveError} /> : null}
      <View className="flex-row gap-md">
        {share && (
          <EndShareButton isBusy={mutations.isEnding} onEnd={() => mutations.onEnd(share.id)} />
        )}
        <Button
          label={
            share?.visibility === visibility
              ? t('explore.sheet.saveChanges')
              : t(`explore.sheet.submit.${visibility}`)
          }
          isBusy={mutations.isSaving}
          onPress={submitForm}
          className="flex-1"
        />
      </View>
    </>
  );
}
