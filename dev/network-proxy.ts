import { once } from 'node:events';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { EMULATORS, type EmulatorAddresses } from './emulators';
import { Gate } from './fakes/gate';
import type { NetworkMode } from './network-mode';
import { getListeningPort } from './ports';

export interface NetworkProxy {
  /** A client that connects here reaches the emulators through the proxy. */
  addresses: EmulatorAddresses;
  setMode(mode: NetworkMode): void;
  /** Adds `roundTripMs` to each exchange, half in each direction. */
  setLatency(roundTripMs: number): void;
  resetConnections(): void;
  close(): Promise<void>;
}

/** Starts a TCP proxy on free loopback ports in front of the three emulators at `target`. */
export async function startNetworkProxy(
  target: EmulatorAddresses = EMULATORS,
): Promise<NetworkProxy> {
  let mode: NetworkMode = 'online';
  let latencyMs = 0;
  const stallGate = new Gate();
  const sockets = new Set<Socket>();
  const servers: Server[] = [];

  function forwardBytes(
    source: Socket,
    sink: Socket,
    isResponse: boolean,
  ): void {
    let lastStep = Promise.resolve();
    // Steps are chained, so that a change of mode or latency cannot reorder bytes.
    function enqueueStep(step: () => void): void {
      const dueAt = Date.now() + latencyMs / 2;
      lastStep = lastStep.then(async () => {
        if (dueAt > Date.now()) {
          await sleep(dueAt - Date.now());
        }
        await stallGate.waitUntilOpen();
        step();
      });
    }
    sockets.add(source);
    source.on('data', chunk => {
      if (!(isResponse && mode === 'drop_responses')) {
        enqueueStep(() => sink.writable && sink.write(chunk));
      }
    });
    source.on('error', () => sink.destroy());
    source.on('close', () => {
      sockets.delete(source);
      enqueueStep(() => sink.end());
    });
  }

  async function listenFor(targetPort: number): Promise<number> {
    const server = createServer({ noDelay: true }, client => {
      if (mode === 'offline') {
        client.on('error', () => client.destroy());
        client.resetAndDestroy();
        return;
      }
      const upstream = connect({
        host: target.host,
        port: targetPort,
        noDelay: true,
      });
      forwardBytes(client, upstream, false);
      forwardBytes(upstream, client, true);
    });
    servers.push(server);
    await once(server.listen(0, EMULATORS.host), 'listening');
    return getListeningPort(server);
  }

  function resetConnections(): void {
    sockets.forEach(socket => socket.destroy());
  }

  return {
    addresses: {
      host: EMULATORS.host,
      authPort: await listenFor(target.authPort),
      firestorePort: await listenFor(target.firestorePort),
      functionsPort: await listenFor(target.functionsPort),
    },
    setMode(nextMode) {
      // A stream that has lost bytes cannot continue.
      const hasLostBytes = mode === 'drop_responses' && nextMode !== mode;
      if (nextMode === 'offline' || hasLostBytes) {
        resetConnections();
      }
      mode = nextMode;
      if (mode === 'stalled') {
        stallGate.close();
      } else {
        stallGate.open();
      }
    },
    setLatency(roundTripMs) {
      latencyMs = roundTripMs;
    },
    resetConnections,
    async close() {
      const closings = servers.map(server => once(server.close(), 'close'));
      resetConnections();
      stallGate.open();
      await Promise.all(closings);
    },
  };
}
