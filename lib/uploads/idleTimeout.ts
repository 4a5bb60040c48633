const IDLE_TIMEOUT_SECONDS = 15;

/**
 * Calls `onTimeout` after 15 seconds without `reportProgress`. It counts ticks and not elapsed
 * time, because a transfer continues while the app is suspended and reports no progress.
 */
export function startIdleTimeout(onTimeout: () => void) {
  let idleSeconds = 0;
  const interval = setInterval(() => {
    idleSeconds += 1;
    if (idleSeconds === IDLE_TIMEOUT_SECONDS) onTimeout();
  }, 1000);

  return {
    reportProgress: () => {
      idleSeconds = 0;
    },
    cancel: () => clearInterval(interval),
  };
}
