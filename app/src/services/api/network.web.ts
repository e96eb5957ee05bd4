// Whether the browser has a network, and whether its use may cost money.

type Connection = EventTarget & { type?: string; saveData?: boolean };

const { connection } = navigator as { connection?: Connection };

/** Safari and Firefox do not say, so there a phone is taken to be on its data plan. */
const metered = () =>
  connection
    ? connection.type === 'cellular' || connection.saveData === true
    : matchMedia('(pointer: coarse)').matches;

export function watchNetwork(listener: (connected: boolean, metered: boolean) => void) {
  const report = () => listener(navigator.onLine, metered());
  addEventListener('online', report);
  addEventListener('offline', report);
  connection?.addEventListener('change', report);
  report();
}
