import { REMOTE_PRESETS } from '@/entities/ride';
import { RemoteKeysScreen } from '@/pages/riding/remote-keys/ui/RemoteKeysScreen';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const handlers = {
  onBack: ignoreEvent,
  onSelectPreset: ignoreEvent,
  onSelectAction: ignoreEvent,
  onClearKey: ignoreEvent,
};

export default {
  media: () => <RemoteKeysScreen {...handlers} keys={REMOTE_PRESETS.media} selectedAction={null} />,
  assigning: () => (
    <RemoteKeysScreen {...handlers} keys={REMOTE_PRESETS.keyboard} selectedAction="switchMode" />
  ),
} satisfies GalleryStates;
