import { CloudError } from '../../src/rules/sync/failures';
import type { CloudTransport, Connectivity } from '../../src/types/cloud';
import { createCloudServer, type CloudServer } from './cloudServer';

type RequestHook = (method: keyof CloudTransport) => void | Promise<void>;

export interface CloudStandIn extends CloudTransport {
  /** The signed-in account. Phones that share a server sync. Null is signed out. */
  server: CloudServer | null;
  /** Runs before the server sees a request. It can fail or delay the request. */
  beforeRequest?: RequestHook;
  /** Runs after the server has handled a request. It can lose or delay the response. */
  beforeResponse?: RequestHook;
}

export interface ConnectivityStandIn extends Connectivity {
  setConnected(isConnected: boolean): void;
}

/** One phone's network and iCloud account. It starts online and signed in. */
export function createCloudStandIns(initialServer = createCloudServer()) {
  const listeners = new Set<() => void>();
  let isConnected = true;

  async function sendRequest<Result>(
    method: keyof CloudTransport,
    handleRequest: (server: CloudServer) => Result,
  ): Promise<Result> {
    await cloud.beforeRequest?.(method);
    if (!cloud.server) {
      throw new CloudError('signedOut');
    }
    // iOS caches the account, so reading it needs no network.
    if (!isConnected && method !== 'getAccountId') {
      throw new CloudError('offline');
    }
    const result = handleRequest(cloud.server);
    await cloud.beforeResponse?.(method);
    return result;
  }

  const cloud: CloudStandIn = {
    server: initialServer,
    getAccountId: () => sendRequest('getAccountId', server => server.accountId),
    createZone: () => sendRequest('createZone', server => server.createZone()),
    deleteZone: () => sendRequest('deleteZone', server => server.deleteZone()),
    fetchChanges: (token, limit) =>
      sendRequest('fetchChanges', server => server.fetchChanges(token, limit)),
    saveRecords: uploads => sendRequest('saveRecords', server => server.saveRecords(uploads)),
  };

  const connectivity: ConnectivityStandIn = {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach(listener => listener());
    },
  };
  return { cloud, connectivity };
}
