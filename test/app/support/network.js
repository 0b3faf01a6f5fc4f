import axios, { AxiosError } from 'axios';

/** Holds the in-memory backend that the app's calls and socket reach. */
export const network = { backend: null };

axios.defaults.adapter = config =>
  new Promise((resolve, reject) => {
    const fail = (code, response) => reject(new AxiosError(code, code, config, null, response));
    const timer = setTimeout(() => fail('ETIMEDOUT'), config.timeout);
    const request = {
      method: config.method,
      path: config.url,
      query: config.params,
      body: config.data instanceof FormData ? undefined : config.data && JSON.parse(config.data),
      token: config.headers.Authorization?.replace('Bearer ', ''),
    };
    network.backend.answer(request).then(answer => {
      clearTimeout(timer);
      if (!answer) return fail('ERR_NETWORK');
      const response = { status: answer.status, data: answer.body ?? '', headers: {}, config };
      return answer.status < 400 ? resolve(response) : fail('ERR_BAD_REQUEST', response);
    }, reject);
  });

// Coins' icons come by fetch.
globalThis.fetch = async url => {
  const { status, body } = await network.backend.answer({ method: 'GET', path: url.replace(/^.*?\/v1/, '') });
  return new Response(body, { status });
};
