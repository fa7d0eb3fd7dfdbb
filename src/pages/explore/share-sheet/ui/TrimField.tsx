import type { Position } from '@dustbook/core/geometry';
import { useCallback, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnitFormatter } from '@/shared/i18n';
import { useStepsResult } from '@/shared/lib/steps';
import { MapView } from '@/shared/map';
import { Card, SegmentedControl, SwitchRow } from '@/shared/ui';
import { listTrimRadiiM, type ShareValues } from '../model/shareForm';
import { createTrimMapProps } from '../model/trimOverlays';

function TrimMap({
  positions,
  radiusM,
}: {
  positions: readonly Position[];
  radiusM: number;
}): ReactElement {
  const { t } = useTranslation();
  const mapProps = useStepsResult(
    useCallback(() => createTrimMapProps(positions, radiusM), [positions, radiusM])
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('explore.sheet.trimPreview')}
      pointerEvents="none"
      className="h-thumbnail bg-sand"
    >
      {mapProps && <MapView {...mapProps} isInteractive={false} />}
    </View>
  );
}

interface TrimFieldProps {
  control: Control<ShareValues>;
  /** Empty for a roadbook-only route, which has no map. */
  positions: readonly Position[];
}

export function TrimField({ control, positions }: TrimFieldProps): ReactElement {
  const { t } = useTranslation();
  const { metersPerUnit, formatDistance } = useUnitFormatter();
  const { field: isTrimmed } = useController({ control, name: 'isTrimmed' });
  const { field: radiusM } = useController({ control, name: 'trimRadiusM' });
  const radiusOptions = listTrimRadiiM(metersPerUnit, radiusM.value).map((value) => ({
    value,
    label: formatDistance(value).text,
  }));

  return (
    <Card>
      <SwitchRow
        title={t('explore.sheet.trim')}
        description={t('explore.sheet.trimDescription')}
        isOn={isTrimmed.value}
        onChange={isTrimmed.onChange}
      />
      {positions.length > 0 && (
        <TrimMap positions={positions} radiusM={isTrimmed.value ? radiusM.value : 0} />
      )}
      {isTrimmed.value && (
        <View className="p-sm">
          <SegmentedControl
            label={t('explore.sheet.trimRadius')}
            options={radiusOptions}
            selectedValue={radiusM.value}
            onSelect={radiusM.onChange}
          />
        </View>
      )}
    </Card>
  );
}
