// Whether the browser has a network.

export function watchNetwork(listener: (connected: boolean) => void) {
  const report = () => listener(navigator.onLine);
  addEventListener('online', report);
  addEventListener('offline', report);
  report();
}
