/** An HTTP client whose methods resolve to `{ status, headers, body }` for every status. */
export function createApiClient(baseUrl, token) {
  async function sendRequest(method, path, body) {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  return {
    get: (path, query) => sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => sendRequest('POST', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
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
