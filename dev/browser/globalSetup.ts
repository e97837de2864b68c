import { startPreviewServer } from "./previewServer";

/** Playwright workers inherit PREVIEW_URL. The returned function is the teardown. */
export default async function servePreview(): Promise<() => void> {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
