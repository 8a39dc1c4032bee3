export const DUMBBELL_COACH = {
  email: 'coach@example.com',
  name: 'Maya Okafor',
  bio: 'Short, hard, repeatable sessions for people with full calendars. All you need is a pair of dumbbells.',
  inviteCode: 'MAYA2345',
};

export const KETTLEBELL_COACH = {
  email: 'coach2@example.com',
  name: 'Tomás Herrera',
  bio: 'One kettlebell, three days a week, for the rest of your life. Technique first, then weight.',
  inviteCode: 'HERRERA7',
};

export const DEMO_MEMBER = { email: 'member@example.com', name: 'Jordan Ellis' };

export const DEMO_VISITOR = { email: 'visitor@example.com', name: 'Robin Clarke' };

/** What `npm run dev` prints. */
export const DEMO_ACCOUNT_LINES = [
  { ...DEMO_MEMBER, summary: 'subscriber with 12 weeks of history' },
  { ...DEMO_VISITOR, summary: 'no subscription' },
  { ...DUMBBELL_COACH, summary: `coach, invite code ${DUMBBELL_COACH.inviteCode}` },
  { ...KETTLEBELL_COACH, summary: `coach, invite code ${KETTLEBELL_COACH.inviteCode}` },
].map(({ email, name, summary }) => `${email.padEnd(22)}${name}, ${summary}`);
