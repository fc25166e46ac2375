import { ApiClient } from './api-client.ts';
import { PDF_FILE } from './sample-files.ts';

/** `parent` is `{ parentType, parentId }`. Returns the URL and the values of the future record. */
export async function requestUploadUrl(
  apiClient,
  parent,
  { fileName, mimeType, bytes } = PDF_FILE,
) {
  const values = { ...parent, fileName, mimeType, sizeBytes: bytes.length };
  const { blobKey, url } = await apiClient.call('POST', '/v1/attachments/upload-url', values);
  // The path alone, since the server's PUBLIC_URL may differ from the address under test.
  const { pathname, search } = new URL(url);
  return { url: apiClient.url + pathname + search, values: { ...values, blobKey } };
}

/** Uploads `file`, and returns the values with which its record can be created. */
export async function uploadFile(apiClient, parent, file = PDF_FILE) {
  const { url, values } = await requestUploadUrl(apiClient, parent, file);
  await new ApiClient(apiClient.url).call('PUT', url, file.bytes);
  return values;
}

/** Uploads `file` and creates its record. */
export async function createAttachment(apiClient, parent, file = PDF_FILE) {
  return apiClient.createRecord('attachments', await uploadFile(apiClient, parent, file));
}

/** Returns the response of the attachment's signed URL, requested without a token. */
export async function downloadAttachment(apiClient, id) {
  const { url } = await apiClient.call('GET', `/v1/attachments/${id}/download-url`);
  const { pathname, search } = new URL(url);
  return new ApiClient(apiClient.url).send('GET', pathname + search);
}
