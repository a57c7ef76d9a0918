import {once} from 'node:events';
import http from 'node:http';
import {text} from 'node:stream/consumers';
import vm from 'node:vm';

/** The address, unless it leads off this machine. */
export const onLoopback = url => {
  if (!url.startsWith('http://127.0.0.1:')) {
    throw new Error(`A test tried to reach ${url}`);
  }
  return url;
};

/** Node's own fetch, which the phone presets replace with a stub. */
export const loopbackFetch = async (url, options) =>
  vm.runInThisContext('fetch')(onLoopback(url), options);

/** A loopback server that keeps what is posted to it. Set `answer` to change its reply. */
export const startStandIn = async () => {
  const standIn = {posts: [], answer: response => response.end('OK')};
  const server = http.createServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader(
      'Access-Control-Allow-Headers',
      request.headers['access-control-request-headers'] ?? '',
    );
    if (request.method === 'OPTIONS') {
      response.end();
      return;
    }
    const {url, headers} = request;
    standIn.posts.push({url, headers, body: await text(request)});
    standIn.answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  standIn.address = `http://127.0.0.1:${server.address().port}`;
  standIn.close = () =>
    new Promise(resolve => {
      server.close(resolve);
      server.closeAllConnections();
    });
  return standIn;
};

export const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

export const until = async isDone => {
  for (let tries = 0; !isDone(); tries += 1) {
    if (tries === 1000) {
      throw new Error(`Still false: ${isDone}`);
    }
    await pause(10);
  }
};
