import {
  SERIES_NAMES,
  type BySeries,
} from '../../domain/summary/comparedPeriods';
import { findMaxAmount, type Summary } from '../../domain/summary/summary';
import {
  formatAmount,
  type SummaryMeasure,
} from '../../domain/summary/summaryMeasures';
import { escapeMarkup } from '../reports/escapeMarkup';

const WIDTH = 700;
const HEIGHT = 232;
const BASELINE_Y = 198;
const MAX_BAR_HEIGHT = 130;
const BAR_WIDTH = 22;
const LEGEND_ITEM_WIDTH = 84;
/** A longer number would run into that of the next bar, so all are then turned upright. */
const MAX_LEVEL_LABEL_LENGTH = 3;

/** Hollow against solid survives a photocopier, which two greys do not. */
const BAR_FILLS: BySeries<string> = { previous: '#fff', current: '#222' };
const FONT_WEIGHTS: BySeries<number> = { previous: 400, current: 700 };

/** Returns the SVG markup of a black and white bar chart, with each amount as text. */
export function drawMonthChart(
  { months, seriesLabels }: Summary,
  measure: SummaryMeasure,
): string {
  const maxAmount = findMaxAmount(months, measure) || 1;
  const hasLongLabel = months
    .flatMap(month => Object.values(month.getAmounts(measure)))
    .some(amount => formatAmount(amount).length > MAX_LEVEL_LABEL_LENGTH);
  const legend = SERIES_NAMES.map((series, index) => {
    const x = 1 + index * LEGEND_ITEM_WIDTH;
    return (
      `<rect x="${x}" y="2" width="11" height="11" fill="${BAR_FILLS[series]}" stroke="#000"/>` +
      `<text x="${x + 16}" y="12">${seriesLabels[series]}</text>`
    );
  });
  const columns = months.map(({ label, detail, getAmounts }, monthIndex) => {
    const centerX = ((monthIndex + 0.5) * WIDTH) / months.length;
    const bars = SERIES_NAMES.map((series, index) => {
      const amount = getAmounts(measure)[series];
      const height = (amount / maxAmount) * MAX_BAR_HEIGHT;
      const x = centerX + (index - 1) * BAR_WIDTH;
      const y = BASELINE_Y - height;
      const placement = hasLongLabel
        ? `transform="translate(${x + BAR_WIDTH / 2 + 4} ${y - 4}) rotate(-90)"`
        : `x="${x + BAR_WIDTH / 2}" y="${y - 4}" text-anchor="middle"`;
      return (
        `<rect x="${x}" y="${y}" width="${BAR_WIDTH}" height="${height}" fill="${BAR_FILLS[series]}" stroke="#000"/>` +
        `<text ${placement} font-weight="${FONT_WEIGHTS[series]}">${formatAmount(amount)}</text>`
      );
    });
    const labels = [label, detail].map(
      (text, index) =>
        `<text x="${centerX}" y="${BASELINE_Y + 15 * (index + 1)}" text-anchor="middle">${escapeMarkup(text)}</text>`,
    );
    return [...bars, ...labels].join('');
  });
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}" width="100%" font-size="11">` +
    `${[...legend, ...columns].join('')}<path d="M0 ${BASELINE_Y}H${WIDTH}" stroke="#000"/></svg>`
  );
}
