export const CARDS = [
  {
    scene: 'prop',
    title: 'Prop up your phone',
    text: 'Stand it upright at about hip height, 3 m (10 ft) away. Clear enough space to kick in any direction.',
  },
  {
    scene: 'stand',
    title: 'Stand in the frame',
    text: 'Step back until it sees you from head to toe and the outline turns green. Leave room in front of you for your leg.',
  },
  {
    scene: 'kick',
    title: 'Kick across the screen',
    text: 'Warm up first. Then kick above knee height, across the picture and not at the phone. Keep going: every kick is counted.',
  },
  {
    scene: 'cue',
    title: 'Read the cue',
    text: 'Each kick gets a score out of 100 and one thing to fix. Afterwards, replay it frame by frame. No video is ever saved.',
  },
] as const;

export type Card = (typeof CARDS)[number];
