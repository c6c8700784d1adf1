import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { startNetworkProxy } from './network-proxy';
import { getListeningPort } from './ports';

const HOST = '127.0.0.1';
let server;
let proxy;

beforeEach(async () => {
  server = createServer(socket => {
    socket.on('error', () => socket.destroy());
    socket.on('data', chunk => {
      socket.write(chunk, () => server.emit('echoed', String(chunk)));
    });
  }).listen(0, HOST);
  await once(server, 'listening');
  const port = getListeningPort(server);
  proxy = await startNetworkProxy({
    host: HOST,
    authPort: port,
    firestorePort: port,
    functionsPort: port,
  });
});

afterEach(async () => {
  await proxy.close();
  server.close();
});

/** Returns the echo of `text`, or `null` if the connection ends without one. */
function requestEcho(text) {
  return new Promise(resolve => {
    const socket = connect(proxy.addresses.firestorePort, HOST);
    socket.on('data', chunk => resolve(String(chunk)));
    socket.on('error', () => resolve(null));
    socket.on('close', () => resolve(null));
    socket.write(text);
  });
}

test('forwards requests and responses while online', async () => {
  expect(await requestEcho('ping')).toBe('ping');
});

test('resets connections while offline', async () => {
  proxy.setMode('offline');

  expect(await requestEcho('ping')).toBeNull();
});

test('delivers a stalled request once it is online again', async () => {
  proxy.setMode('stalled');
  const echo = requestEcho('ping');
  await once(server, 'connection');
  proxy.setMode('online');

  expect(await echo).toBe('ping');
});

test('lets the server receive a request whose response it drops', async () => {
  proxy.setMode('drop_responses');
  const echo = requestEcho('ping');
  const [receivedText] = await once(server, 'echoed');
  proxy.setMode('online');

  expect(receivedText).toBe('ping');
  expect(await echo).toBeNull();
});
