/** Stands in for expo-app-intents: an invocation is saved, announced to running listeners, and kept until removed. */
export function createIntentQueue() {
  let count = 0;
  const queue = {
    pending: [],
    listeners: [],
    dispatch(name, params = {}, createdAt = Date.now()) {
      const invocation = { id: `invocation-${++count}`, name, params, createdAt };
      queue.pending.push(invocation);
      queue.listeners.forEach((listener) => listener(invocation));
      return invocation.id;
    },
    kill() {
      queue.listeners = [];
    },
    library: {
      addAppIntentListener: (listener) => queue.listeners.push(listener),
      getPendingInvocationsAsync: async () => [...queue.pending],
      async removePendingInvocationAsync(id) {
        queue.pending = queue.pending.filter((invocation) => invocation.id !== id);
      },
    },
  };
  return queue;
}
