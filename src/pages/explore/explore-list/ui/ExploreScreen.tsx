import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChips, IconButton, TabLayout } from '@/shared/ui';
import { EXPLORE_FILTERS, type ExploreFilter } from '../model/exploreQuery';
import { ResultList, type ResultListProps } from './ResultList';
import { ResultMap, type ResultMapProps } from './ResultMap';
import { SearchField } from './SearchField';

export interface ExploreScreenProps extends ResultListProps, ResultMapProps {
  isMapOpen: boolean;

  onSelectFilter: (filter: ExploreFilter) => void;
  onToggleMap: () => void;
}

export function ExploreScreen(props: ExploreScreenProps): ReactElement {
  const { t } = useTranslation();
  const { searchText, filter, isMapOpen, results, rider } = props;
  const filterOptions = EXPLORE_FILTERS.map((value) => ({
    value,
    label: t(`explore.list.filters.${value === 'all' && rider.isUnavailable ? 'newest' : value}`),
  }));

  return (
    <TabLayout
      title={t('common.tabs.Explore')}
      actions={
        <>
          <IconButton
            icon={Plus}
            label={t('explore.list.createShare')}
            onPress={props.onCreateShare}
          />
          <IconButton
            icon={isMapOpen ? List : MapIcon}
            label={t(isMapOpen ? 'explore.list.showList' : 'explore.list.showMap')}
            onPress={props.onToggleMap}
          />
        </>
      }
    >
      <View className="gap-sm px-lg pb-sm">
        <SearchField
          text={searchText}
          isBusy={results.isStale}
          onChangeText={props.onChangeSearchText}
        />
        <FilterChips
          options={filterOptions}
          selectedValue={filter}
          onSelect={props.onSelectFilter}
        />
      </View>
      {isMapOpen ? <ResultMap {...props} /> : <ResultList {...props} />}
    </TabLayout>
  );
}
