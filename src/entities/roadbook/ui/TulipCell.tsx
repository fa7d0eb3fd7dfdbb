import type { RoadbookNote } from '@dustbook/core/roadbook';
import { drawSymbol, isSymbolName } from '@dustbook/core/symbols';
import { drawTulip } from '@dustbook/core/tulip';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemeScope } from '@/shared/ui';
import { RULE_WIDTH, type RowLayout } from '../model/rowLayout';
import { DrawingView } from './DrawingView';
import { ImportedImage } from './ImportedImage';

export function TulipCell({
  note,
  layout,
}: {
  note: RoadbookNote;
  layout: RowLayout;
}): ReactElement {
  const tulipImage = note.imported?.tulipImage ?? null;
  const dangerSymbol = `danger_${note.dangerLevel}`;
  return (
    <View
      className="border-rule"
      style={{
        width: layout.tulipWidth,
        borderLeftWidth: RULE_WIDTH,
        borderRightWidth: RULE_WIDTH,
      }}
    >
      {tulipImage === null ? (
        <View className="absolute inset-2xs">
          <DrawingView drawing={drawTulip(note)} />
        </View>
      ) : (
        <ImportedImage dataUrl={tulipImage} noteId={note.id} />
      )}
      {/* An imported image holds its author's danger marks, but not those of an edit. */}
      {tulipImage !== null && note.edited && isSymbolName(dangerSymbol) && (
        <ThemeScope scheme="light" className="absolute left-xs top-xs">
          <DrawingView drawing={drawSymbol(dangerSymbol)} size={layout.markSize} />
        </ThemeScope>
      )}
    </View>
  );
}
