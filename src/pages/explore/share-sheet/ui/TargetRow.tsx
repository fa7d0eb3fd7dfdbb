import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '@/shared/i18n';
import { ListRow } from '@/shared/ui';
import type { ShareTarget } from '../model/shareTargets';

export const TARGET_ICONS = { route: Route, track: Spline, place: MapPin };

interface TargetRowProps {
  target: ShareTarget;
  trailing?: ReactNode;
  onPress: () => void;
}

export function TargetRow({ target, trailing, onPress }: TargetRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const { recordType, name, distanceM, noteCount = 0 } = target;

  const facts = [t(`explore.kinds.${recordType}`)];
  if (distanceM !== undefined) facts.push(formatDistance(distanceM).text);
  if (noteCount > 0) facts.push(t('explore.sheet.withRoadbook'));

  return (
    <ListRow
      icon={TARGET_ICONS[recordType]}
      title={name}
      description={facts.join(' · ')}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
