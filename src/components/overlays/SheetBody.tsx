import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { Portal, PortalHost } from "@gorhom/portal";
import { createContext, type PropsWithChildren, type ReactElement, useId, useState } from "react";
import { TextInput, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRequiredContext } from "@/hooks/useRequiredContext";
import { makeStyles } from "@/theme/makeStyles";
import { sizes, spacing } from "@/theme/tokens";

import { layoutStyles } from "../screens/layoutStyles";
import { ScrollIntoViewContext, useScrollIntoView } from "../screens/useScrollIntoView";

const FooterHostNameContext = createContext<string | null>(null);

/** The scrolling content of a Sheet, above the pinned area that SheetFooter fills. */
export function SheetBody({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const footerHostName = useId();
  const [footerHeight, setFooterHeight] = useState(insets.bottom);
  const { scrollViewRef, viewportRef, contentRef, scrollIntoView } =
    useScrollIntoView<BottomSheetScrollViewMethods>(() => footerHeight);

  // The keyboard shrinks a tall sheet, and the library does not scroll its content.
  function scrollToFocusedInput(): void {
    const focusedInput = TextInput.State.currentlyFocusedInput();
    if (focusedInput) scrollIntoView(focusedInput);
  }

  // The sheet takes its height from the scroll content, so the footer overlays that content's padding.
  return (
    <View ref={viewportRef} style={layoutStyles.fill} onLayout={scrollToFocusedInput}>
      <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          style={[styles.content, { paddingBottom: footerHeight + spacing.lg }]}
        >
          <FooterHostNameContext value={footerHostName}>
            <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
          </FooterHostNameContext>
        </View>
      </BottomSheetScrollView>
      <View
        style={[styles.pinnedArea, { paddingBottom: insets.bottom }]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <PortalHost name={footerHostName} />
      </View>
    </View>
  );
}

/** Pins a sheet's main button to its bottom edge, so that it shows without scrolling. */
export function SheetFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();

  return (
    <Portal hostName={useRequiredContext(FooterHostNameContext, "Sheet")}>
      <View style={styles.footer}>{children}</View>
    </Portal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  pinnedArea: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.hairline,
    borderColor: colors.border,
  },
}));
