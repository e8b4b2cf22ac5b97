import {crc32, deflateSync} from 'node:zlib';
import type {Canvas} from '@napi-rs/canvas';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
const FILTER_NONE = 0;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/** App Store Connect rejects an icon with an alpha channel, even an opaque one. */
export function encodeOpaquePng(canvas: Canvas): Buffer {
  const {width, height} = canvas;
  const context = canvas.getContext('2d');
  const scanlines = Array.from({length: height}, (_row, y) => {
    const {data} = context.getImageData(0, y, width, 1);
    const rgbBytes = data.filter((_byte, index) => index % 4 !== 3);
    return Buffer.from([FILTER_NONE, ...rgbBytes]);
  });
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    Buffer.from([BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0]),
  ]);
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
