type Listener = (link: string) => void;

/** Keeps a link that arrives before the app listens, as a launching one does. */
export function createLinkInbox() {
  const listeners = new Set<Listener>();
  let waiting: string | null = null;

  function deliver(link: string) {
    waiting = listeners.size === 0 ? link : null;
    listeners.forEach(listener => listener(link));
  }

  function subscribe(listener: Listener) {
    listeners.add(listener);
    if (waiting !== null) {
      deliver(waiting);
    }
    return () => {
      listeners.delete(listener);
    };
  }

  return {deliver, subscribe};
}
