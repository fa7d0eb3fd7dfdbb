import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '@/shared/i18n';
import type { EditorProps } from '../../model/editorState';
import { getWaypointName } from '../../model/itemNames';
import { PlanList, type PlanRow } from './PlanList';

export function WaypointsPanel(props: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatShortDistance } = useUnitFormatter();
  const rows = props.state.draft.waypoints.map((waypoint, index): PlanRow => {
    const { id, anchor, radiusM, mandatory } = waypoint;
    const facts = t('editor.waypoints.facts', {
      distance: formatDistance(anchor.distM, 2).text,
      radius: formatShortDistance(radiusM).text,
      requirement: t(mandatory ? 'editor.waypoints.mandatory' : 'editor.waypoints.optional'),
    });
    return {
      id,
      title: getWaypointName(waypoint, index),
      description: anchor.isOnLine ? facts : t('editor.waypoints.offLine'),
      isInvalid: !anchor.isOnLine,
      selection: { kind: 'waypoint', waypoint },
    };
  });
  return (
    <PlanList
      {...props}
      icon={Flag}
      emptyTitle={t('editor.waypoints.empty')}
      hint={t('editor.waypoints.hint')}
      rows={rows}
    />
  );
}
