import type { Device } from '../../adapters/platform';
import { CONTENT_WIDTH_MM } from '../../domain/reports/columnWidths';

/** This family also covers Latin text and the rupee sign. */
const FONT_FACES = [
  { fileName: 'NotoSansGujarati-Regular.ttf', weight: 400 },
  { fileName: 'NotoSansGujarati-Bold.ttf', weight: 700 },
] as const;

/** At one font size, Gujarati letters are shorter than Latin ones and have finer strokes. */
const GUJARATI_DESCRIPTORS =
  'unicode-range: U+0A80-0AFF, U+200C-200D; size-adjust: 115%;';

// Black and grey only, for office printers and photocopies. Tables and inline blocks lay out the
// pages, because an old Android WebView cannot break a flex or grid container across them.
const PAGE_STYLES = `
@page { margin: 12mm 10mm 10mm 14mm; }
@page { @top-right { font: 8pt Report, sans-serif; vertical-align: bottom; } }
* { box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
/* A converter lays out for its window first, and Android's has no width. At one width, printing reuses that work. */
body { width: ${CONTENT_WIDTH_MM}mm; margin: 0 auto; font: 8.5pt/1.4 Report, sans-serif; color: #000; overflow-wrap: break-word; }
h1, h2, p, figure { margin: 0; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
td, th { padding: 0; text-align: left; vertical-align: top; }
.document > tbody > tr > td { padding-right: 1px; }
.document + .document, .photos + .photos, .new-page { page-break-before: always; }
.footer { padding-top: 4mm; text-align: center; font-size: 7.5pt; color: #444; }

.header { margin-bottom: 3mm; border-bottom: 1.5pt solid #000; }
/* A Gujarati vowel sign rises above its line box, so each top padding keeps it off the preceding page, line or rule. */
.header td { padding: 1mm 0; vertical-align: bottom; font-size: 9pt; }
.header .subtitles { width: 42%; text-align: right; }
.subtitles p:first-child { font-weight: 700; }
h1 { padding-top: 1mm; font-size: 15pt; line-height: 1.35; }
section { margin-top: 3mm; }
.document > tbody > tr > td > section:first-child { margin-top: 0; }
section > svg { display: block; }
.compact { page-break-inside: avoid; }
.keep-with-next { page-break-after: avoid; }
h2 { padding: 2mm 0 1mm; font-size: 10.5pt; page-break-after: avoid; }
.note { padding-bottom: 1.5mm; font-size: 8pt; color: #333; page-break-after: avoid; }

.facts { border: 0.5pt solid #777; padding: 1mm 0; }
.facts td { padding: 0.7mm 1mm 0.7mm 2mm; font-size: 9.5pt; font-weight: 700; }
.facts p { font-size: 7.5pt; font-weight: 400; color: #444; }

.grid > * > tr > * { padding: 0.9mm 1.2mm; border: solid #777; border-width: 0 0.5pt 0.5pt 0; white-space: pre-line; }
.grid > * > tr > :first-child { border-left-width: 0.5pt; }
.grid th { border-top-width: 0.5pt; background: #e8e8e8; font-size: 8pt; vertical-align: middle; }
.grid thead, .grid tbody, .grid tr { page-break-inside: avoid; }
.grid > tbody > tr > td > p { font-size: 8pt; color: #333; }
.grid .number { text-align: right; }
.grid .narrative { font-weight: 700; }
.grid .narrative p { font-weight: 400; color: #000; }
.grid .with-remarks td:not([rowspan]) { border-bottom-color: #ccc; }
.grid .with-remarks td:first-child { border-bottom-width: 0; }
.grid .remarks { font-size: 8pt; }
.grid .total { font-weight: 700; background: #f3f3f3; }
.grid > tbody > .trailer > td { padding: 0; border-width: 0; }

.photos { page-break-inside: avoid; }
.photos td { padding: 1mm 1mm 2mm; text-align: center; }
.photos img { display: block; margin: 0 auto 1mm; max-width: 100%; max-height: 104mm; }
.compact .photos img { max-height: 76mm; }
.unreadable { margin-bottom: 1mm; padding: 18mm 4mm; border: 0.5pt dashed #777; }

.signatures, .signatures tr { page-break-inside: avoid; }
.signatures .subject { padding: 0; font-size: 8pt; color: #333; }
.signatures td { padding: 12.5mm 8mm 0 0; }
.signatures div { padding-top: 1.5mm; border-top: 0.5pt solid #000; font-weight: 700; }
.signatures p { padding-top: 1.2mm; font-weight: 400; }
`;

/** Returns the CSS of every report, with the bundled fonts inlined. */
export async function loadReportStyles(device: Device): Promise<string> {
  let fontRules = '';
  for (const { fileName, weight } of FONT_FACES) {
    const fontBase64 = await device.readFontBase64(fileName);
    const descriptors = `font-family: Report; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${fontBase64});`;
    fontRules += `@font-face { ${descriptors} } @font-face { ${descriptors} ${GUJARATI_DESCRIPTORS} }`;
  }
  return fontRules + PAGE_STYLES;
}
