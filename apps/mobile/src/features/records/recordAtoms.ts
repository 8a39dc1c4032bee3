import { calculateRecords, listCurrentRecords } from '@coached/domain/progress/calculateRecords';
import { atom } from 'jotai';
import groupBy from 'lodash/groupBy';
import { logsAtom } from '../logs/logsAtom.ts';

/** Derived from the local logs, so a queued log sets its records offline. */
const recordHistoryAtom = atom((get) => calculateRecords(get(logsAtom)));

/** The unbeaten records, newest first. */
export const currentRecordsAtom = atom((get) => listCurrentRecords(get(recordHistoryAtom)));

/** The records that each log set, including those that a later log beat. */
export const recordsByClientIdAtom = atom((get) =>
  groupBy(get(recordHistoryAtom), ({ log }) => log.clientId),
);
