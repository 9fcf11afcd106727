import type { Dependencies } from '../dependencies';
import { findOpenSchoolThreads, type StoredSchoolThread } from '../models/threads';
import { getParentAlias, maskParentText } from './aliases';
import { maskMessage } from './chat';

/** An item of `GET /school/threads`. */
export interface SchoolThread extends StoredSchoolThread {
  parentAlias: string;
}

export async function listSchoolThreads(
  { database }: Dependencies,
  schoolId: string,
): Promise<SchoolThread[]> {
  const threads = await findOpenSchoolThreads(database, schoolId);
  return threads.map(({ id, childNickname, grade, studentId, lastMessage }) => {
    const parentAlias = getParentAlias(childNickname);
    return {
      id,
      parentAlias,
      childNickname: maskParentText(childNickname),
      grade: maskParentText(grade),
      studentId,
      lastMessage: lastMessage && maskMessage(lastMessage, parentAlias, 'school'),
    };
  });
}
