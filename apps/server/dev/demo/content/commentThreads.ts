import type { ActivityType } from '@coached/domain/workoutLog';

export type CommentThread = {
  /** The kind of post that the thread suits. */
  topic: ActivityType | 'workout' | 'record';
  comments: [speaker: 'author' | 'coach' | 'teammate', text: string][];
};

export const COMMENT_THREADS: CommentThread[] = [
  {
    topic: 'record',
    comments: [
      [
        'coach',
        'That is what showing up every week looks like. Same weight next time, and go for it again.',
      ],
      ['author', 'Deal. Ask me again when I can lift my arms'],
    ],
  },
  {
    topic: 'workout',
    comments: [
      ['teammate', 'Doing this one tonight. How bad is it?'],
      ['author', 'Fine until halfway. Then it gets personal'],
      ['coach', 'Start slower than feels right and you will both be fine.'],
    ],
  },
  {
    topic: 'run',
    comments: [
      ['teammate', 'In that wind?? Respect'],
      ['author', 'Tailwind on the way out. I found out on the way back'],
    ],
  },
  {
    topic: 'record',
    comments: [
      ['teammate', 'Okay, when did you get this good'],
      ['author', 'Turns out pacing works. Annoying.'],
    ],
  },
  {
    topic: 'workout',
    comments: [
      ['author', 'Nearly skipped today. Glad I didn’t.'],
      ['teammate', 'Those are the ones that count 👏'],
    ],
  },
  {
    topic: 'ride',
    comments: [
      ['teammate', 'Is that the canal loop? I’m in next time'],
      ['author', 'Yes! Saturday, coffee stop included'],
    ],
  },
  {
    topic: 'walk',
    comments: [
      ['author', 'Legs said no, so the dog got a long one'],
      ['coach', 'Exactly the right call. Easy days count.'],
    ],
  },
  {
    topic: 'swim',
    comments: [['teammate', 'I can do about two lengths, so this is witchcraft to me']],
  },
  { topic: 'workout', comments: [['teammate', 'Saw this and got off the sofa. Thanks, I think']] },
  {
    topic: 'record',
    comments: [
      ['teammate', 'New best! 🎉'],
      ['teammate', 'Well, now I have to redo mine'],
    ],
  },
  {
    topic: 'workout',
    comments: [
      ['author', 'Toddler counted my reps. We did “eleven” a lot'],
      ['teammate', 'Strictest judge in the sport 😂'],
    ],
  },
  {
    topic: 'workout',
    comments: [
      ['coach', 'Good, steady work. How did the last few minutes feel?'],
      ['author', 'Hard, but my form held this time'],
    ],
  },
  {
    topic: 'run',
    comments: [
      ['coach', 'Nice. Keep these easy enough to chat, and save the effort for the lifting days.'],
    ],
  },
  {
    topic: 'record',
    comments: [
      ['author', 'Been chasing this for a month'],
      ['teammate', 'So deserved'],
      ['coach', 'Earned, every rep.'],
    ],
  },
  { topic: 'workout', comments: [['teammate', 'Stairs tomorrow are going to be interesting']] },
  { topic: 'ride', comments: [['author', 'Commute, but the long way round']] },
  { topic: 'walk', comments: [['teammate', 'Keeping the streak alive, love it']] },
  {
    topic: 'workout',
    comments: [
      ['teammate', 'Did you go up in weight?'],
      ['author', 'Not yet. Next week, hold me to it'],
      ['teammate', 'Noted 📝'],
    ],
  },
  {
    topic: 'swim',
    comments: [
      ['author', 'Had the whole lane to myself for once'],
      ['teammate', 'The dream'],
    ],
  },
  { topic: 'record', comments: [['teammate', 'Leave some records for the rest of us']] },
  {
    topic: 'workout',
    comments: [['author', 'Done between two meetings. Still red in the second one']],
  },
  {
    topic: 'run',
    comments: [
      ['teammate', 'Fancy the 10k in spring?'],
      ['author', 'Ask me when I’ve had breakfast'],
    ],
  },
];

export const SPAM_COMMENT =
  'Want results twice as fast? Message me for 20% off my fat burner bundle!!';
