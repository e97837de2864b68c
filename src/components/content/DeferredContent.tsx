import { type ReactNode, useDeferredValue } from "react";

interface DeferredContentProps {
  /** Pass false for the items of a list that start on screen. */
  isDeferred?: boolean;
  children: ReactNode;
}

/** Mounts and updates children in a background render, for content that starts off screen. */
export function DeferredContent({ isDeferred = true, children }: DeferredContentProps): ReactNode {
  const deferredChildren = useDeferredValue(children, null);
  return isDeferred ? deferredChildren : children;
}
