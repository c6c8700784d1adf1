import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import type { EmulatorAddresses } from '../emulators';
import { type NetworkProxy, startNetworkProxy } from '../network-proxy';
import { NETWORK_PATH, networkRequestSchema } from './network-protocol';

/** Gives each browser its own network proxy, so that one can go offline while another stays online. */
export function createNetworkPlugin(): Plugin {
  const proxiesByDeviceId = new Map<string, Promise<NetworkProxy>>();

  async function configureProxy(
    request: IncomingMessage,
  ): Promise<EmulatorAddresses> {
    const { deviceId, networkMode, latencyMs } = networkRequestSchema.parse(
      await json(request),
    );
    const pendingProxy = proxiesByDeviceId.get(deviceId) ?? startNetworkProxy();
    proxiesByDeviceId.set(deviceId, pendingProxy);
    const proxy = await pendingProxy;
    proxy.setMode(networkMode);
    proxy.setLatency(latencyMs);
    return proxy.addresses;
  }

  function addMiddleware(server: ViteDevServer | PreviewServer): void {
    server.middlewares.use(NETWORK_PATH, (request, response, next) => {
      configureProxy(request).then(
        addresses => response.end(JSON.stringify(addresses)),
        next,
      );
    });
  }

  return {
    name: 'preview-network',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
