type EventBuffer<Event> = {
  emit: (event: Event) => void;
  /** Replaces the listener. Returns the function that removes it. */
  subscribe: (listener: (event: Event) => void) => () => void;
};

/** Holds the latest event until there is a listener, as for a link that is opened before sign-in. */
export function createEventBuffer<Event>(): EventBuffer<Event> {
  let activeListener: ((event: Event) => void) | null = null;
  let heldEvents: Event[] = [];
  return {
    emit: (event) => {
      if (activeListener) {
        activeListener(event);
      } else {
        heldEvents = [event];
      }
    },
    subscribe: (listener) => {
      activeListener = listener;
      heldEvents.splice(0).forEach((event) => listener(event));
      return () => {
        activeListener = null;
      };
    },
  };
}
