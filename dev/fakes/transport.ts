import type { Transport } from '@baton/mobile/src/api/transport';

import type { FakeNetwork } from './network';

/** Returns a transport whose requests fail while the fake device has no network. */
export function bindTransportToNetwork(transport: Transport, network: FakeNetwork): Transport {
  return {
    createSocket: options => transport.createSocket(options),
    sendRequest: config =>
      network.hasNetwork()
        ? transport.sendRequest(config)
        : Promise.reject(new Error('The fake device has no network.')),
  };
}
