import { listTrainingWeeks } from '@coached/domain/progress/listTrainingWeeks';
import { atom } from 'jotai';
import { todayAtom } from '../../account/timeAtoms.ts';
import { logsAtom } from '../logs/logsAtom.ts';

export const trainingWeeksAtom = atom((get) => listTrainingWeeks(get(logsAtom), get(todayAtom)));
