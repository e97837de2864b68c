import path from "node:path";

import { chromium } from "@playwright/test";

import { LOGO_GEOMETRY } from "@/components/content/logoGeometry";
import { PALETTES } from "@/theme/palettes";

import { getLaunchOptions } from "../browser/chromium";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets");
const IMAGE_SIZE = 1024;

interface IconDefinition {
  fileName: string;
  /** The logo's share of the image width. Android masks everything outside the central 61%. */
  logoScale: number;
  foreground: string;
  leafColor: string;
  background?: string;
}

const { light, dark } = PALETTES;
const ICONS: IconDefinition[] = [
  {
    fileName: "icon.png",
    logoScale: 0.7,
    foreground: light.onPrimary,
    leafColor: dark.primary,
    background: light.primary,
  },
  {
    fileName: "adaptive-icon.png",
    logoScale: 0.48,
    foreground: light.onPrimary,
    leafColor: dark.primary,
  },
  {
    fileName: "splash-light.png",
    logoScale: 0.8,
    foreground: light.primary,
    leafColor: light.secondaryBar,
  },
  {
    fileName: "splash-dark.png",
    logoScale: 0.8,
    foreground: dark.primary,
    leafColor: dark.secondaryBar,
  },
];

function buildIconHtml({
  logoScale,
  foreground,
  leafColor,
  background = "transparent",
}: IconDefinition): string {
  const {
    ringRadius,
    ringStrokeWidth,
    stemStrokeWidth,
    arcPath,
    stemPath,
    smallLeafPath,
    largeLeafPath,
  } = LOGO_GEOMETRY;
  return `<body style="display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}">
    <svg width="${IMAGE_SIZE * logoScale}" viewBox="0 0 100 100" fill="none" stroke-linecap="round">
      <circle cx="50" cy="50" r="${ringRadius}" stroke="${foreground}" stroke-opacity="0.22" stroke-width="${ringStrokeWidth}"/>
      <path d="${arcPath}" stroke="${foreground}" stroke-width="${ringStrokeWidth}"/>
      <path d="${smallLeafPath}" fill="${leafColor}"/>
      <path d="${largeLeafPath}" fill="${foreground}"/>
      <path d="${stemPath}" stroke="${foreground}" stroke-width="${stemStrokeWidth}"/>
    </svg>
  </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const icon of ICONS) {
    await page.setContent(buildIconHtml(icon));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, icon.fileName),
      omitBackground: !icon.background,
    });
  }
  await browser.close();
}

void generateIcons();
