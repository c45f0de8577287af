const nodeFetch = globalThis.fetch;

// The emulators close an idle connection after five seconds. While loading modules blocks the event
// loop, Node misses that and sends the next request on the closed socket, where it fails.
globalThis.fetch = (url, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return nodeFetch(url, { ...options, headers });
};
