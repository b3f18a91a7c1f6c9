import type { CameraPosition } from '../../../src/adapters/photos';
import { calculateContainedRect } from '../../../src/domain/photos/imageSize';
import { drawTestScene } from './drawTestScene';

async function openWebcam(position: CameraPosition, signal: AbortSignal) {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {
      facingMode: position === 'back' ? 'environment' : 'user',
      height: 1080,
    },
  });
  const stopStream = () => stream.getTracks().forEach(track => track.stop());
  signal.addEventListener('abort', stopStream);
  if (signal.aborted) {
    stopStream();
    return null;
  }
  const video = Object.assign(document.createElement('video'), {
    srcObject: stream,
    muted: true,
  });
  await video.play();
  return video;
}

/** Draws the webcam on canvas until signal is aborted, or the test scene when there is none. */
export async function startCameraFeed(
  canvas: HTMLCanvasElement,
  { position, usesWebcam }: { position: CameraPosition; usesWebcam: boolean },
  signal: AbortSignal,
): Promise<void> {
  const context = canvas.getContext('2d')!;
  drawTestScene(context, { position, hasMarkers: !usesWebcam });
  const video =
    usesWebcam && (await openWebcam(position, signal).catch(() => null));
  while (video && !signal.aborted) {
    const { x, y, width, height } = calculateContainedRect(canvas, {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    context.drawImage(
      video,
      x,
      y,
      width,
      height,
      0,
      0,
      canvas.width,
      canvas.height,
    );
    await new Promise(requestAnimationFrame);
  }
}
