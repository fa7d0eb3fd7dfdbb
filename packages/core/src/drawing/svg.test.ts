import { PRINT_PALETTE, fillPath, strokePath, type Shape } from './drawing';
import { renderSvg } from './svg';

function buildDrawing(...shapes: Shape[]) {
  return { width: 20, height: 10, shapes };
}

describe('renderSvg', () => {
  it('uses the size of the drawing as the view box', () => {
    expect(renderSvg(buildDrawing())).toContain('viewBox="0 0 20 10"');
  });

  it('resolves a colour role through the palette', () => {
    const svg = renderSvg(buildDrawing(fillPath('M0 0Z')), { ...PRINT_PALETTE, ink: '#F5F5F5' });

    expect(svg).toContain('<path d="M0 0Z" fill="#F5F5F5"/>');
  });

  it('writes the dash pattern of a stroke', () => {
    const svg = renderSvg(buildDrawing({ ...strokePath('M0 0H9', 2), dash: [3, 1] }));

    expect(svg).toContain('stroke-dasharray="3 1"');
  });
});
