import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from "react";
import { type RefreshControlProps, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { spacing } from "@/theme/tokens";

import { layoutStyles } from "./layoutStyles";

/** Distance kept between the focused input and the keyboard: the footer and one error line. */
const KEYBOARD_OFFSET = 130;

export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

interface ScrollContentProps {
  paddingBottom: number;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** The scrolling column of a screen. It keeps the focused input above the keyboard. */
export function ScrollContent({
  paddingBottom,
  refreshControl,
  children,
}: ScrollContentProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const viewportRef = useRef<View>(null);
  const columnRef = useRef<View>(null);

  const scrollIntoView = useCallback((view: View) => {
    void Promise.all([
      measureBounds(view),
      measureBounds(viewportRef.current),
      measureBounds(columnRef.current),
    ]).then(([target, viewport, column]) => {
      if (target.top >= viewport.top && target.bottom <= viewport.bottom) return;
      const centeredOffset = target.top - column.top - (viewport.bottom - viewport.top) / 2;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, centeredOffset) });
    });
  }, []);

  return (
    <View ref={viewportRef} style={layoutStyles.fill}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
      >
        <View ref={columnRef} style={[layoutStyles.column, styles.content, { paddingBottom }]}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

/** Resolves to window coordinates. Stays pending for an unmounted view. */
function measureBounds(view: View | null): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) => {
    view?.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height }));
  });
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
});
