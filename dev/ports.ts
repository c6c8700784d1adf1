import { once } from 'node:events';
import { connect, createServer, type Server } from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Server is not listening on a TCP port: ${address}`);
  }
  return address.port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const port = getListeningPort(server);
  await once(server.close(), 'close');
  return port;
}

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(port, LOOPBACK_HOST);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}
