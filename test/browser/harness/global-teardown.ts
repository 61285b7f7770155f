export default async function tearDownPreview() {
  await globalThis.previewServer.stop();
}
