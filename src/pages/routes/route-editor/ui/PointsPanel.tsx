import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { LegRouteInput } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { AppText, FilterChips, Icon, SwitchRow } from '@/shared/ui';
import { measureLegsM } from '../model/draft/draft';
import { isRoadMode } from '../model/draft/draftLeg';
import { canReturnToStart, returnToStart } from '../model/draft/lineEdits';
import {
  commitEdit,
  getSelectedLegIndex,
  selectMode,
  type EditorProps,
} from '../model/editorState';
import { getLegName } from '../model/itemNames';

export function PointsPanel({ state, onUpdate }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const { draft } = state;
  const legIndex = getSelectedLegIndex(state);
  const mode = legIndex === null ? state.drawingMode : draft.legs[legIndex].mode;
  const description =
    legIndex === null
      ? t('editor.points.newLegs')
      : t('editor.points.selectedLeg', {
          name: getLegName(draft, legIndex),
          length: formatDistance(draft.legs[legIndex].line.lengthM).text,
          total: formatDistance(measureLegsM(draft.legs)).text,
        });
  return (
    <View>
      <View className="-mx-lg">
        <SwitchRow
          title={t('editor.points.followRoads')}
          description={description}
          isOn={isRoadMode(mode)}
          onChange={(isOn) =>
            onUpdate((current) => selectMode(current, isOn ? current.roadMode : 'straight'))
          }
        />
      </View>
      <View className="min-h-touch flex-row flex-wrap items-center justify-between gap-x-lg">
        {isRoadMode(mode) ? (
          <FilterChips
            options={LegRouteInput.shape.mode.options.map((value) => ({
              value,
              label: t(`editor.points.modes.${value}`),
            }))}
            selectedValue={mode}
            onSelect={(roadMode) => onUpdate((current) => selectMode(current, roadMode))}
          />
        ) : (
          <AppText variant="label" color="secondary">
            {t(`editor.points.modes.${mode}`)}
          </AppText>
        )}
        {canReturnToStart(draft) && (
          <Pressable
            role="button"
            onPress={() => onUpdate((current) => commitEdit(current, returnToStart))}
            className="min-h-touch flex-row items-center gap-xs active:opacity-60"
          >
            <Icon icon={Repeat} size="sm" color="accent" />
            <AppText variant="label" color="accent">
              {t('editor.points.backToStart')}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}
