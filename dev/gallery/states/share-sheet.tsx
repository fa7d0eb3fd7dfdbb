import type { ReactElement } from 'react';
import type { ShareTarget } from '@/pages/explore/share-sheet/model/shareTargets';
import type { ShareFormData } from '@/pages/explore/share-sheet/model/useShareFormData';
import {
  ShareSettingsSheet,
  type ShareSettingsSheetProps,
} from '@/pages/explore/share-sheet/ui/ShareSettingsSheet';
import { TargetSelectorSheet } from '@/pages/explore/share-sheet/ui/TargetSelectorSheet';
import { ApiError } from '@/shared/api';
import {
  LONG_NAME,
  sampleDraftRoute,
  samplePlace,
  sampleRoute,
} from '../../fixtures/sampleRecords';
import { sampleOwnShare } from '../../fixtures/sampleShares';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const routeTarget: ShareTarget = { ...sampleRoute, recordType: 'route' };
const draftTarget: ShareTarget = { ...sampleDraftRoute, name: LONG_NAME, recordType: 'route' };
const placeTarget: ShareTarget = { ...samplePlace, recordType: 'place' };
const outdatedShare = { ...sampleOwnShare, isOutdated: true };

const formData: ShareFormData = {
  source: routeTarget,
  positions: sampleRoute.geometry,
  share: null,
  existingShares: [],
  groups: [
    { id: 'club', name: 'Dune Club' },
    { id: 'friends', name: 'Sunday riders' },
  ],
};

function Settings({
  saveError = null,
  ...props
}: Partial<ShareSettingsSheetProps> & { saveError?: unknown }): ReactElement {
  return (
    <ShareSettingsSheet
      target={routeTarget}
      state={{ status: 'ready', data: formData }}
      mutations={{
        saveError,
        isSaving: false,
        isEnding: false,
        onSave: ignoreEvent,
        onEnd: ignoreEvent,
        onResetError: ignoreEvent,
      }}
      onSelectShare={ignoreEvent}
      onChangeTarget={ignoreEvent}
      onClose={ignoreEvent}
      {...props}
    />
  );
}

export default {
  route: () => <Settings />,
  place: () => (
    <Settings
      target={placeTarget}
      initialGroupId="club"
      state={{ status: 'ready', data: { ...formData, source: placeTarget, positions: [] } }}
    />
  ),
  outdated: () => (
    <Settings
      state={{
        status: 'ready',
        data: { ...formData, share: outdatedShare, existingShares: [outdatedShare] },
      }}
    />
  ),
  refused: () => <Settings saveError={new ApiError('not_enough_tracks', 'otherTrackCount=0')} />,
  loading: () => <Settings state={{ status: 'loading' }} />,
  offline: () => (
    <Settings state={{ status: 'error', error: { code: 'offline' }, onRetry: ignoreEvent }} />
  ),
  selector: () => (
    <TargetSelectorSheet
      targets={[routeTarget, draftTarget, placeTarget]}
      onSelect={ignoreEvent}
      onClose={ignoreEvent}
    />
  ),
  'empty-selector': () => (
    <TargetSelectorSheet targets={[]} onSelect={ignoreEvent} onClose={ignoreEvent} />
  ),
} satisfies GalleryStates;
