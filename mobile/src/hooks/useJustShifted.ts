import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 800;

/** True for a moment after a list's rows have moved, so that one that slid under a finger can ignore a double tap. */
export function useJustShifted(rows: readonly { id: string }[] = []): boolean {
  const order = rows.map(({ id }) => id).join();
  const [last, setLast] = useState({ order, shifted: false });
  if (order !== last.order) setLast({ order, shifted: last.shifted || !order.startsWith(last.order) });
  useEffect(() => {
    if (!last.shifted) return;
    const timer = setTimeout(() => setLast({ order: last.order, shifted: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [last]);
  return last.shifted;
}
