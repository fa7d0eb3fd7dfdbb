import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RouteSummary } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { OutlineRow } from '@/shared/map';
import { getServices } from '@/shared/platform';
import { Card, ListRow, ListSection, SwitchRow } from '@/shared/ui';
import type { TripFormValues } from '../model/tripForm';

const DATE_ROWS = [
  { mode: 'date', icon: CalendarDays },
  { mode: 'time', icon: Clock },
] as const;

interface RouteFieldProps {
  route?: Pick<RouteSummary, 'name' | 'outline' | 'distanceM'>;
  isLocked: boolean;
  onPress: () => void;
}

export function RouteField({ route, isLocked, onPress }: RouteFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  if (!route)
    return (
      <Card>
        <ListRow icon={Route} title={t('groups.form.chooseRoute')} onPress={onPress} />
      </Card>
    );
  if (isLocked)
    return (
      <Card>
        <ListRow icon={Lock} title={route.name} description={t('groups.form.routeLocked')} />
      </Card>
    );
  return (
    <OutlineRow
      outline={route.outline}
      title={route.name}
      facts={[formatDistance(route.distanceM).text]}
      onPress={onPress}
    />
  );
}

export function DateFields({ control }: { control: Control<TripFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'date' });
  const { DatePickerComponent } = getServices();
  return (
    <ListSection>
      {DATE_ROWS.map(({ mode, icon }) => (
        <ListRow
          key={mode}
          icon={icon}
          title={t(`groups.form.${mode}`)}
          trailing={
            <DatePickerComponent
              mode={mode}
              label={t(`groups.form.${mode}`)}
              value={new Date(field.value)}
              onChange={(date) => field.onChange(date.toISOString())}
            />
          }
        />
      ))}
    </ListSection>
  );
}

export function CompetitionFields({
  control,
  canScoreWaypoints,
}: {
  control: Control<TripFormValues>;
  canScoreWaypoints: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { value: competition, onChange } = useController({ control, name: 'competition' }).field;
  return (
    <ListSection>
      <SwitchRow
        title={t('groups.trip.competition')}
        description={t('groups.form.competitionHint')}
        isOn={competition.enabled}
        onChange={(enabled) => onChange({ ...competition, enabled })}
      />
      <SwitchRow
        title={t('groups.form.scoreWaypoints')}
        description={t(
          `groups.form.${canScoreWaypoints ? 'scoreWaypointsHint' : 'noWaypointsHint'}`
        )}
        isOn={competition.scoreWaypoints && canScoreWaypoints}
        isDisabled={!competition.enabled || !canScoreWaypoints}
        onChange={(scoreWaypoints) => onChange({ ...competition, scoreWaypoints })}
      />
      <SwitchRow
        title={t('groups.form.scoreTime')}
        description={t('groups.form.scoreTimeHint')}
        isOn={competition.scoreTime}
        isDisabled={!competition.enabled}
        onChange={(scoreTime) => onChange({ ...competition, scoreTime })}
      />
    </ListSection>
  );
}
