import { DAYS_PER_WEEK_OPTIONS, SESSION_MINUTES_OPTIONS } from '@coached/domain/profile';
import {
  GOAL_LABELS,
  LEVEL_LABELS,
  SETUP_LABELS,
  type Goal,
  type Level,
  type Setup,
} from '@coached/domain/trainingOptions';
import type { ReactElement } from 'react';
import type { Form } from '../../forms/useForm.ts';
import { ChipGroup } from '../../ui/ChipGroup.tsx';
import { toNumberOptions, toOptions } from '../../ui/option.ts';
import { CheckboxList, RadioList } from '../../ui/OptionList.tsx';

/** A null or empty value is a question that has no answer yet. */
export type Answers = {
  goal: Goal | null;
  daysPerWeek: number | null;
  sessionMinutes: number | null;
  setups: Setup[];
  level: Level | null;
};

export type Question = {
  field: keyof Answers;
  title: string;
  hint: string;
  renderInput: (form: Pick<Form<Answers>, 'values' | 'setValue'>) => ReactElement;
};

const GOAL_OPTIONS = toOptions(GOAL_LABELS, {
  strength: 'Fewer reps, more load and more rest',
  fat_loss: 'Circuits that keep you moving',
  fitness: 'A bit of everything',
  mobility: 'Slow, controlled, full range',
});

const SETUP_OPTIONS = toOptions(SETUP_LABELS, {
  bodyweight: 'A floor and a wall',
  home: 'A chair or step, and a loaded backpack',
  dumbbell: 'A pair of dumbbells',
  kettlebell: 'One kettlebell',
  gym: 'Barbell, rack, pull-up bar, rower and more',
});

const LEVEL_OPTIONS = toOptions(LEVEL_LABELS, {
  beginner: 'New to training, or coming back to it',
  intermediate: 'I train most weeks',
  advanced: 'Years of steady training',
});

/** The five onboarding questions, in order. Settings edits the same answers. */
export const QUESTIONS: Question[] = [
  {
    field: 'goal',
    title: 'What’s your main goal?',
    hint: 'It shapes the sessions that we generate for you.',
    renderInput: ({ values, setValue }) => (
      <RadioList
        label="Goal"
        options={GOAL_OPTIONS}
        value={values.goal}
        onChange={(goal) => setValue('goal', goal)}
      />
    ),
  },
  {
    field: 'daysPerWeek',
    title: 'How often will you train?',
    hint: 'This becomes your weekly goal. Reach it each week to build a streak.',
    renderInput: ({ values, setValue }) => (
      <ChipGroup
        label="Days per week"
        columnCount={4}
        options={toNumberOptions(DAYS_PER_WEEK_OPTIONS)}
        value={values.daysPerWeek}
        onChange={(dayCount) => setValue('daysPerWeek', dayCount)}
      />
    ),
  },
  {
    field: 'sessionMinutes',
    title: 'How long is your usual session?',
    hint: 'Warm-up and cool-down included.',
    renderInput: ({ values, setValue }) => (
      <ChipGroup
        label="Minutes"
        columnCount={4}
        options={toNumberOptions(SESSION_MINUTES_OPTIONS)}
        value={values.sessionMinutes}
        onChange={(minutes) => setValue('sessionMinutes', minutes)}
      />
    ),
  },
  {
    field: 'setups',
    title: 'What can you train with?',
    hint: 'Choose all that apply.',
    renderInput: ({ values, setValue }) => (
      <CheckboxList
        label="Equipment"
        options={SETUP_OPTIONS}
        values={values.setups}
        onChange={(setups) => setValue('setups', setups)}
      />
    ),
  },
  {
    field: 'level',
    title: 'What’s your level?',
    hint: 'It decides which movements and how many reps you get.',
    renderInput: ({ values, setValue }) => (
      <RadioList
        label="Level"
        options={LEVEL_OPTIONS}
        value={values.level}
        onChange={(level) => setValue('level', level)}
      />
    ),
  },
];
