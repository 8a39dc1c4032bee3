import { expect, test } from 'vitest';
import { coachMovementInputSchema } from './coachMovement.ts';

const clipUrlSchema = coachMovementInputSchema.shape.clipUrl;

test.each([
  ['', ''],
  [' Https://clips.example/Squat.MP4 ', 'https://clips.example/Squat.MP4'],
  ['https://clips.example/a/squat.mp4?key=1', 'https://clips.example/a/squat.mp4?key=1'],
])('accepts the clip URL "%s"', (url, expected) => {
  expect(clipUrlSchema.parse(url)).toBe(expected);
});

test.each([
  'http://clips.example/squat.mp4',
  '/demos/air-squat.mp4',
  'javascript:alert(1)//.mp4',
  'https://user:password@clips.example/squat.mp4',
  'https://clips.example/watch?v=squat.mp4',
])('rejects the clip URL "%s"', (url) => {
  expect(clipUrlSchema.safeParse(url).success).toBe(false);
});
