import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_OFFSET_M, type FileContent } from '@/shared/gpx';
import { useUnitFormatter } from '@/shared/i18n';
import { AppText, ListSection, SwitchRow } from '@/shared/ui';
import type { ImportSelection } from '../model/importPlan';

/** More names than fit in two lines. */
const MAX_LISTED_NAME_COUNT = 40;

interface WaypointOptionsProps {
  content: FileContent;
  selection: ImportSelection;
  onChangeSelection: (changes: Partial<ImportSelection>) => void;
}

export function WaypointOptions({
  content: { waypoints, roadbook },
  selection,
  onChangeSelection,
}: WaypointOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDistance } = useUnitFormatter();
  const names = waypoints.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  return (
    <ListSection title={t('files.import.waypointCount', { count: waypoints.length })}>
      <AppText variant="metadata" color="secondary" numberOfLines={2} className="mx-lg my-md">
        {names.join(' · ')}
      </AppText>
      {roadbook === null && (
        <SwitchRow
          title={t('files.import.addWaypoints')}
          description={t('files.import.addWaypointsDescription', {
            distance: formatShortDistance(MAX_OFFSET_M).text,
          })}
          isOn={selection.addsRouteWaypoints}
          onChange={(addsRouteWaypoints) => onChangeSelection({ addsRouteWaypoints })}
        />
      )}
      <SwitchRow
        title={t('files.import.savePlaces')}
        description={t('files.import.savePlacesDescription')}
        isOn={selection.savesPlaces}
        onChange={(savesPlaces) => onChangeSelection({ savesPlaces })}
      />
    </ListSection>
  );
}
