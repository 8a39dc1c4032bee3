import { z } from 'zod';

export const focusSchema = z.enum(['upper', 'lower', 'full_body', 'core', 'conditioning']);
export type Focus = z.infer<typeof focusSchema>;

export const FOCUS_LABELS: Record<Focus, string> = {
  upper: 'Upper body',
  lower: 'Lower body',
  full_body: 'Full body',
  core: 'Core',
  conditioning: 'Conditioning',
};

/** The options are in ascending order of difficulty. */
export const levelSchema = z.enum(['beginner', 'intermediate', 'advanced']);
export type Level = z.infer<typeof levelSchema>;

export const LEVEL_LABELS: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const setupSchema = z.enum(['bodyweight', 'home', 'dumbbell', 'kettlebell', 'gym']);
export type Setup = z.infer<typeof setupSchema>;

export const SETUP_LABELS: Record<Setup, string> = {
  bodyweight: 'Bodyweight',
  home: 'Home',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  gym: 'Gym',
};

export const goalSchema = z.enum(['strength', 'fat_loss', 'fitness', 'mobility']);
export type Goal = z.infer<typeof goalSchema>;

export const GOAL_LABELS: Record<Goal, string> = {
  strength: 'Strength',
  fat_loss: 'Fat loss',
  fitness: 'Fitness',
  mobility: 'Mobility',
};

export const workoutFormatSchema = z.enum(['amrap', 'emom', 'for_time', 'circuit', 'ladder']);
export type WorkoutFormat = z.infer<typeof workoutFormatSchema>;

export const FORMAT_LABELS: Record<WorkoutFormat, string> = {
  amrap: 'AMRAP',
  emom: 'EMOM',
  for_time: 'For Time',
  circuit: 'Circuit',
  ladder: 'Ladder',
};
