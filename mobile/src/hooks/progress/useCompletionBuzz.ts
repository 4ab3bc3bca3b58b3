import { useEffect, useRef } from 'react';

import { useToday } from './useToday';
import { buzzSuccess } from '../../services/device/haptics';

export function useCompletionBuzz(): void {
  const done = useToday().today?.challenges.filter(({ completed }) => completed).length;
  const doneBefore = useRef(done);
  useEffect(() => {
    if (done !== undefined && done > (doneBefore.current ?? done)) buzzSuccess();
    doneBefore.current = done;
  }, [done]);
}
