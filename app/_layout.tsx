export { RenderErrorScreen as ErrorBoundary } from "@/shell/RenderErrorScreen";
export { RootLayout as default } from "@/shell/RootLayout";

/** Puts the tabs beneath a screen that a deep link opens. */
export const unstable_settings = { anchor: "(tabs)" };
