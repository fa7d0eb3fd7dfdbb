import { useState, type ReactElement } from 'react';
import type { PageProps, ScreenParams } from '@/shared/navigation';
import { useShareTargets, type ShareTarget } from '../model/shareTargets';
import { useShareFormData } from '../model/useShareFormData';
import { useShareMutations } from '../model/useShareMutations';
import { ShareSettingsSheet } from './ShareSettingsSheet';
import { TargetSelectorSheet } from './TargetSelectorSheet';

interface TargetSharingProps {
  target: ShareTarget;
  params: ScreenParams['ShareSheet'];
  onChangeTarget: () => void;
  onClose: () => void;
}

function TargetSharing({
  target,
  params,
  onChangeTarget,
  onClose,
}: TargetSharingProps): ReactElement {
  const [shareId, setShareId] = useState(params.share?.id);
  const state = useShareFormData(target, { shareId, groupId: params.groupId });
  const mutations = useShareMutations();

  function selectShare(newShareId: string): void {
    mutations.onResetError();
    setShareId(newShareId);
  }

  return (
    <ShareSettingsSheet
      target={target}
      state={state}
      initialGroupId={params.groupId}
      mutations={mutations}
      onSelectShare={selectShare}
      onChangeTarget={onChangeTarget}
      onClose={onClose}
    />
  );
}

export function ShareSheetPage({
  navigation,
  route: { params },
}: PageProps<'ShareSheet'>): ReactElement {
  const targets = useShareTargets();
  const [targetId, setTargetId] = useState(
    params.routeId ?? params.trackId ?? params.placeId ?? params.share?.targetId
  );
  const target = targets.find(({ id }) => id === targetId);

  function clearTarget(): void {
    navigation.setParams({ share: undefined });
    setTargetId(undefined);
  }

  if (!target)
    return (
      <TargetSelectorSheet targets={targets} onSelect={setTargetId} onClose={navigation.goBack} />
    );
  return (
    <TargetSharing
      target={target}
      params={params}
      onChangeTarget={clearTarget}
      onClose={navigation.goBack}
    />
  );
}
