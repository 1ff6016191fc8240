const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PARENT_POLL_INTERVAL_MS = 250;

/** Calls `listener` on a stop signal and after the parent process exits, possibly repeatedly. */
export function subscribeToStopRequests(listener: () => void): void {
  STOP_SIGNALS.forEach(signalName => process.on(signalName, listener));

  // npm passes SIGTERM to the script's shell, and dash exits without passing it on.
  const initialParentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== initialParentPid) {
      listener();
    }
  }, PARENT_POLL_INTERVAL_MS).unref();
}
