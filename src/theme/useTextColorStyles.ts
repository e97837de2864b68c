import { makeStyles } from "./makeStyles";

/** One shared style for each palette color, keyed by its name. */
export const useTextColorStyles = makeStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
