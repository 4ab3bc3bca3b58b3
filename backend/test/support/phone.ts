import { vi } from 'vitest';

/**
 * One phone, running the app's own account, outbox and HTTP client on storage that outlasts a restart.
 * Only what needs a device is replaced.
 */
export function createPhone(origin: string, userId: string) {
  const stored = new Map<string, string>();
  const faults = { removalFails: false };
  const toasts: string[] = [];
  const read = async (key: string) => stored.get(key) ?? null;
  const write = async (key: string, value: string) => void stored.set(key, value);
  const remove = async (key: string) => void stored.delete(key);
  const standIns = {
    'config/server': { SERVER_URL: origin },
    'services/device/secrets': { secrets: { read, write, remove } },
    'services/device/host': { host: { exclusively: (_: string, task: () => unknown) => task() } },
    'services/toasts': { announce: (_: string, text: string) => toasts.push(text) },
    // The test says when to try again.
    'services/backoff': { backoffMs: () => 3_600_000 },
  };

  async function install() {
    vi.resetModules();
    for (const [path, exports] of Object.entries(standIns))
      vi.doMock(`../../../mobile/src/${path}.ts`, () => exports);
    vi.doMock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
    vi.doMock('@react-native-async-storage/async-storage', () => ({
      default: {
        getAllKeys: async () => [...stored.keys()],
        multiGet: async (keys: string[]) => keys.map((key) => [key, stored.get(key) ?? null]),
        setItem: write,
        removeItem: (key: string) =>
          faults.removalFails ? Promise.reject(new Error('Stopped')) : remove(key),
      },
    }));
    const { openAccount } = await import('../../../mobile/src/services/account.ts');
    const { loadTokens, saveTokens } = await import('../../../mobile/src/services/signIn.ts');
    let { outbox } = openAccount(userId);

    return {
      faults,
      toasts,
      loadTokens,
      saveTokens,
      outbox: () => outbox,
      async restart() {
        outbox.stop();
        await loadTokens();
        ({ outbox } = openAccount(userId));
        await outbox.start();
      },
    };
  }
  return install();
}
