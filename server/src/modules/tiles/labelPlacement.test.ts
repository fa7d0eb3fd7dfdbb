import { describe, expect, it } from 'vitest';
import { fitLabels, selectVisibleLabels, type MeasuredLabel } from './labelPlacement';

function buildLabel(id: number, overrides: Partial<MeasuredLabel> = {}): MeasuredLabel {
  const box = { x: 100, y: 100, widthPx: 60, heightPx: 20 };
  return { id, kind: 'village', text: `Label ${id}`, angleDeg: 0, ...box, ...overrides };
}

describe('selectVisibleLabels', () => {
  it('keeps the more important of two overlapping labels', () => {
    const town = buildLabel(2, { kind: 'town', x: 150 });

    expect(selectVisibleLabels([buildLabel(1), town])).toEqual([town]);
  });

  it('keeps labels that only touch', () => {
    expect(selectVisibleLabels([buildLabel(1), buildLabel(2, { x: 160 })])).toHaveLength(2);
  });

  it('does not repeat a text nearby', () => {
    const labels = [buildLabel(1, { text: 'N 27' }), buildLabel(2, { text: 'N 27', y: 250 })];

    expect(selectVisibleLabels(labels)).toEqual([labels[0]]);
  });

  it('does not depend on the order of its input', () => {
    expect(selectVisibleLabels([buildLabel(2), buildLabel(1)])).toEqual([buildLabel(1)]);
  });
});

describe('fitLabels', () => {
  const viewport = { westM: 0, northM: 0, widthPx: 200, heightPx: 200, zoom: 12 };

  it('shifts a label off the route line', () => {
    expect(fitLabels([buildLabel(1)], viewport, [{ x: 100, y: 100 }])).toMatchObject([
      { x: 100, y: 84 },
    ]);
  });

  it('drops a label outside the image', () => {
    expect(fitLabels([buildLabel(1, { x: -20 })], viewport, [])).toEqual([]);
  });
});
