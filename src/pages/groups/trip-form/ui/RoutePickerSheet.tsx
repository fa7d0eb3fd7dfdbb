import Check from 'lucide-react-native/icons/check';
import Route from 'lucide-react-native/icons/route';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { RouteSummary } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { EmptyState, Icon, ListRow, SearchableSection, Sheet } from '@/shared/ui';
import { getRouteRestriction } from '../model/tripForm';

interface RoutePickerSheetProps {
  routes: RouteSummary[];
  selectedRouteId?: string | null;
  onSelect: (route: RouteSummary) => void;
  onClose: () => void;
}

export function RoutePickerSheet({
  routes,
  selectedRouteId,
  onSelect,
  onClose,
}: RoutePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const allowedRoutes = routes.filter((route) => !getRouteRestriction(route));
  const restrictedRoutes = routes.filter((route) => getRouteRestriction(route));

  function renderOption(route: RouteSummary): ReactElement {
    const restriction = getRouteRestriction(route);
    const isSelected = route.id === selectedRouteId;
    const detail = restriction
      ? t(`groups.form.routeRestrictions.${restriction}`)
      : t('routes.noteCount', { count: route.noteCount });
    return (
      <Pressable
        key={route.id}
        role="radio"
        aria-checked={isSelected}
        disabled={restriction !== null}
        onPress={() => onSelect(route)}
        className="active:opacity-60"
      >
        <ListRow
          icon={route.roadbookOnly ? Rows3 : Route}
          title={route.name}
          isUnavailable={restriction !== null}
          description={`${formatDistance(route.distanceM).text} · ${detail}`}
          trailing={isSelected && <Icon icon={Check} color="accent" />}
        />
      </Pressable>
    );
  }

  return (
    <Sheet title={t('groups.form.chooseRoute')} onClose={onClose}>
      {routes.length === 0 ? (
        <EmptyState
          icon={Route}
          title={t('groups.form.noRoutesTitle')}
          message={t('groups.form.noRoutesMessage')}
        />
      ) : (
        <SearchableSection
          items={[...allowedRoutes, ...restrictedRoutes]}
          renderRow={renderOption}
        />
      )}
    </Sheet>
  );
}
