import assert from 'node:assert';

/** Calls the API as one person. `call` gives any answer; the others expect success and give the body. */
export function createClient(app, token) {
  async function call(method, url, body, headers) {
    const reply = await app.inject({
      method,
      url,
      body,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson =
      reply.headers['content-type']?.includes('json') && !reply.headers['content-encoding'];
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson && reply.body ? reply.json() : reply.body,
      bytes: reply.rawPayload,
    };
  }

  const succeeding = (method) => async (url, body, headers) =>
    succeeded(await call(method, url, body, headers));

  return {
    token,
    call,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}

export function succeeded({ status, body }) {
  if (status >= 300) assert.fail(`Answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** For `toMatchObject`. */
export function refusal(status, code, details) {
  return { status, body: { code, ...(details && { details }) } };
}
