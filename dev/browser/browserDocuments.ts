import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentService, IncomingDocument } from '@/shared/platform';
import { printPageImages } from './pageImagePdf';

/** A web address after this prefix stands in for a file that another app sends. */
export const CONTENT_URL_PREFIX = 'content://browser/';

async function fetchDocument(url: string, name: string): Promise<IncomingDocument> {
  const blob = await (await fetch(url)).blob();
  return {
    name,
    sizeBytes: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
    deleteCopy: () => URL.revokeObjectURL(url),
  };
}

export const browserDocuments: DocumentService = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    return assets ? fetchDocument(assets[0].uri, assets[0].name) : null;
  },
  openDocument: (url) => fetchDocument(url.slice(CONTENT_URL_PREFIX.length), 'sample.gpx'),
  printToPdf: printPageImages,
  async shareDocument({ name, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes]));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
