import { TONES } from "@/components/content/tones";
import { ACCENT_OPTIONS, resolveAccent } from "@/theme/accents";
import { type ColorName, PALETTES } from "@/theme/palettes";

/** WCAG 2 relative luminance of a #RRGGBB color. */
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = Number.parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrast(first: string, second: string) {
  const ratio = (calculateLuminance(first) + 0.05) / (calculateLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TEXT_COLORS: ColorName[] = ["text", "secondaryText", "primary", "warning", "danger"];
const SURFACE_COLORS: ColorName[] = ["surface", "background", "gradientStart", "tint"];
const COLOR_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...TEXT_COLORS.flatMap((foreground) =>
    SURFACE_COLORS.map((background) => ({ foreground, background })),
  ),
  ...Object.values(TONES),
  { foreground: "onPrimary", background: "primary" },
  { foreground: "onToast", background: "toast" },
  { foreground: "toastAction", background: "toast" },
];

describe.each(["light", "dark"] as const)("%s contrast is at least 4.5", (colorScheme) => {
  test.each(COLOR_PAIRS)("for $foreground on $background", ({ foreground, background }) => {
    const palette = PALETTES[colorScheme];

    expect(calculateContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(ACCENT_OPTIONS)("for the $name accent", ({ color }) => {
    const { foreground, background } = resolveAccent(color, colorScheme);

    expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
  });
});
