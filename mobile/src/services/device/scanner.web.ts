/** Left alone, the decoder would fetch itself from a third party's address. */
export async function prepareScanner(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => '/app/scanner/zxing_reader.wasm' } });
}
