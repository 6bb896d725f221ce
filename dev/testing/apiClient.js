/** An HTTP client whose methods resolve to `{ status, headers, body }` for every status. */
export function createApiClient(baseUrl, token) {
  async function sendRequest(method, path, body, headers) {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
      body,
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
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
