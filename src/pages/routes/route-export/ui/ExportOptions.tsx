import type { FileKind } from '@dustbook/core/file-name';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Route } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { AppText, Banner, Button, SegmentedControl } from '@/shared/ui';
import type { ExportRequest } from '../model/useRouteExport';
import { computePageLayout, PAPERS, type Paper } from '../pdf/pageLayout';
import { FormatOption } from './FormatOption';

const FILE_KINDS: FileKind[] = ['pdf', 'gpx', 'openrally'];

export interface ExportOptionsProps {
  route: Route;
  isOffline: boolean;
  isExporting: boolean;
  error: Error | null;
  onExport: (request: ExportRequest) => void;
  onClearError: () => void;
}

function findUnmetRequirement(
  { roadbookOnly, notes }: Route,
  kind: FileKind
): 'needsLine' | 'needsNotes' | 'needsConversion' | null {
  if (kind === 'gpx') return roadbookOnly ? 'needsLine' : null;
  if (notes.length > 0) return null;
  return roadbookOnly ? 'needsNotes' : 'needsConversion';
}

export function ExportOptions({
  route,
  isOffline,
  isExporting,
  error,
  onExport,
  onClearError,
}: ExportOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [selectedKind, setSelectedKind] = useState(
    () => FILE_KINDS.find((kind) => !findUnmetRequirement(route, kind)) ?? 'pdf'
  );
  const [paper, setPaper] = useState<Paper>('a5');
  const canExport = !findUnmetRequirement(route, selectedKind);

  function renderFormatOption(kind: FileKind): ReactElement {
    const requirement = findUnmetRequirement(route, kind);
    return (
      <FormatOption
        key={kind}
        kind={kind}
        description={t(
          requirement ? `files.export.${requirement}` : `files.export.descriptions.${kind}`
        )}
        isSelected={canExport && kind === selectedKind}
        isUnavailable={requirement !== null}
        isDisabled={isExporting}
        onSelect={() => {
          setSelectedKind(kind);
          onClearError();
        }}
      />
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('files.export.format')} className="gap-sm">
        {FILE_KINDS.map(renderFormatOption)}
      </View>
      {canExport && selectedKind === 'pdf' && (
        <View className="gap-sm">
          <SegmentedControl
            label={t('files.export.paper')}
            options={PAPERS.map((value) => ({ value, label: t(`files.export.papers.${value}`) }))}
            selectedValue={paper}
            onSelect={setPaper}
          />
          <AppText variant="metadata" color="secondary" className="text-center">
            {[
              t(`files.export.paperDescriptions.${paper}`),
              t('files.export.pageCount', {
                count: computePageLayout(paper, route.notes.length).pageCount,
              }),
            ].join(' · ')}
          </AppText>
        </View>
      )}
      {error && <Banner icon={TriangleAlert} tone="danger" message={getErrorMessage(error)} />}
      {!error && isOffline && selectedKind !== 'pdf' && (
        <Banner icon={CloudOff} message={t('files.export.offline')} />
      )}
      <Button
        icon={Share}
        label={t('files.export.submit', { format: t(`files.kinds.${selectedKind}`) })}
        isBusy={isExporting}
        isDisabled={!canExport}
        onPress={() => onExport({ route, kind: selectedKind, paper })}
      />
    </>
  );
}
