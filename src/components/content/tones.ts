import type { ColorName } from "@/theme/palettes";

export const TONES = {
  primary: { foreground: "primary", background: "tint" },
  neutral: { foreground: "secondaryText", background: "track" },
  warning: { foreground: "warning", background: "warningBackground" },
  danger: { foreground: "danger", background: "dangerBackground" },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
