import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { googleImagery } from '../../src/services/googleTiles';

const DAY_MS = 86_400_000;
const AREA = { north: 50.65, south: 50.64, east: -1.93, west: -1.95, zoom: 17 };
const VIEWPORT = {
  copyright: 'Imagery ©2027 Maxar',
  maxZoomRects: [
    { maxZoom: 15, north: 90, south: -90, east: 180, west: -180 },
    { maxZoom: 20, north: 51, south: 50, east: -1, west: -2 },
    { maxZoom: 22, north: 52, south: 51, east: -1, west: -2 },
  ],
};

let server, host, requests, now, fault, imageryFor;
const sessionsMade = () => requests.filter(({ path }) => path === '/v1/createSession').length;

beforeEach(async () => {
  [requests, now, fault] = [[], Date.UTC(2027, 0, 1), null];
  server = createServer(async (request, response) => {
    const { pathname: path, searchParams } = new URL(request.url, host);
    requests.push({
      method: request.method,
      path,
      query: Object.fromEntries(searchParams),
      body: await text(request),
    });
    if (fault) return fault(response);
    const session = { session: `s+${sessionsMade()}`, expiry: String((now + 14 * DAY_MS) / 1000) };
    response.end(JSON.stringify(path === '/v1/createSession' ? session : VIEWPORT));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  host = `http://127.0.0.1:${server.address().port}`;
  imageryFor = clientWith({});
});

afterEach(() => server.close().closeAllConnections());

function clientWith(options) {
  return googleImagery({
    key: 'test-key',
    language: 'en-GB',
    region: 'GB',
    now: () => now,
    host,
    ...options,
  });
}

test('it asks nothing until imagery is wanted, then opens a session and fetches the credit', async () => {
  expect(requests).toEqual([]);
  expect(await imageryFor(AREA)).toEqual({
    tiles: `${host}/v1/2dtiles/{z}/{x}/{y}?session=s%2B1&key=test-key`,
    maxZoom: 20,
    credit: 'Imagery ©2027 Maxar',
    goodForMs: 13 * DAY_MS,
  });
  const bounds = { north: '50.65', south: '50.64', east: '-1.93', west: '-1.95' };
  expect(requests).toEqual([
    {
      method: 'POST',
      path: '/v1/createSession',
      query: { key: 'test-key' },
      body: '{"mapType":"satellite","language":"en-GB","region":"GB"}',
    },
    {
      method: 'GET',
      path: '/tile/v1/viewport',
      query: { ...bounds, zoom: '18', session: 's+1', key: 'test-key' },
      body: '',
    },
  ]);
});

test('a session is used again, and renewed a day before it expires', async () => {
  await imageryFor(AREA);
  now += 13 * DAY_MS - 1;
  expect((await imageryFor(AREA)).tiles).toContain('s%2B1');
  now += 1;
  expect((await imageryFor(AREA)).tiles).toContain('s%2B2');
});

test.each([
  ['refuses', (response) => response.writeHead(403).end('{}')],
  ['answers with a marina’s sign-in page', (response) => response.end('<html>')],
  ['drops the connection', (response) => response.destroy()],
])('when the server %s it rejects, and opens a new session next time', async (_, answer) => {
  await imageryFor(AREA);
  fault = answer;
  await expect(imageryFor(AREA)).rejects.toBeDefined();
  fault = null;
  expect((await imageryFor(AREA)).tiles).toContain('s%2B2');
});

test('a server that never answers is given up on', async () => {
  fault = () => undefined;
  await expect(clientWith({ timeoutMs: 20 })(AREA)).rejects.toMatchObject({ name: 'TimeoutError' });
});
