import { useState, type ReactElement } from 'react';
import {
  createInitialSelection,
  planImport,
  type ImportSelection,
} from '@/pages/routes/file-import/model/importPlan';
import type { ReadingState } from '@/pages/routes/file-import/model/readDocument';
import { PreviewScreen } from '@/pages/routes/file-import/ui/PreviewScreen';
import { ReadingScreen } from '@/pages/routes/file-import/ui/ReadingScreen';
import { measurePathLengthM } from '@dustbook/core/geometry';
import type { FileContent } from '@/shared/gpx';
import { useNameForm } from '@/shared/lib/forms';
import { LONG_NAME, sampleRoute, sampleTrack } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const SECTION_COUNT = 12;
const sectionLength = Math.floor(sampleTrack.points.length / SECTION_COUNT);

const sections = Array.from({ length: SECTION_COUNT }, (_, index) => {
  const points = sampleTrack.points.slice(index * sectionLength, (index + 1) * sectionLength + 1);
  const name = index === 1 ? LONG_NAME : `Valley trail, section ${index + 1}`;
  return { name, points, distanceM: measurePathLengthM(points) };
});

const waypoints = ['Fuel at the crossroads', 'Old well', 'Palm camp', 'Kasbah café'].map(
  (name, index) => ({
    ...sections[3 * index + 1].points[0],
    name,
    note: index === 0 ? 'Cash only' : '',
  })
);

const trackContent: FileContent = {
  format: 'gpx',
  name: sampleTrack.name,
  tracks: [sampleTrack],
  waypoints: [],
  roadbook: null,
  skipped: {
    invalidPointCount: 0,
    outlierPointCount: 0,
    emptyTrackCount: 0,
    unusedRouteCount: 0,
    imageCount: 0,
    speedZoneCount: 0,
  },
};

function Preview({
  indexes,
  ...contentFields
}: Partial<FileContent> & { indexes?: number[] }): ReactElement {
  const [content] = useState({ ...trackContent, ...contentFields });
  const [selection, setSelection] = useState<ImportSelection>({
    ...createInitialSelection(content),
    ...(indexes && { indexes }),
  });
  return (
    <PreviewScreen
      content={content}
      selection={selection}
      plan={planImport(content, selection)}
      nameControl={useNameForm(content.name).control}
      isSaving={false}
      onChangeSelection={(changes) => setSelection({ ...selection, ...changes })}
      onSave={ignoreEvent}
      onBack={ignoreEvent}
    />
  );
}

function Reading(state: ReadingState): ReactElement {
  return (
    <ReadingScreen
      state={state}
      onBack={ignoreEvent}
      onPickFile={ignoreEvent}
      onCancel={ignoreEvent}
      onPreviewFile={ignoreEvent}
    />
  );
}

export default {
  idle: () => <Reading status="idle" />,
  reading: () => <Reading status="reading" fileName="valley-trail.gpx" progress={0.6} />,
  unreadable: () => <Reading status="failed" cause="truncated" fittingFile={null} />,
  'too-many-points': () => (
    <Reading
      status="failed"
      cause="too_many_points"
      fittingFile={{ bytes: new Uint8Array(), content: { ...trackContent, tracks: sections } }}
    />
  ),
  track: () => <Preview />,
  waypoints: () => (
    <Preview
      waypoints={waypoints}
      skipped={{ ...trackContent.skipped, outlierPointCount: 3, emptyTrackCount: 1 }}
    />
  ),
  sections: () => <Preview tracks={sections} indexes={[0, 1, 3]} />,
  'too-long': () => <Preview tracks={[{ ...sampleTrack, distanceM: 5_200_000 }]} />,
  places: () => <Preview tracks={[]} waypoints={waypoints} />,
  openrally: () => <Preview format="openrally" roadbook={sampleRoute} />,
  'roadbook-only': () => <Preview format="openrally" roadbook={sampleRoute} tracks={[]} />,
} satisfies GalleryStates;
