import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LoadState } from '@/shared/lib/load-state';
import { AppText, Banner, Card, ErrorState, FilterChips, Sheet, Skeleton } from '@/shared/ui';
import type { ShareTarget } from '../model/shareTargets';
import { useShareForm } from '../model/useShareForm';
import { NEW_SHARE_ID, type ShareFormData } from '../model/useShareFormData';
import type { ShareMutations } from '../model/useShareMutations';
import { AudienceField } from './AudienceField';
import { CapacityField } from './CapacityField';
import { ShareFooter } from './ShareFooter';
import { TargetRow } from './TargetRow';
import { TrimField } from './TrimField';

export interface ShareSettingsSheetProps {
  target: ShareTarget;
  state: LoadState<ShareFormData>;
  initialGroupId?: string;
  mutations: ShareMutations;
  onSelectShare: (shareId: string) => void;
  onChangeTarget: () => void;
  onClose: () => void;
}

function ExistingShares({
  target,
  source,
  share,
  existingShares,
  onSelectShare,
}: ShareFormData & Pick<ShareSettingsSheetProps, 'target' | 'onSelectShare'>): ReactElement {
  const { t } = useTranslation();
  const shareOptions = existingShares.map(({ id, visibility, groupName }) => ({
    value: id,
    label: t(`explore.sheet.existing.${visibility}`, { groupName }),
  }));

  return (
    <View className="-mb-xs -mt-sm gap-xs">
      <FilterChips
        options={[...shareOptions, { value: NEW_SHARE_ID, label: t('explore.sheet.newShare') }]}
        selectedValue={share?.id ?? NEW_SHARE_ID}
        onSelect={onSelectShare}
      />
      {target.recordType === 'route' && source.id !== target.id && (
        <Banner icon={Info} message={t('explore.sheet.otherSource', { name: target.name })} />
      )}
      {share?.isOutdated && (
        <Banner tone="accent" icon={RefreshCw} message={t('explore.sheet.outdated')} />
      )}
    </View>
  );
}

export function ShareSettingsSheet({
  target,
  state,
  initialGroupId,
  mutations,
  onSelectShare,
  onChangeTarget,
  onClose,
}: ShareSettingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const formData = state.status === 'ready' ? state.data : null;
  const form = useShareForm(formData, initialGroupId);

  return (
    <Sheet
      title={t('common.share')}
      footer={formData && <ShareFooter {...formData} form={form} mutations={mutations} />}
      onClose={onClose}
    >
      <Card>
        <TargetRow
          target={formData?.source ?? target}
          trailing={
            <AppText variant="label" color="onAccentTint">
              {t('explore.sheet.changeTarget')}
            </AppText>
          }
          onPress={onChangeTarget}
        />
      </Card>
      {state.status === 'loading' && <Skeleton shape="row" />}
      {state.status === 'error' && <ErrorState error={state.error} onRetry={state.onRetry} />}
      {formData && formData.existingShares.length > 0 && (
        <ExistingShares {...formData} target={target} onSelectShare={onSelectShare} />
      )}
      {formData && (
        <>
          <AudienceField control={form.control} groups={formData.groups} />
          <CapacityField control={form.control} share={formData.share} />
          {formData.source.recordType !== 'place' && (
            <TrimField control={form.control} positions={formData.positions} />
          )}
        </>
      )}
    </Sheet>
  );
}
