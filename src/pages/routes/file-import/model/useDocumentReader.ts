import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { getServices, type IncomingDocument } from '@/shared/platform';
import { readDocument, type ImportFile, type ImportState } from './readDocument';

/** A render after every time slice would take about a sixth of the reading time. */
const PROGRESS_INTERVAL_MS = 200;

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
  const setThrottledState = useThrottledCallback(setState, PROGRESS_INTERVAL_MS, {
    trailing: false,
  });

  async function readWithProgress(document: IncomingDocument): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const readingState = { status: 'reading', fileName: document.name, progress: 0 } as const;
    const onProgress = (progress: number): void => setThrottledState({ ...readingState, progress });
    setState(readingState);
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
