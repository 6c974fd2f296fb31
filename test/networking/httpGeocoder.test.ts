import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createHttpGeocoder } from 'src/networking/httpGeocoder';
import { GeocoderUnreachableError } from 'src/types';

type Responder = (response: ServerResponse) => void;

const ADDRESS_BODY = '{"display_name":"1 Quay Road, Portside"}';

let server: Server;
let lastRequest: IncomingMessage;

function createResponder(body: string, status = 200): Responder {
  return response => response.writeHead(status).end(body);
}

/** Returns the URL of the endpoint. */
async function startServer(sendResponse = createResponder(ADDRESS_BODY)) {
  server = createServer((request, response) => {
    lastRequest = request;
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/reverse`;
}

function stopServer() {
  server.closeAllConnections();
  return new Promise(resolve => server.close(resolve));
}

afterEach(stopServer);

describe('request', () => {
  it.each([
    [40.712776, -74.005974, '/reverse?lat=40.7128&lon=-74.0060'],
    [-0.00004, 0.00004, '/reverse?lat=0.0000&lon=0.0000'],
    [1e-7, -180, '/reverse?lat=0.0000&lon=-180.0000'],
  ])('for %d, %d is %s', async (lat, lon, expected) => {
    await createHttpGeocoder(await startServer()).reverse(lat, lon);

    expect(lastRequest.url).toBe(expected);
  });

  it("keeps the URL's own query", async () => {
    const url = `${await startServer()}?format=jsonv2&key=a%2Bb`;

    await createHttpGeocoder(url).reverse(1, 2);

    expect(lastRequest.url).toBe(
      '/reverse?format=jsonv2&key=a%2Bb&lat=1.0000&lon=2.0000',
    );
  });

  it.each([
    ['accept', 'application/json'],
    ['cache-control', 'no-store'],
    ['user-agent', 'Waystamp'],
  ])('has the header %s: %s', async (name, expected) => {
    await createHttpGeocoder(await startServer()).reverse(1, 2);

    expect(lastRequest.headers[name]).toBe(expected);
  });
});

describe('address', () => {
  it.each([
    [ADDRESS_BODY, '1 Quay Road, Portside'],
    ['{"display_name":" 1 Quay Road\\n"}', '1 Quay Road'],
    [
      '{"id":7,"display_name":"港町1丁目, شارع الميناء"}',
      '港町1丁目, شارع الميناء',
    ],
  ])('is read from %s', async (body, expected) => {
    const geocoder = createHttpGeocoder(
      await startServer(createResponder(body)),
    );

    expect(await geocoder.reverse(1, 2)).toBe(expected);
  });

  it('is read from a slow response within the timeout', async () => {
    const url = await startServer(response =>
      setTimeout(() => response.end(ADDRESS_BODY), 200),
    );

    expect(await createHttpGeocoder(url).reverse(1, 2)).toBe(
      '1 Quay Road, Portside',
    );
  });
});

describe('failed attempt', () => {
  it.each([400, 403, 404, 429, 500, 503])('on HTTP status %i', async status => {
    const url = await startServer(createResponder(ADDRESS_BODY, status));

    await expect(createHttpGeocoder(url).reverse(1, 2)).rejects.toMatchObject({
      name: 'Error',
      message: `Geocoder responded with HTTP status ${status}`,
    });
  });

  it.each([
    '',
    'null',
    '[]',
    '"1 Quay Road"',
    '{"error":"No result"}',
    '{"display_name":" "}',
    '{"display_name":42}',
    '{"display_name":"1 Quay',
    '<?xml version="1.0"?><result>1 Quay Road</result>',
    '<html><body>Sign in to this network</body></html>',
  ])('on status 200 with the body %j', async body => {
    const url = await startServer(createResponder(body));

    await expect(createHttpGeocoder(url).reverse(1, 2)).rejects.toMatchObject({
      name: 'Error',
      message: 'Geocoder response is not JSON with a non-empty display_name',
    });
  });

  it.each<[string, Responder]>([
    ['never responds', () => {}],
    [
      'sends a body that never ends',
      response => {
        const interval = setInterval(() => response.write(' '), 10);
        response.on('close', () => clearInterval(interval));
      },
    ],
  ])('when the server %s', async (_, sendResponse) => {
    const geocoder = createHttpGeocoder(await startServer(sendResponse), 200);

    await expect(geocoder.reverse(1, 2)).rejects.toMatchObject({
      name: 'Error',
      message: 'Geocoder request timed out after 200 ms',
    });
  });
});

describe('GeocoderUnreachableError', () => {
  it('when the connection is refused', async () => {
    const geocoder = createHttpGeocoder(await startServer());
    await stopServer();

    await expect(geocoder.reverse(1, 2)).rejects.toThrow(
      GeocoderUnreachableError,
    );
  });

  it.each<[string, Responder]>([
    ['before the headers', response => response.destroy()],
    [
      'during the body',
      response => response.write('{"display', () => response.destroy()),
    ],
  ])('when the connection drops %s', async (_, sendResponse) => {
    const geocoder = createHttpGeocoder(await startServer(sendResponse));

    await expect(geocoder.reverse(1, 2)).rejects.toThrow(
      GeocoderUnreachableError,
    );
  });

  it('when the TLS handshake fails', async () => {
    const url = (await startServer()).replace('http:', 'https:');

    await expect(createHttpGeocoder(url).reverse(1, 2)).rejects.toThrow(
      GeocoderUnreachableError,
    );
  });
});
