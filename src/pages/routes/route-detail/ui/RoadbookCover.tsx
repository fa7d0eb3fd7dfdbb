import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoadbookExcerpt } from '@/entities/roadbook';
import type { Route } from '@/shared/api';
import { shadows } from '@/shared/config';
import type { MapInsets } from '@/shared/map';
import { AppText, Icon } from '@/shared/ui';

/** Fills the screen when the sheet is at its lowest position. */
const COVER_ROW_COUNT = 5;

interface RoadbookCoverProps {
  route: Route;
  coveredInsets: MapInsets;
}

/** The first rows of a roadbook-only route, which has no line to show on a map. */
export function RoadbookCover({ route, coveredInsets }: RoadbookCoverProps): ReactElement {
  const { t } = useTranslation();

  if (route.notes.length === 0) {
    return (
      <View
        className="flex-1 items-center justify-center gap-md"
        style={{ paddingTop: coveredInsets.top, paddingBottom: coveredInsets.bottom }}
      >
        <View className="h-illustration w-illustration items-center justify-center rounded-pill bg-surface">
          <Icon icon={NotebookPen} size="xl" color="accent" />
        </View>
        <AppText variant="cardTitle">{t('roadbook.empty.title')}</AppText>
      </View>
    );
  }
  return (
    <View aria-hidden style={{ paddingTop: coveredInsets.top }}>
      <View className="mx-2xl mt-md" style={{ boxShadow: shadows.floating }}>
        <RoadbookExcerpt {...route} rowCount={COVER_ROW_COUNT} />
      </View>
    </View>
  );
}
