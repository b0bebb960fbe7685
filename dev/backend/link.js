const PORTAL_PAGE = '<html>Sign in to the hospital Wi-Fi</html>';

const answer = (status, data, headers) => {
  if (status >= 300)
    throw Object.assign(new Error(`Status ${status}`), { response: { status, data } });
  return { status, data, headers };
};

/** What can go wrong with a request. Each takes `deliver`, which passes it on to the server. */
export const FAULTS = {
  delay: until => async deliver => {
    await (typeof until === 'number'
      ? new Promise(resolve => {
          setTimeout(resolve, until);
        })
      : until);
    return deliver();
  },
  fail: () => () => Promise.reject(new Error('Network Error')),
  refuse: (status, code) => async () => answer(status, { error: { code, message: code } }),
  loseReply: () => deliver => deliver().finally(FAULTS.fail()),
  portal: () => async () => answer(200, PORTAL_PAGE),
};

/**
 * An axios `adapter` that reaches a server in this process, with no socket. Set `fault` to affect
 * every request, or call `next('POST /sync', fault)` to affect one.
 */
export const createLink = app => {
  const planned = [];

  const deliver = async ({ method, url, params = {}, headers, data, responseType }) => {
    const query = Object.entries(params).filter(
      ([, value]) => value !== undefined && value !== null
    );
    const reply = await app.inject({
      method,
      url,
      query: Object.fromEntries(query),
      headers: headers.toJSON(),
      payload: data,
    });
    const isJson = reply.headers['content-type']?.includes('json');
    if (!responseType) return answer(reply.statusCode, reply.payload, reply.headers);
    return answer(reply.statusCode, isJson ? reply.json() : reply.rawPayload);
  };

  const link = {
    fault: null,
    requests: [],
    next: (route, fault) => planned.push({ route, fault }),
    adapter: config => {
      const route = `${config.method.toUpperCase()} ${config.url}`;
      link.requests.push({ route, params: config.params, data: config.data });
      const index = planned.findIndex(plan => plan.route === route);
      const fault = index < 0 ? link.fault : planned.splice(index, 1)[0].fault;
      return fault ? fault(() => deliver(config), config) : deliver(config);
    },
  };
  return link;
};
