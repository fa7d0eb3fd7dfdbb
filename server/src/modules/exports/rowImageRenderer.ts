import { availableParallelism } from 'node:os';
import { createThreadPool } from '../../common/threads/threadPool';
import type { RowImageContent, paintRowImage } from './rowImagePainter';

export const PAINTER_THREAD_COUNT = Math.min(2, availableParallelism());

const painterPool = createThreadPool<typeof paintRowImage>({
  moduleUrl: new URL('./rowImagePainter.ts', import.meta.url),
  exportName: 'paintRowImage',
  maxThreadCount: PAINTER_THREAD_COUNT,
  taskCountPerThread: 4,
});

/** Resolves to the data URL of a PNG. */
export type RowImageRenderer = (content: RowImageContent) => Promise<string>;

/** Returns a renderer for one export, which paints equal images once. */
export function createRowImageRenderer(): RowImageRenderer {
  const imagesByContent = new Map<string, Promise<string>>();
  return (content) => {
    const key = JSON.stringify(content);
    const image = imagesByContent.get(key) ?? painterPool.run(content);
    imagesByContent.set(key, image);
    return image;
  };
}
