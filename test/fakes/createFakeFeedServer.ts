import axios, { AxiosError, CanceledError } from 'axios';

/**
 * An in-memory API behind a real axios instance. Assign its properties to change the content,
 * delay the responses, fail the connection, or answer with a status or a raw body.
 */
export function createFakeFeedServer({ events = [], news = [], info = [] } = {}) {
  const server = {
    events,
    news,
    info,
    geocodeResults: {
      Bern: { lat: 46.948, lng: 7.4474, label: 'Bern, Switzerland' },
      Equator: { lat: 0, lng: 0, label: 'Equator' },
    },
    delayMs: 0,
    isUnreachable: false,
    status: null,
    rawBody: null,
    requests: [],
    httpClient: axios.create({ adapter: handleRequest }),
  };

  function waitForDelay(signal) {
    return new Promise((resolve, reject) => {
      setTimeout(resolve, server.delayMs);
      signal.addEventListener('abort', () => reject(new CanceledError()));
    });
  }

  async function handleRequest(config) {
    const { method, url, params, headers, data, signal } = config;
    server.requests.push({ method, url, params, headers: { ...headers.toJSON() }, data });
    await waitForDelay(signal);
    if (server.isUnreachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const content = url === '/geocode' ? server.geocodeResults[params.q] : server[url.slice(1)];
    const status = server.status ?? (content ? 200 : 404);
    const response = {
      status,
      data: server.rawBody ?? JSON.stringify(content),
      headers: {},
      config,
    };
    if (!config.validateStatus(status)) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }

  return server;
}
