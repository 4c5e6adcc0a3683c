import { useState } from 'react';

/** True from the first render in which `condition` is true, so a field stays while it is cleared. */
export function useHasBeenTrue(condition) {
  const [hasBeenTrue, setHasBeenTrue] = useState(condition);
  if (condition && !hasBeenTrue) setHasBeenTrue(true);
  return hasBeenTrue;
}
