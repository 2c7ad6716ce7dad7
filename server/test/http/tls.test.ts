import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {io} from 'socket.io-client';
import {afterAll, describe, expect, it, onTestFinished} from 'vitest';
import {
  connectSocket,
  createApiClient,
  createTestBusiness,
  setUpTestServer,
} from '../support/index.ts';

const PUBLIC_URL = 'https://orders.example.com';

const certificateDirectory = mkdtempSync(path.join(tmpdir(), 'packrun-tls-'));
afterAll(() => rmSync(certificateDirectory, {recursive: true}));
const TLS_CERT_FILE = path.join(certificateDirectory, 'certificate.pem');
const TLS_KEY_FILE = path.join(certificateDirectory, 'key.pem');
const OPENSSL_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=packrun -addext subjectAltName=IP:127.0.0.1';
execFileSync(
  'openssl',
  [...OPENSSL_ARGUMENTS.split(' '), '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE],
  {stdio: 'pipe'},
);
const certificate = readFileSync(TLS_CERT_FILE, 'utf8');

const tlsServer = await setUpTestServer({PUBLIC_URL, TLS_CERT_FILE, TLS_KEY_FILE});
const proxiedServer = await setUpTestServer({PUBLIC_URL, TRUST_PROXY: '127.0.0.0/8'});

async function openSocket(serverUrl: string, token: string, options: Parameters<typeof io>[1]) {
  const socket = io(serverUrl, {
    auth: {token},
    transports: ['websocket'],
    forceNew: true,
    ...options,
  });
  onTestFinished(() => void socket.close());
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return socket;
}

describe('with a certificate', () => {
  it('serves HTTPS with HSTS and the security headers', async () => {
    const response = await tlsServer.api.get('/health').ca(certificate).expect(200);

    expect(response.headers).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
  });

  it('delivers events over WSS', async () => {
    const {admin} = await createTestBusiness(tlsServer);
    const socket = await openSocket(tlsServer.url, admin.accessToken, {ca: certificate});
    const event = new Promise(resolve => socket.on('business:updated', resolve));

    await admin.api.patch('/business').ca(certificate).send({name: 'Corner Café'}).expect(200);

    expect(await event).toMatchObject({name: 'Corner Café'});
  });

  it('does not answer plain HTTP', async () => {
    const api = createApiClient(`http://127.0.0.1:${tlsServer.port}`);

    await expect(api.get('/health')).rejects.toThrow();
  });
});

describe('behind a proxy', () => {
  it.each([
    ['https', 200],
    ['http', 400],
  ])('answers forwarded %s with %i', async (protocol, expectedStatus) => {
    const response = await proxiedServer.api.get('/health').set('X-Forwarded-Proto', protocol);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['/health', 200],
    ['/me', 400],
  ])('answers %s without X-Forwarded-Proto with %i', async (requestPath, expectedStatus) => {
    expect((await proxiedServer.api.get(requestPath)).status).toBe(expectedStatus);
  });

  it('accepts a socket that was forwarded from HTTPS', async () => {
    const {admin} = await createTestBusiness(proxiedServer);

    const socket = await openSocket(proxiedServer.url, admin.accessToken, {
      extraHeaders: {'X-Forwarded-Proto': 'https'},
    });

    expect(socket.connected).toBe(true);
  });

  it('refuses any other socket', async () => {
    const {admin} = await createTestBusiness(proxiedServer);

    await expect(connectSocket(proxiedServer.url, admin.accessToken)).rejects.toThrow();
  });
});
