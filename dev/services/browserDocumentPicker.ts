import type { DocumentPickerService } from "@/services/services";

export const browserDocumentPicker: DocumentPickerService = {
  async pickDocument(maximumByteCount) {
    const file = await openFileInput();
    if (!file) return { status: "cancelled" };
    if (file.size > maximumByteCount) return { status: "tooLarge", name: file.name };
    return {
      status: "picked",
      document: { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) },
    };
  },
};

function openFileInput(): Promise<File | undefined> {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true });
  // A detached input can be garbage-collected while its file chooser is open.
  document.body.append(input);

  return new Promise<File | undefined>((resolve) => {
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}
