import type {
  ImportConfirmation,
  ImportOptions,
  ImportOutcome,
  ImportPreview,
  ImportProgress,
  ImportResult,
  ImportRowPage,
} from '../api/schema.generated';
import type { PickedDocument } from '../services/DocumentPicker';
import { baseApi, CURSOR_PAGING } from './baseApi';

export interface ImportRowsQuery {
  importId: string;
  /** Keeps the rows of each preview apart in the cache. */
  version: number;
  outcome: ImportOutcome;
}

interface Upload {
  document: PickedDocument;
  onProgress(fraction: number): void;
}

// A whole catalogue on a mobile connection outlasts the usual timeout.
const UPLOAD_TIMEOUT_MS = 300_000;
const CATALOG_TIMEOUT_MS = 60_000;

function getImportUrl(importId: string, resource: string): string {
  return `/products/imports/${encodeURIComponent(importId)}/${resource}`;
}

export const catalogApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createImport: build.mutation<ImportPreview, Upload>({
      query({ document, onProgress }) {
        const data = new FormData();
        document.appendTo(data, 'file');
        return {
          method: 'POST',
          url: '/products/imports',
          data,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        };
      },
    }),
    setImportOptions: build.mutation<
      ImportPreview,
      { importId: string; options: ImportOptions }
    >({
      query: ({ importId, options }) => ({
        method: 'PUT',
        url: getImportUrl(importId, 'options'),
        data: options,
        timeout: CATALOG_TIMEOUT_MS,
      }),
    }),
    listImportRows: build.infiniteQuery<
      ImportRowPage,
      ImportRowsQuery,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { importId, outcome }, pageParam }) => ({
        url: getImportUrl(importId, 'rows'),
        params: { outcome, cursor: pageParam },
      }),
    }),
    confirmImport: build.mutation<
      ImportResult,
      { importId: string } & ImportConfirmation
    >({
      query: ({ importId, ...data }) => ({
        method: 'POST',
        url: getImportUrl(importId, 'confirmation'),
        data,
        timeout: CATALOG_TIMEOUT_MS,
      }),
      invalidatesTags: ['Product', 'Dashboard'],
    }),
    getImportProgress: build.query<ImportProgress, string>({
      query: importId => ({ url: getImportUrl(importId, 'progress') }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useConfirmImportMutation,
  useCreateImportMutation,
  useGetImportProgressQuery,
  useListImportRowsInfiniteQuery,
  useSetImportOptionsMutation,
} = catalogApi;
