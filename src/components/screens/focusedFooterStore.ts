import { create } from "zustand";

/** The height of the focused route's Footer, or 0 without one. The toast stays above it. */
export const useFocusedFooterStore = create(() => ({ footerHeight: 0 }));
