import type { SkCanvas } from '@shopify/react-native-skia';
import type { Adapters } from '../../adapters';
import type { FontFileName } from '../../adapters/fonts';
import { calculateContainedRect } from '../../domain/photos/imageSize';
import { STORED_JPEG_OPTIONS } from '../../domain/photos/photo';
import {
  calculateStampMetrics,
  STAMP_COLORS,
  STAMP_LINE_HEIGHT_RATIO,
  STAMP_MAX_LINE_COUNT,
} from '../../domain/photos/stamp';
import type { Size } from '../../domain/pixels';
import { renderJpeg, requireResult } from './renderJpeg';

/** In fallback order. The Gujarati font has no `±` or Devanagari. */
const FONT_FILE_NAMES: FontFileName[] = [
  'NotoSansGujarati-Bold.ttf',
  'NotoSans-Bold.ttf',
];

/**
 * Crops a camera frame to what a preview of previewSize showed, burns stampText in, and returns
 * the JPEG as base64. previewSize is measured as the phone was held.
 */
export type PhotoStamper = (
  frameBase64: string,
  previewSize: Size,
  stampText: string,
) => string;

export async function loadPhotoStamper({
  loadSkia,
  device,
}: Pick<Adapters, 'loadSkia' | 'device'>): Promise<PhotoStamper> {
  const skia = await loadSkia();
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const fileName of FONT_FILE_NAMES) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
      skia.Data.fromBase64(await device.readFontBase64(fileName)),
    );
    fontProvider.registerFont(
      requireResult(typeface, `decode ${fileName}`),
      fileName,
    );
  }
  const bandPaint = skia.Paint();
  bandPaint.setColor(skia.Color(STAMP_COLORS.band));

  function drawStamp(canvas: SkCanvas, imageSize: Size, stampText: string) {
    const { fontSize, padding } = calculateStampMetrics(imageSize);
    // Paragraph shapes Gujarati conjuncts and wraps lines; drawText does neither.
    const paragraph = skia.ParagraphBuilder.Make(
      { maxLines: STAMP_MAX_LINE_COUNT, ellipsis: '…' },
      fontProvider,
    )
      .pushStyle({
        color: skia.Color(STAMP_COLORS.text),
        fontFamilies: FONT_FILE_NAMES,
        fontSize,
        heightMultiplier: STAMP_LINE_HEIGHT_RATIO,
      })
      .addText(stampText)
      .build();
    paragraph.layout(imageSize.width - 2 * padding);
    // The band hides no more of the scene than its text needs.
    const width = Math.ceil(paragraph.getLongestLine() + 2 * padding);
    const height = Math.ceil(paragraph.getHeight() + 2 * padding);
    const y = imageSize.height - height;
    canvas.drawRect({ x: 0, y, width, height }, bandPaint);
    paragraph.paint(canvas, padding, y + padding);
    paragraph.dispose();
  }

  return (frameBase64, previewSize, stampText) =>
    renderJpeg(skia, frameBase64, {
      ...STORED_JPEG_OPTIONS,
      getCropRect: frameSize => calculateContainedRect(previewSize, frameSize),
      drawOverlay: (canvas, outputSize) =>
        drawStamp(canvas, outputSize, stampText),
    });
}
