/** SVG path data on a 100 × 100 view box, shared by Logo and the app icon generator. */
export const LOGO_GEOMETRY = {
  ringRadius: 46,
  ringStrokeWidth: 7.5,
  stemStrokeWidth: 4.5,
  arcPath: "M50 4 A46 46 0 1 1 4 50",
  stemPath: "M50 76 V52",
  largeLeafPath: "M50 53 C49 38 58 28 74 28.5 C75 43 66 53 50 53 Z",
  smallLeafPath: "M49 61 C35 62 27 54 27.5 40.5 C41 40 49.5 48 49 61 Z",
} as const;
