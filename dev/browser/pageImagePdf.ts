import { pdf } from 'tinypdf';
import type { PrintJob } from '@/shared/platform';

const PIXELS_PER_POINT = 2.5;

async function renderJpeg(page: Element, { widthPt, heightPt }: PrintJob): Promise<Uint8Array> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(page))}`;
  await image.decode();

  const canvas = new OffscreenCanvas(widthPt * PIXELS_PER_POINT, heightPt * PIXELS_PER_POINT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No canvas context for widthPt=${widthPt} heightPt=${heightPt}`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

/** A web page cannot print to a file, so this PDF holds one image of each page's SVG. */
export async function printPageImages(job: PrintJob): Promise<Uint8Array<ArrayBuffer>> {
  const pages = new DOMParser()
    .parseFromString(job.html, 'text/html')
    .querySelectorAll('body > * > svg');
  const { widthPt, heightPt } = job;
  const builder = pdf();
  for (const page of pages) {
    const jpeg = await renderJpeg(page, job);
    builder.page(widthPt, heightPt, (context) => context.image(jpeg, 0, 0, widthPt, heightPt));
  }
  return new Uint8Array(builder.build());
}
