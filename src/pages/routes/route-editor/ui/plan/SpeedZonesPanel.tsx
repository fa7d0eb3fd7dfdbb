import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '@/shared/i18n';
import { findZoneError } from '../../model/draft/planEdits';
import type { EditorProps } from '../../model/editorState';
import { getGestureErrorMessage } from '../../model/planForms';
import { PlanList, type PlanRow } from './PlanList';

export function SpeedZonesPanel(props: EditorProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const { speedZones } = props.state.draft;
  const rows = speedZones.map((zone): PlanRow => {
    const error = findZoneError(zone, speedZones);
    const range = t('common.range', {
      from: formatter.formatDistance(zone.start.distM, 2).value,
      to: formatter.formatDistance(zone.end.distM, 2).text,
    });
    return {
      id: zone.id,
      title: formatter.formatSpeed(zone.limitKmh).text,
      description: error ? getGestureErrorMessage(error, formatter) : range,
      isInvalid: error !== null,
      selection: { kind: 'speedZone', zone },
    };
  });
  return (
    <PlanList
      {...props}
      icon={Gauge}
      emptyTitle={t('editor.speedZones.empty')}
      hint={t('editor.speedZones.hint')}
      rows={rows}
    />
  );
}
