import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];
// The bars of each digit in an EAN's left half, with odd parity. The right half inverts them.
const BARS = [
  '0001101',
  '0011001',
  '0010011',
  '0111101',
  '0100011',
  '0110001',
  '0101111',
  '0111011',
  '0110111',
  '0001011',
];

/** A UPC-A symbol, drawn as a picture. */
export function barcodeScene(digits: string) {
  const codes = [...digits].map((digit) => BARS[Number(digit)]!);
  const right = codes
    .slice(6)
    .join('')
    .replace(/./g, (bit) => (bit === '1' ? '0' : '1'));
  const bars = [...`101${codes.slice(0, 6).join('')}01010${right}101`];
  return bars
    .map((bit, index) => (bit === '1' ? `<rect x="${130 + index * 4}" y="140" width="4" height="200"/>` : ''))
    .join('');
}

/** A browser of its own, whose camera shows `scene` on white. */
export async function cameraBrowser(launchOptions: LaunchOptions, folder: string, scene: string) {
  const file = join(folder, 'scene.mjpeg');
  mkdirSync(folder, { recursive: true });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" fill="white"/>${scene}</svg>`;
  writeFileSync(file, await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer());
  return chromium.launch({
    ...launchOptions,
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
    ],
  });
}
