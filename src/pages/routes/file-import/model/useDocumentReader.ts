import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getServices, type IncomingDocument } from '@/shared/platform';
import { readDocument, type ImportFile, type ImportState } from './readDocument';

interface DocumentReader {
  state: ImportState;
  pickFile: () => void;
  cancelReading: () => void;
  previewFile: (file: ImportFile) => void;
}

/**
 * On mount, it reads `fileUrl`, or opens the picker when that is undefined. `onInitialPickCancel`
 * runs when the rider closes that first picker.
 */
export function useDocumentReader(
  fileUrl: string | undefined,
  onInitialPickCancel: () => void
): DocumentReader {
  const { documents } = getServices();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);

  async function readWithProgress(document: IncomingDocument): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (progress: number): void =>
      setState({ status: 'reading', fileName: document.name, progress });
    onProgress(0);
    try {
      const nextState = await readDocument(document, { signal, onProgress });
      if (!signal.aborted) setState(nextState);
    } finally {
      document.deleteCopy();
    }
  }

  function loadDocument(request: Promise<IncomingDocument | null>, onCancel?: () => void): void {
    request
      .then((document) => (document ? readWithProgress(document) : onCancel?.()))
      .catch(() => setState({ status: 'failed', cause: 'inaccessible', fittingFile: null }));
  }

  const loadInitialDocument = useEffectEvent(() => {
    if (fileUrl === undefined) loadDocument(documents.pickDocument(), onInitialPickCancel);
    else loadDocument(documents.openDocument(fileUrl));
  });

  useEffect(() => {
    loadInitialDocument();
    return () => abortControllerRef.current?.abort();
  }, []);

  return {
    state,
    pickFile: () => loadDocument(documents.pickDocument()),
    cancelReading() {
      abortControllerRef.current?.abort();
      setState({ status: 'idle' });
    },
    previewFile: (file) => setState({ status: 'read', file }),
  };
}
