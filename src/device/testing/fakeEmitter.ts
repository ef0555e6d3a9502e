/** The event half of a fake native module. */
export function fakeEmitter() {
  const listeners = new Set();
  const named = (name) => [...listeners].filter((each) => each.name === name);
  return {
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    removeAllListeners(name) {
      for (const entry of named(name)) listeners.delete(entry);
    },
    listenerCount: (name) => named(name).length,
    emit(name, event) {
      for (const { listener } of named(name)) listener(event);
    },
  };
}

export const settle = () => new Promise((done) => setTimeout(done));
