import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';

/** A browser takes a moving finger for scrolling and cancels the drag, unless told not to. Phones need nothing. */
export function useScrollLock() {
  const lock = useMemo(() => {
    let held = false;
    return {
      hold: () => (held = true),
      release: () => (held = false),
      guard: (event: Event) => held && event.cancelable && event.preventDefault(),
    };
  }, []);
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    globalThis.addEventListener('touchmove', lock.guard, { passive: false });
    return () => globalThis.removeEventListener('touchmove', lock.guard);
  }, [lock]);
  return lock;
}
