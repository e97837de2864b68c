/**
 * In a browser the stack navigator gives a covered screen `display: none`. A FlashList there
 * measures every row as 0 high, so it renders all rows, loads every page and loses its offset.
 * This rule keeps a covered screen laid out, as it is on a phone.
 */
export function preserveCoveredScreenLayout(): void {
  const styleElement = document.createElement("style");
  styleElement.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(styleElement);
}
