import { createApi, type Transport } from "@fingerpost/contract/client";
import { unreachable } from "@fingerpost/contract/errors";
import { httpTransport } from "@fingerpost/contract/http";
import { PageSync } from "@fingerpost/mobile/src/lib/edits/page-sync";

export function memoryStorage(values = new Map<string, string>()) {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** The app's own syncing for one page, on a device whose network, clock and storage a test controls. */
export async function startDevice(baseUrl: string, token: string, pageId: string) {
  let offsetMs = 0;
  let run = 0;
  const http = httpTransport({
    baseUrl,
    getToken: () => token,
    onServerTime: (time) => (offsetMs = time - (Date.now() + device.clockErrorMs)),
  });

  const device = {
    online: true,
    clockErrorMs: 0,
    /** Stands between the app and the server: `send` makes the real call. */
    network: (send: () => Promise<unknown>, ..._call: Parameters<Transport>) => send(),
    storage: memoryStorage(),
    warnings: [] as string[],
    sync: undefined as unknown as PageSync,
    get page() {
      return device.sync.store.getState().page!;
    },
    get status() {
      return device.sync.store.getState().status;
    },

    /** Kills the app, wherever it is, and opens it again on what it had stored. */
    async restart() {
      const thisRun = ++run;
      const isOnline = () => device.online && run === thisRun;
      device.storage = memoryStorage(new Map(device.storage.values));
      device.sync = new PageSync(
        {
          api: createApi(async (name, call) => {
            if (!isOnline()) throw unreachable();
            return device.network(() => http(name, call), name, call);
          }),
          storage: device.storage,
          prefixes: { edits: "edits.", copies: "copies." },
          clock() {
            const now = Date.now() + device.clockErrorMs;
            return { device: now, server: now + offsetMs };
          },
          isSignedIn: () => true,
          isOnline,
          exclusively: (_name, work) => work(),
          beforeSending: async () => {},
          warn: (message) => device.warnings.push(message),
        },
        pageId,
      );
      await device.sync.reload();
    },

    /** Goes online, sends everything and fetches the result. */
    async settle() {
      device.online = true;
      await device.sync.drained().catch(device.sync.drained);
      await device.sync.refresh();
    },
  };

  await device.restart();
  await device.sync.refresh();
  return device;
}
