export default function tearDownPreview() {
  globalThis.previewServer.stop();
}
