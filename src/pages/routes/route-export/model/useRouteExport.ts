import { buildFileName, type FileKind } from '@dustbook/core/file-name';
import { MAX_FILE_SIZE_BYTES } from '@dustbook/core/limits';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { Route } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { runSteps } from '@/shared/lib/steps';
import { getServices } from '@/shared/platform';
import { useSaveChanges, useSession } from '@/shared/session';
import { createUploadChange } from '@/shared/sync';
import type { Paper } from '../pdf/pageLayout';
import { buildPrintJob } from '../pdf/roadbookDocument';
import { fetchServerExport } from './serverExport';

export interface ExportRequest {
  route: Route;
  kind: FileKind;
  /** Applies to a PDF only. */
  paper: Paper;
}

/** Creates the file and opens the share sheet. Unmounting cancels an export that is under way. */
export function useRouteExport(): UseMutationResult<void, Error, ExportRequest> {
  const session = useSession();
  const saveChanges = useSaveChanges();
  const formatter = useUnitFormatter();
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function exportRoute({ route, kind, paper }: ExportRequest): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const { documents } = getServices();
    const name = buildFileName(route.name, kind);
    const bytes =
      kind === 'pdf'
        ? await documents.printToPdf(
            await runSteps(buildPrintJob(route, paper, formatter), { signal })
          )
        : await fetchServerExport(session, route, kind, signal);
    if (signal.aborted) return;
    if (kind === 'pdf' && bytes.length <= MAX_FILE_SIZE_BYTES)
      await saveChanges([createUploadChange({ name, kind }, bytes)]);
    await documents.shareDocument({ name, kind, bytes });
  }

  return useMutation({ mutationFn: exportRoute, meta: { showsOwnError: true } });
}
