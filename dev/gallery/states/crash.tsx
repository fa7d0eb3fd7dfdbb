import { CrashScreen } from '@/app/entry/CrashScreen';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

export default {
  error: () => <CrashScreen resetErrorBoundary={ignoreEvent} />,
} satisfies GalleryStates;
