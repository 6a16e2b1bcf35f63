import { once } from 'node:events';
import { createServer } from 'node:http';
import { runInThisContext } from 'node:vm';
import { rateSet2026 } from '../../../../test/rateSets';
import { classifyRatesResponse } from '../classifyRatesResponse';
import { createHttpRatesSource } from '../createHttpRatesSource';

let server;

async function createLoopbackSource(handleRequest, timeoutMs) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpRatesSource(`http://127.0.0.1:${server.address().port}/rates.json`, timeoutMs);
}

beforeAll(() => {
  // The presets replace fetch with a client that needs a phone, so Node's own stands in.
  Object.assign(globalThis, runInThisContext('({ fetch, AbortSignal })'));
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('returns the body and ETag of a 200', async () => {
  const source = await createLoopbackSource((_request, response) =>
    response.writeHead(200, { ETag: '"v1"' }).end('{"year":2027}'),
  );

  expect(await source.fetchRates(null)).toEqual({
    status: 'modified',
    body: '{"year":2027}',
    etag: '"v1"',
  });
});

test.each([
  ['"v1"', '"v1"'],
  [null, 'absent'],
])('sends the ETag %s as If-None-Match %s', async (etag, expected) => {
  const source = await createLoopbackSource((request, response) =>
    response.end(request.headers['if-none-match'] ?? 'absent'),
  );

  expect((await source.fetchRates(etag)).body).toBe(expected);
});

test.each([
  [304, 'notModified'],
  [404, 'httpError'],
  [500, 'httpError'],
])('reports status %d as %s', async (statusCode, expected) => {
  const source = await createLoopbackSource((_request, response) =>
    response.writeHead(statusCode).end(),
  );

  expect(await source.fetchRates('"v1"')).toEqual({ status: expected });
});

test('an HTML page is rejected as a rates file', async () => {
  const source = await createLoopbackSource((_request, response) =>
    response.end('<html>Wi-Fi login</html>'),
  );

  expect(classifyRatesResponse(await source.fetchRates(null), [rateSet2026], rateSet2026)).toEqual({
    outcome: 'rejected',
  });
});

test('rejects a body that is cut off', async () => {
  const source = await createLoopbackSource((_request, response) => {
    response
      .writeHead(200, { 'Content-Length': 1_000 })
      .write('{"year":', () => response.destroy());
  });

  await expect(source.fetchRates(null)).rejects.toMatchObject({ name: 'TypeError' });
});

test('times out on a body that stalls', async () => {
  const source = await createLoopbackSource(
    (_request, response) => response.write('{"year":'),
    300,
  );

  await expect(source.fetchRates(null)).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('allows 8 seconds by default', async () => {
  const createTimeoutSignal = jest.spyOn(AbortSignal, 'timeout');
  const source = await createLoopbackSource((_request, response) => response.end());
  await source.fetchRates(null);

  expect(createTimeoutSignal).toHaveBeenCalledWith(8_000);
});
