import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles } from "@/theme/makeStyles";
import { sizes, spacing } from "@/theme/tokens";

import { useFocusedFooterStore } from "./focusedFooterStore";
import { layoutStyles } from "./layoutStyles";

/** The height of a footer with one button, excluding the bottom inset. */
export const MINIMUM_FOOTER_HEIGHT = sizes.button + 2 * spacing.md;

interface FooterProps {
  /** The measured height that stays visible above the keyboard. */
  footerHeight: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Pins a screen's main button to the bottom edge, or above the keyboard while it is open. */
export function Footer({ footerHeight, onHeightChange, children }: FooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    useFocusedFooterStore.setState({ footerHeight });
    return () => useFocusedFooterStore.setState({ footerHeight: 0 });
  }, [isFocused, footerHeight]);

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <View
          style={[layoutStyles.column, styles.content]}
          onLayout={(event) => onHeightChange(Math.round(event.nativeEvent.layout.height))}
        >
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    borderTopWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingVertical: spacing.md },
}));
