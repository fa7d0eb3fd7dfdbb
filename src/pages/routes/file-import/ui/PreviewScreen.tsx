import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FileContent, FileTrack, FileWaypoint } from '@/shared/gpx';
import {
  AppText,
  Button,
  FormTextField,
  Pill,
  RecyclingList,
  StackLayout,
  TextField,
} from '@/shared/ui';
import { isWaypointsOnly } from '../model/importPlan';
import { NotePreview } from './NotePreview';
import { PreviewFooter, type PreviewFooterProps } from './PreviewFooter';
import { PreviewMap } from './PreviewMap';
import { PreviewSummary } from './PreviewSummary';
import { SelectableRow } from './SelectableRow';
import { WaypointOptions } from './WaypointOptions';

interface PreviewScreenProps extends PreviewFooterProps {
  nameControl: Control<{ name: string }>;
  onBack: () => void;
}

function listSelectableItems(content: FileContent): (FileTrack | FileWaypoint)[] {
  if (isWaypointsOnly(content)) return content.waypoints;
  return content.tracks.length > 1 ? content.tracks : [];
}

/** A share of the height, so that the map gives way to the keyboard. */
function getMapHeightClass({ tracks, waypoints, roadbook }: FileContent): string {
  return tracks.length === 1 && waypoints.length === 0 && !roadbook ? 'h-3/5' : 'h-1/3';
}

export function PreviewScreen(props: PreviewScreenProps): ReactElement {
  const { t } = useTranslation();
  const { content, selection, plan, onChangeSelection } = props;
  const { indexes } = selection;
  const listRef = useRef<FlashListRef<FileTrack | FileWaypoint>>(null);
  const items = listSelectableItems(content);
  const hasOnlyWaypoints = isWaypointsOnly(content);
  const areAllSelected = indexes.length === items.length;
  const showsJoinOrder = !hasOnlyWaypoints && selection.isJoined && indexes.length > 1;

  function toggleItem(toggledIndex: number): void {
    onChangeSelection({
      indexes: indexes.includes(toggledIndex)
        ? indexes.filter((index) => index !== toggledIndex)
        : [...indexes, toggledIndex],
    });
  }

  function saveImport(): void {
    // The name field and its error are at the top.
    listRef.current?.scrollToTop();
    props.onSave();
  }

  const header = (
    <View className="gap-lg px-lg pt-md">
      <PreviewSummary content={content} plan={plan} />
      {plan.tracks.length > 1 && (
        <TextField readOnly label={t('common.name')} placeholder={t('files.import.ownNames')} />
      )}
      {!hasOnlyWaypoints && plan.tracks.length <= 1 && (
        <FormTextField
          control={props.nameControl}
          name="name"
          label={t('common.name')}
          returnKeyType="done"
        />
      )}
      {items.length > 0 && (
        <View className="-mr-md -mt-sm flex-row items-center">
          <AppText role="heading" variant="cardTitle" className="flex-1">
            {t(hasOnlyWaypoints ? 'files.import.waypointCount' : 'files.import.trackCount', {
              count: items.length,
            })}
          </AppText>
          <Button
            variant="plain"
            label={t(areAllSelected ? 'files.import.selectNone' : 'files.import.selectAll')}
            onPress={() => onChangeSelection({ indexes: areAllSelected ? [] : [...items.keys()] })}
          />
        </View>
      )}
    </View>
  );

  return (
    <StackLayout
      title={t('files.import.title')}
      onBack={props.onBack}
      actions={
        <View className="pr-md">
          <Pill label={t(`files.kinds.${content.format}`)} />
        </View>
      }
      isScrollable={false}
      footer={<PreviewFooter {...props} onSave={saveImport} />}
    >
      {(hasOnlyWaypoints || content.tracks.length > 0) && (
        <View
          className={`mx-lg mb-xs overflow-hidden rounded-card bg-sand ${getMapHeightClass(content)}`}
        >
          <PreviewMap content={content} selectedIndexes={indexes} isJoined={selection.isJoined} />
        </View>
      )}
      <RecyclingList
        ref={listRef}
        data={items}
        extraData={selection}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item, index }) => (
          <SelectableRow
            item={item}
            isSelected={indexes.includes(index)}
            joinNumber={showsJoinOrder ? indexes.indexOf(index) + 1 : undefined}
            onToggle={() => toggleItem(index)}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View className="gap-xl py-xl">
            {!hasOnlyWaypoints && content.waypoints.length > 0 && (
              <View className="px-lg">
                <WaypointOptions {...props} />
              </View>
            )}
            {content.roadbook && <NotePreview roadbook={content.roadbook} />}
          </View>
        }
      />
    </StackLayout>
  );
}
