import { request } from 'node:http';
import { json } from 'node:stream/consumers';

// node:http rather than fetch, whose overhead adds up over the tests' thousands of requests.
function getResponse(url, options, body) {
  return new Promise((resolve, reject) => request(url, options, resolve).on('error', reject).end(body));
}

/** An HTTP client whose methods resolve to `{ status, headers, body }` for every status. */
export function createApiClient(baseUrl, token) {
  async function sendRequest(method, path, body, headers) {
    const options = { method, headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) } };
    const response = await getResponse(`${baseUrl}${path}`, options, body);
    return {
      status: response.statusCode,
      headers: new Headers(response.headers),
      body: await json(response),
    };
  }

  function sendJson(method, path, body) {
    return sendRequest(method, path, body && JSON.stringify(body), { 'Content-Type': 'application/json' });
  }

  function sendBytes(method, path, bytes, headers) {
    return sendRequest(method, path, bytes, { 'Content-Type': 'application/octet-stream', ...headers });
  }

  return {
    sendBytes,
    get: (path, query) => sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => sendJson('POST', path, body),
    patch: (path, body) => sendJson('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

/** Returns the `data` of a request that must succeed. */
export async function getData(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 400) {
    throw new Error(`The request failed with ${status} ${body.code}: ${body.message}`);
  }
  return body.data;
}
