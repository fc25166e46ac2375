import { ApiClient } from './api-client.ts';

export async function createEnquiryLink(apiClient) {
  const { id, url } = await apiClient.call('POST', '/v1/links', { kind: 'enquiry' });
  // The server's PUBLIC_URL may differ from the address under test.
  return { id, url: apiClient.url + new URL(url).pathname };
}

/** Loads the form as a visitor, and returns a function that submits it. */
export async function openEnquiryForm({ url }) {
  const visitor = new ApiClient(url);
  const [, formToken] = /name="formToken" value="(.+?)"/.exec(await visitor.call('GET', url)) ?? [];
  const submitForm = (values, headers = {}) =>
    visitor.send('POST', url, String(new URLSearchParams({ formToken, ...values })), {
      'Content-Type': 'application/x-www-form-urlencoded',
      ...headers,
    });
  return { formToken, submitForm };
}
