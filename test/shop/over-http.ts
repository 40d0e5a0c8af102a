/** Has the `inject` of a Fastify app, so the API tests' client can call a real process. */
export function overHttp(origin) {
  return {
    async inject({ method, url, body, headers }) {
      const isJson = body?.constructor === Object;
      const answer = await fetch(new URL(url, origin), {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
        redirect: 'manual',
      });
      const bytes = Buffer.from(await answer.arrayBuffer());
      return {
        statusCode: answer.status,
        // fetch has already undone the compression.
        headers: { ...Object.fromEntries(answer.headers), 'content-encoding': undefined },
        body: bytes.toString(),
        rawPayload: bytes,
        json: () => JSON.parse(bytes.toString()),
      };
    },
  };
}
