import { useEffect, useState } from "react";

type Countdown = { remainingSeconds: number; restart: () => void };

/** Starts on mount. It reads the clock, because timers pause while the app is in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [now, setNow] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.floor((now - startTime) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restart: () => setStartTime(Date.now()) };
}
