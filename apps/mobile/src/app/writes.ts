import { leaveCoachWrite } from '../features/coaches/communityState.ts';
import { deleteLogWrite, editLogWrite, saveLogWrite } from '../features/logs/logWrites.ts';
import { saveProfileWrite } from '../features/profile/profileState.ts';
import type { Write } from '../sync/write.ts';

/** Every kind of entry that the write queue can hold. */
export const WRITES: Write[] = [
  deleteLogWrite,
  editLogWrite,
  leaveCoachWrite,
  saveLogWrite,
  saveProfileWrite,
];
