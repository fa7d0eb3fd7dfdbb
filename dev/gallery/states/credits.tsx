import { CreditsScreen } from '@/pages/profile/credits/ui/CreditsScreen';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

export default {
  ready: () => <CreditsScreen onOpenUrl={ignoreEvent} onBack={ignoreEvent} />,
} satisfies GalleryStates;
