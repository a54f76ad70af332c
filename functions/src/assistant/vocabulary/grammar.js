/** Words that may stand inside any phrase: "cant breathe" also matches "cant even breathe". */
export const FILLER_WORDS = `a an the my this that these those any some all is are was were has have
  been keep keeps even really just bit little so very quite still totally completely kinda actually
  now slightly pretty super proper absolutely literally fully comfortably`.split(/\s+/);

/** Words that qualify a statement: who, when, how much, and whether it is true at all. */
export const GRAMMAR_CLASSES = {
  negator: `no, not, without, zero, dont, doesnt, didnt, isnt, wasnt, arent, werent, nothing,
    hasnt, havent, neither, nor`,
  fails: `wont, wouldnt, isnt, arent, wasnt, werent, doesnt, dont, didnt, hasnt, havent, not,
    stopped, refuse* to, no longer`,
  cannot: `cant, couldnt, barely, hardly, unable to, not/wasnt/havent able to, not being able to,
    struggle* to, hard/difficult/impossible to, trouble, difficulty`,
  hypothetical: `avoid*, prevent*, dont want to, so i dont, risk of, in case, scared/afraid of,
    what if, history of`,
  person: `mum*, mom*, mother*, dad*, father*, wife, wifes, husband*, hubby, partner*, boyfriend*,
    girlfriend*, bf, gf, son*, daughter*, kid, kids, child, children, toddler*, twins, youngest,
    eldest, sister*, brother*, friend*, mate*, buddy, colleague*, coworker*, boss, nan*, gran,
    grandma*, grandad*, grandpa*, uncle*, aunt*, cousin*, neighbour*, neighbor*, flatmate*,
    housemate*, roommate*, missus, other half, dog*, cat*, guy, bloke, lady, little one/ones`,
  fine: `fine, ok, okay, alright, good, great, normal, comfortable, free, no problem*/issue*/bother`,
  resolved: `gone, went away, cleared, better, healed, disappeared, settled, eased, calmed down,
    back to normal, held up, holding up, behave*, on the mend, recovered, all clear, any more,
    anymore, didnt/dont/havent need* my inhaler`,
  request: `can/could/shall/may i/we, can/could/would you, any chance, possible to, ok/okay if/to,
    mind if, is there, please, how/what about`,
  asksAdvice: `should i/my/the/it, do i, am i, how do/should/to, meant/supposed to,
    is it ok/okay/bad, tips, advice, ideas, suggestion*, recommend*, what do/can i, should`,
  excess: 'too, way too, way to, overkill, excessive',
  joke: 'lol, lmao, haha, hahaha, hehe, jk, emojilaugh',
  sudden: `sudden*, instant*, out of nowhere, from nowhere, out of the blue, at once, straight away,
    immediately, mid set/rep, in/within seconds/minutes, instantaneous`,
  severe: `excruciating, unbearable, agonising, agonizing, worst, blinding, horrendous, horrific,
    most awful/intense/horrible/painful, 9/10 out of 10, 9/10 10, doubled over, severe, severely`,
  alarming: `scared, scary, scaring, frighten*, terrified, terrifying, freak*,
    never had/felt/happened, not/isnt normal, should i worry, should i be worried, panic,
    panicking`,
  persisting: `<fails> stop*/settle*/slow*/calm*/ease*, <fails> come*/go*/gone back/down/away,
    cant stop, hour*/min*/minutes after/later/ago/now, for hour*, still there, getting worse`,
  resting: `at rest, im/just/while/even/when resting/sitting/sat, sitting/sat still/here,
    sitting/sat on sofa/couch, at my desk, lying down/flat/here/still, in bed, doing nothing,
    for no reason, watching tv/telly`,
  exertion: `stairs, hill*, uphill, cardio, exert*, when/whenever/time i walk/run/jog/rest/stop`,
};
