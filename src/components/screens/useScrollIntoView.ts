import { createContext, type RefObject, useCallback, useRef } from "react";
import type { View } from "react-native";

type MeasurableView = Pick<View, "measureInWindow">;

export const ScrollIntoViewContext = createContext<((view: MeasurableView) => void) | null>(null);

interface Scrollable {
  scrollTo: (options: { y: number }) => void;
}

interface ScrollIntoView<ScrollViewRef> {
  scrollViewRef: RefObject<ScrollViewRef | null>;
  /** The fixed view around the scroll view. */
  viewportRef: RefObject<View | null>;
  /** The view that scrolls. */
  contentRef: RefObject<View | null>;
  /** Centers view unless it is visible. Of the views requested in one tick, the topmost wins. */
  scrollIntoView: (view: MeasurableView) => void;
}

interface Bounds {
  top: number;
  bottom: number;
}

/** getBottomInset returns the height of the viewport that the keyboard or a footer covers. */
export function useScrollIntoView<ScrollViewRef extends Scrollable>(
  getBottomInset: () => number,
): ScrollIntoView<ScrollViewRef> {
  const scrollViewRef = useRef<ScrollViewRef>(null);
  const viewportRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const requestedViewsRef = useRef<MeasurableView[]>([]);

  const scrollIntoView = useCallback(
    (view: MeasurableView) => {
      async function scrollToTopmostView(): Promise<void> {
        const [viewport, content] = await Promise.all([
          measureBounds(viewportRef.current),
          measureBounds(contentRef.current),
        ]);
        const targets = await Promise.all(requestedViewsRef.current.splice(0).map(measureBounds));
        const [target] = targets.sort((first, second) => first.top - second.top);
        const visibleBottom = viewport.bottom - getBottomInset();
        if (!target || (target.top >= viewport.top && target.bottom <= visibleBottom)) return;

        const freeHeight = Math.max(0, visibleBottom - viewport.top - (target.bottom - target.top));
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, target.top - content.top - freeHeight / 2),
        });
      }

      requestedViewsRef.current.push(view);
      void scrollToTopmostView();
    },
    [getBottomInset],
  );

  return { scrollViewRef, viewportRef, contentRef, scrollIntoView };
}

/** Resolves to window coordinates. Stays pending for an unmounted view. */
function measureBounds(view: MeasurableView | null): Promise<Bounds> {
  return new Promise((resolve) => {
    view?.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height }));
  });
}
