import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DocumentService, IncomingDocument } from '@/shared/platform';

const GPX_SHARING_OPTIONS = { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' };
const PDF_SHARING_OPTIONS = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

/** iOS copies a file from another app to the app's Documents/Inbox, and never deletes it. */
function isInboxCopy({ uri }: File): boolean {
  // On iOS, /var is a symbolic link to /private/var.
  return uri.replace('file:///private/', 'file:///').startsWith(`${Paths.document.uri}Inbox/`);
}

function createIncomingDocument(file: File, name: string): IncomingDocument {
  return {
    name,
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    deleteCopy() {
      if (isInboxCopy(file) && file.exists) file.delete();
    },
  };
}

export const phoneDocuments: DocumentService = {
  async pickDocument() {
    // A GPX MIME filter makes files unselectable. A copy would come before the size check.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    return assets ? createIncomingDocument(new File(assets[0].uri), assets[0].name) : null;
  },

  async openDocument(url) {
    const file = new File(url);
    return createIncomingDocument(file, file.name);
  },

  async printToPdf({ html, widthPt, heightPt }) {
    // Without textZoom, Android applies the system's font scale to the page.
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      textZoom: 100,
    });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },

  async shareDocument({ name, kind, bytes }) {
    // The receiving app can read the file after the sheet has closed, so it stays until the next export.
    const exportDirectory = new Directory(Paths.cache, 'exports');
    if (exportDirectory.exists) exportDirectory.delete();
    const file = new File(exportDirectory, name);
    file.create({ intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, kind === 'pdf' ? PDF_SHARING_OPTIONS : GPX_SHARING_OPTIONS);
  },
};
