export const DEMO_COACH = {
  email: 'coach@example.com',
  name: 'Maya Okafor',
  bio: 'Short, hard, repeatable sessions for people with full calendars. New picks every Monday.',
  inviteCode: 'MAYA2345',
};

/** What `npm run dev` prints. */
export const DEMO_ACCOUNT_LINES = [
  `${DEMO_COACH.email}   coach ${DEMO_COACH.name}, invite code ${DEMO_COACH.inviteCode}`,
];
