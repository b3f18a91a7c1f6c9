import type { CameraPosition } from '../../../src/adapters/photos';

const SKY_COLORS = { back: '#A9D3F0', front: '#F2CFA6' };
/** Clockwise from the top left. Any flip, turn, shift or scale of the frame moves one of them. */
const MARKERS = [
  { color: '#FF0000', x: 0.25, y: 0.25 },
  { color: '#0000FF', x: 0.75, y: 0.25 },
  { color: '#FFFF00', x: 0.75, y: 0.6 },
  { color: '#FF00FF', x: 0.25, y: 0.6 },
];

/** Draws a tree in a landscape. hasMarkers adds four discs by which a test checks the crop. */
export function drawTestScene(
  context: CanvasRenderingContext2D,
  { position, hasMarkers }: { position: CameraPosition; hasMarkers: boolean },
): void {
  const { width, height } = context.canvas;
  const shortEdge = Math.min(width, height);

  function drawDisc(color: string, x: number, y: number, radius: number) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x * width, y * height, radius * shortEdge, 0, 2 * Math.PI);
    context.fill();
  }

  function drawBox(
    color: string,
    left: number,
    top: number,
    right: number,
    bottom: number,
  ) {
    context.fillStyle = color;
    context.fillRect(
      left * width,
      top * height,
      (right - left) * width,
      (bottom - top) * height,
    );
  }

  drawBox(SKY_COLORS[position], 0, 0, 1, 1);
  drawDisc('#8FAF9A', 0.15, 0.72, 0.45);
  drawDisc('#7C9F88', 0.9, 0.76, 0.45);
  drawBox('#C9B27C', 0, 0.64, 1, 1);
  drawBox('#6B4F35', 0.475, 0.4, 0.525, 0.7);
  drawDisc('#3F7D45', 0.41, 0.42, 0.12);
  drawDisc('#356E3C', 0.59, 0.41, 0.12);
  drawDisc('#4A8C4F', 0.5, 0.34, 0.14);
  if (hasMarkers) {
    MARKERS.forEach(({ color, x, y }) => drawDisc(color, x, y, 0.025));
  }
}
