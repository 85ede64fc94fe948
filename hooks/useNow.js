// The shop's time, for what ages on screen. It moves on each whole minute, so midnight is on time.
import { useEffect, useState } from 'react';
import { shopNow } from '../utils/shopClock.js';
import { useInFront } from './useInFront.js';

const MINUTE = 60_000;

export function useNow(step = MINUTE) {
  const [, setTicks] = useState(0);
  // Timers sleep with the app, and coming back draws again.
  useInFront();
  const now = Math.floor(shopNow() / step) * step;
  useEffect(() => {
    const timer = setTimeout(() => setTicks((ticks) => ticks + 1), step - (shopNow() % step));
    return () => clearTimeout(timer);
  });
  return now;
}
