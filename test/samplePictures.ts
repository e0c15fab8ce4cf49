import { Buffer } from 'node:buffer';
import { crc32, deflateSync } from 'node:zlib';

function words(bytes: 2 | 4, ...values: number[]): Buffer {
  const buffer = Buffer.alloc(bytes * values.length);
  values.forEach((value, at) => buffer.writeUIntBE(value, at * bytes, bytes));
  return buffer;
}

function chunk(name: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(name), data]);
  return Buffer.concat([words(4, data.length), body, words(4, crc32(body))]);
}

/** A PNG that claims a size, and holds whatever `pixels` are given. */
export function pngOf(width: number, height: number, pixels: Buffer): Buffer {
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', Buffer.concat([words(4, width, height), Buffer.from([8, 6, 0, 0, 0])])),
    chunk('IDAT', pixels),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

/** A real PNG: a row of rust-red rings on nothing. */
export function sampleLogo(width = 300, height = 100): Buffer {
  const row = 1 + width * 4;
  const pixels = Buffer.alloc(row * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const distance = Math.hypot((x % height) - height / 2, y - height / 2) / height;
      pixels.set([184, 74, 40, distance > 0.28 && distance < 0.46 ? 255 : 0], y * row + 1 + x * 4);
    }
  }
  return pngOf(width, height, deflateSync(pixels));
}

/** The segments of a camera's JPEG, with no real pixels in them. */
export function photoOf(width: number, height: number, orientation = 1): Buffer {
  const segment = (marker: number, ...parts: Buffer[]) => {
    const data = Buffer.concat(parts);
    return Buffer.concat([words(2, marker, data.length + 2), data]);
  };
  return Buffer.concat([
    words(2, 0xffd8),
    segment(
      0xffe1,
      Buffer.from('Exif\0\0MM'),
      words(2, 42, 0, 8, 1, 0x112, 3, 0, 1, orientation, 0),
    ),
    segment(0xffc0, Buffer.from([8]), words(2, height, width)),
    segment(0xffda, words(2, 0)),
    words(2, 0x1234, 0xff00, 0x5678, 0xffd9),
  ]);
}
