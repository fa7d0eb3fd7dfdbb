import Route from 'lucide-react-native/icons/route';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Trip } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { decodeOutline } from '@/shared/lib/lines';
import { LineMap } from '@/shared/map';
import { Card, ListRow } from '@/shared/ui';

export function TripRouteCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const positions = useMemo(() => decodeOutline(trip.outline), [trip.outline]);
  const facts = [useUnitFormatter().formatDistance(trip.distanceM).text];
  if (trip.offroadPct !== null)
    facts.push(t('routes.offroadShare', { percent: Math.round(trip.offroadPct) }));
  if (trip.roadbookOnly) facts.push(t('routes.roadbookOnly'));
  return (
    <Card>
      {positions.length > 0 && (
        <View className="h-inlineMap bg-sand">
          <LineMap positions={positions} isInteractive={false} />
        </View>
      )}
      <ListRow
        icon={trip.roadbookOnly ? Rows3 : Route}
        title={trip.routeName}
        description={facts.join(' · ')}
      />
    </Card>
  );
}
