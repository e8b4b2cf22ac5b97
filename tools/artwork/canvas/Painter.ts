import {createCanvas, Path2D} from '@napi-rs/canvas';
import type {Canvas, SKRSContext2D} from '@napi-rs/canvas';
import type {Rgba} from './color';
import type {Circle, Ellipse, Point, Rect} from './math';
import {createEllipse, createRoundRect} from './paths';
import {createNoise, createRandom} from './random';
import type {Noise, Random} from './random';

export const WIDTH = 900;
export const HEIGHT = 1950;
export const FRAME: Rect = [0, 0, WIDTH, HEIGHT];

export type Paint = SKRSContext2D['fillStyle'];
type Gradient = ReturnType<SKRSContext2D['createLinearGradient']>;
type BlendMode = SKRSContext2D['globalCompositeOperation'];

/** A `Path2D` or SVG path data. */
type Shape = Path2D | string;

interface GroupOptions {
  origin?: Point;
  scale?: number | Point;
  rotation?: number;
  /** In the coordinates that apply after the group's transform. */
  clip?: Shape;
  blend?: BlendMode;
}

interface LayerOptions {
  blur?: number;
  alpha?: number;
  blend?: BlendMode;
}

function addColorStops(gradient: Gradient, colors: string[]): Gradient {
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  return gradient;
}

/** A canvas with seeded randomness. Coordinates are pixels, angles radians. */
export class Painter {
  readonly canvas: Canvas;
  readonly random: Random;
  readonly noise: Noise;
  private context: SKRSContext2D;

  constructor(seed: string, width = WIDTH, height = HEIGHT) {
    this.canvas = createCanvas(width, height);
    this.context = this.canvas.getContext('2d');
    this.random = createRandom(seed);
    this.noise = createNoise(this.random);
  }

  /** Returns a bell-distributed value within ±`spread` of `center`. */
  randomNear(center: number, spread: number): number {
    const sum = this.random() + this.random() + this.random();
    return center + (sum / 1.5 - 1) * spread;
  }

  createGradient(start: Point, end: Point, colors: string[]): Paint {
    const gradient = this.context.createLinearGradient(...start, ...end);
    return addColorStops(gradient, colors);
  }

  createGradientX(left: number, right: number, colors: string[]): Paint {
    return this.createGradient([left, 0], [right, 0], colors);
  }

  createGradientY(top: number, bottom: number, colors: string[]): Paint {
    return this.createGradient([0, top], [0, bottom], colors);
  }

  createRadialGradient([x, y, radius]: Circle, colors: string[]): Paint {
    const gradient = this.context.createRadialGradient(x, y, 0, x, y, radius);
    return addColorStops(gradient, colors);
  }

  createConicGradient(center: Point, angle: number, colors: string[]): Paint {
    const gradient = this.context.createConicGradient(angle, ...center);
    return addColorStops(gradient, colors);
  }

  fillPath(shape: Shape, paint: Paint): void {
    this.context.fillStyle = paint;
    this.context.fill(new Path2D(shape));
  }

  strokePath(shape: Shape, paint: Paint, lineWidth: number): void {
    this.context.strokeStyle = paint;
    this.context.lineWidth = lineWidth;
    this.context.lineCap = 'round';
    this.context.lineJoin = 'round';
    this.context.stroke(new Path2D(shape));
  }

  fillRect(rect: Rect, paint: Paint, cornerRadius = 0): void {
    this.fillPath(createRoundRect(rect, cornerRadius), paint);
  }

  fillEllipse(ellipse: Ellipse, paint: Paint, rotation = 0): void {
    this.fillPath(createEllipse(ellipse, rotation), paint);
  }

  fillCircle([x, y, radius]: Circle, paint: Paint): void {
    this.fillEllipse([x, y, radius, radius], paint);
  }

  strokeCircle([x, y, radius]: Circle, paint: Paint, lineWidth: number): void {
    this.strokePath(createEllipse([x, y, radius, radius]), paint, lineWidth);
  }

  /** Applies a transform, clip and blend mode to each shape of `draw`. */
  drawGroup(options: GroupOptions, draw: () => void): void {
    const {origin = [0, 0], scale = 1, rotation = 0, clip, blend} = options;
    const [scaleX, scaleY] = typeof scale === 'number' ? [scale, scale] : scale;
    this.context.save();
    this.context.translate(...origin);
    this.context.rotate(rotation);
    this.context.scale(scaleX, scaleY);
    if (clip) {
      this.context.clip(new Path2D(clip));
    }
    if (blend) {
      this.context.globalCompositeOperation = blend;
    }
    draw();
    this.context.restore();
  }

  /** Renders `draw` offscreen and composites the result as one image. */
  drawLayer(options: LayerOptions, draw: () => void): void {
    const {blur = 0, alpha = 1, blend = 'source-over'} = options;
    const target = this.context;
    // The margin keeps the blur from fading out at the edges of the canvas.
    const margin = Math.ceil(blur * 3);
    const {width, height} = this.canvas;
    const layer = createCanvas(width + margin * 2, height + margin * 2);
    const {a, b, c, d, e, f} = target.getTransform();
    this.context = layer.getContext('2d');
    this.context.setTransform(a, b, c, d, e + margin, f + margin);
    draw();
    this.context = target;

    target.save();
    target.resetTransform();
    target.filter = `blur(${blur}px)`;
    target.globalAlpha = alpha;
    target.globalCompositeOperation = blend;
    target.drawImage(layer, -margin, -margin);
    target.restore();
  }

  /** Fills `rect` from `getColor`, sampled once every `step` pixels. */
  shadePixels(
    rect: Rect,
    getColor: (x: number, y: number) => Rgba,
    step = 1,
  ): void {
    const [left, top, width, height] = rect;
    const columnCount = Math.ceil(width / step);
    const rowCount = Math.ceil(height / step);
    const layer = createCanvas(columnCount, rowCount).getContext('2d');
    const image = layer.createImageData(columnCount, rowCount);
    const {data} = image;
    for (let row = 0, offset = 0; row < rowCount; row++) {
      for (let column = 0; column < columnCount; column++, offset += 4) {
        const color = getColor(left + column * step, top + row * step);
        data[offset] = color[0];
        data[offset + 1] = color[1];
        data[offset + 2] = color[2];
        data[offset + 3] = color[3] * 255;
      }
    }
    layer.putImageData(image, 0, 0);
    this.context.drawImage(layer.canvas, ...rect);
  }

  /** Snapshots the canvas. The sampler clamps coordinates to its edges. */
  createSampler(): (x: number, y: number) => Rgba {
    const {width, height} = this.canvas;
    const {data} = this.context.getImageData(0, 0, width, height);
    return (x, y) => {
      const column = Math.max(0, Math.min(width - 1, Math.round(x)));
      const row = Math.max(0, Math.min(height - 1, Math.round(y)));
      const offset = (row * width + column) * 4;
      return [data[offset], data[offset + 1], data[offset + 2], 1];
    };
  }
}
