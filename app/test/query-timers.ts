import { timeoutManager } from '@tanstack/react-query';

// The query cache's garbage collection timers run for days, and must not keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, intervalMs) => setInterval(callback, intervalMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
