import type { ApiRequest } from '../api/ApiClient';
import type { AppThunk } from './store';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Downloads a CSV file from the API and opens the share sheet. The content never enters the Redux store. */
export function shareCsvFile(
  name: string,
  request: ApiRequest,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { client, services }) => {
    // A blob keeps the byte order mark, which decoding to text would drop.
    const content = await client.sendRequest<Blob>({
      ...request,
      responseType: 'blob',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    await services.fileShare.shareFile({ name, mimeType: 'text/csv', content });
  };
}
