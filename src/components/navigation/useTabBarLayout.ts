import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/theme/tokens";

interface TabBarLayout {
  /** Distance from the bottom of the screen to the tab bar. */
  bottomOffset: number;
  /** Bottom padding that lets a tab's content scroll clear of the tab bar. */
  contentInset: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, spacing.md) + spacing.xs;
  return { bottomOffset, contentInset: bottomOffset + sizes.tabBar + spacing.lg };
}
