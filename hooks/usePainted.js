// False for a component's first frame and true from then on, so that what can wait does.
import { useEffect, useState } from 'react';

export function usePainted() {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    let timer;
    // A frame's callbacks run before it is drawn, and a timer set in one runs after.
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setPainted(true))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return painted;
}
