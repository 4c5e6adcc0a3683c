/** A minimal event source. The fakes also run in a browser, which has no `node:events`. */
export function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
