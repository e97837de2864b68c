import { useDeferredValue } from "react";

/**
 * Returns the items to render now. Those beyond firstFrameCount start off screen, so they mount in
 * a background render. An item that is already mounted updates at once.
 */
export function useProgressiveItems<T>(items: readonly T[], firstFrameCount: number): T[] {
  const deferredCount = useDeferredValue(items.length, 0);
  return items.slice(0, Math.max(firstFrameCount, deferredCount));
}
