import type { PickedDocument } from "./services";

// Import and Restore pass each other a picked file here, since route parameters hold only strings.
let forwardedDocument: PickedDocument | null = null;

export function forwardDocument(pickedDocument: PickedDocument): void {
  forwardedDocument = pickedDocument;
}

/** Returns the forwarded document once, then null. */
export function takeForwardedDocument(): PickedDocument | null {
  const pickedDocument = forwardedDocument;
  forwardedDocument = null;
  return pickedDocument;
}
