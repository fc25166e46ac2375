import type { ImportParameters, ImportResult } from '@crm/domain/api/imports';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { type ImportSource, type ImportTarget, sendImport } from './import-requests.ts';

interface ImportState {
  parameters: ImportParameters;
  setParameters: (parameters: ImportParameters) => void;
  /** The previous preview stays visible while new parameters are tried. */
  preview: ImportResult | undefined;
  activity: 'reading' | 'saving' | null;
  /** The uploaded fraction of the file, from 0 to 1. */
  uploadProgress: number;
  error: Error | null;
  reloadPreview: () => unknown;
  saveImport: () => void;
}

/** Previews `source` whenever the parameters change, and saves it with the same parameters. */
export function useImport(
  target: ImportTarget,
  source: ImportSource,
  onImported: (result: ImportResult) => void,
): ImportState {
  const client = useClient();
  const previewId = useId();
  const [parameters, setParameters] = useState<ImportParameters>({});
  const [uploadProgress, setUploadProgress] = useState(0);

  function sendSource(dryRun: boolean, signal?: AbortSignal): Promise<ImportResult> {
    const request = { target, source, parameters: { ...parameters, dryRun: String(dryRun) } };
    return sendImport(client, request, { signal, onProgress: setUploadProgress }).finally(() =>
      setUploadProgress(0),
    );
  }

  const previewQuery = useQuery({
    queryKey: ['import-preview', previewId, parameters],
    queryFn: ({ signal }) => sendSource(true, signal),
    placeholderData: keepPreviousData,
    // A preview can hold 50,000 rows: too many to compare or to keep.
    structuralSharing: false,
    gcTime: 0,
    throwOnError: false,
  });
  const saveMutation = useMutation({
    mutationFn: () => sendSource(false),
    onSuccess: (result) => onImported(result),
    networkMode: 'always',
    gcTime: 0,
  });

  const previewActivity = previewQuery.isFetching ? 'reading' : null;
  return {
    parameters,
    setParameters,
    preview: previewQuery.data,
    activity: saveMutation.isPending ? 'saving' : previewActivity,
    uploadProgress,
    error: previewQuery.error ?? saveMutation.error,
    reloadPreview: () => previewQuery.refetch(),
    saveImport: () => saveMutation.mutate(),
  };
}
