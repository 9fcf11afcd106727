import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createCustomer, createSchool } from '../../../test/support/callers';
import { createChild } from '../../../test/support/children';
import { setUpServer } from '../../../test/support/setUpServer';
import { openThreadSocket } from '../../../test/support/sockets';
import { sendCustomerMessage, sendSchoolMessage } from '../../../test/support/trips';

const server = await setUpServer();

async function createSchoolThread(childOverrides = {}) {
  const parent = await createCustomer(server);
  const school = await createSchool(server);
  const child = await createChild(parent, school.id, childOverrides);
  return { parent, school, child, threadId: child.threadId };
}

async function disableChat({ school }) {
  await server.database.query('UPDATE schools SET chat_enabled = false WHERE id = $1', [school.id]);
}

async function moveChild({ parent, child }) {
  const { id: schoolId } = await createSchool(server);
  await parent.put(`/children/${child.id}`, { ...child, schoolId }).expect(200);
}

describe('GET /school/threads', () => {
  it("lists only the school's own threads", async () => {
    await createSchoolThread();
    const { parent, school, threadId } = await createSchoolThread({ studentId: '0042' });
    const lastMessage = await sendCustomerMessage(parent, threadId, 'Dika izin hari ini');

    const response = await school.get('/school/threads');

    expect(response.body.items).toEqual([
      {
        id: threadId,
        parentAlias: 'Orang tua Dika',
        childNickname: 'Dika',
        grade: '4B',
        studentId: '0042',
        lastMessage,
      },
    ]);
  });

  it('puts the thread with the newest message first', async () => {
    const { parent, school } = await createSchoolThread();
    const { threadId } = await createChild(parent, school.id, { nickname: 'Zahra' });
    await sendCustomerMessage(parent, threadId, 'Halo');

    const response = await school.get('/school/threads');

    expect(response.body.items.map((thread) => thread.childNickname)).toEqual(['Zahra', 'Dika']);
  });

  it('contains no phone number that the parent typed', async () => {
    const phone = '081234567890';
    const { parent, school, threadId } = await createSchoolThread({
      nickname: phone,
      grade: phone,
    });
    await sendCustomerMessage(parent, threadId, phone);

    const response = await school.get('/school/threads').expect(200);

    expect(response.text).not.toContain(phone);
  });
});

describe('/school/threads/:threadId/messages', () => {
  it("delivers a reply with the school's name in place of a number", async () => {
    const { parent, school, threadId } = await createSchoolThread();
    const socket = await openThreadSocket(server, parent, threadId);

    await sendSchoolMessage(school, threadId, 'Hubungi 081234567890');

    const { message } = await socket.waitForEvent('message.new');
    expect(message).toMatchObject({ senderRole: 'school', text: 'Hubungi [SD Negeri 4]' });
  });

  it.each(['get', 'post'])('answers 404 to %s from another school', async (method) => {
    const { threadId } = await createSchoolThread();
    const otherSchool = await createSchool(server);
    const input = { id: randomUUID(), text: 'Halo' };

    const response = await otherSchool[method](`/school/threads/${threadId}/messages`, input);

    expect(response.status).toBe(404);
  });
});

describe.each([
  ['chat is disabled', disableChat],
  ['the child has moved to another school', moveChild],
])('when %s', (_condition, closeThread) => {
  it('lists no thread', async () => {
    const thread = await createSchoolThread();
    await closeThread(thread);

    expect((await thread.school.get('/school/threads')).body.items).toEqual([]);
  });

  it('hides the messages from the school', async () => {
    const thread = await createSchoolThread();
    await closeThread(thread);

    const response = await thread.school.get(`/school/threads/${thread.threadId}/messages`);

    expect(response.status).toBe(404);
  });

  it("refuses the parent's message", async () => {
    const thread = await createSchoolThread();
    await closeThread(thread);
    const input = { id: randomUUID(), text: 'Halo' };

    const response = await thread.parent.post(`/threads/${thread.threadId}/messages`, input);

    expect(response.body.error.code).toBe('thread_closed');
  });
});
