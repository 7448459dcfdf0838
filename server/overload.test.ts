import { Agent } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { newItem } from '../core/testing/household';
import { MAX_TRANSACTIONS } from './overload';
import { ENGINES, startBackend } from './testing/backends';
import { add, Device, newId, newToken } from './testing/device';
import { openPhone, shareAll } from './testing/phone';
import { httpTo, rawRequest } from './testing/raw-request';

jest.setTimeout(60_000);

test.each(ENGINES)(
  'on %s, pushes beyond the queue get a 503 and do nothing, and a phone tries again',
  async (engine) => {
    const backend = await startBackend(engine, { processes: 1 });
    const [{ url, pid }] = backend.servers;
    const [crowdAgent, phoneAgent] = [1, 2].map(() => new Agent({ keepAlive: true, maxFreeSockets: Infinity }));
    const phone = await openPhone(url, { agent: phoneAgent });
    try {
      const token = newToken();
      const crowd = new Device(httpTo(url, token, { agent: crowdAgent }));
      const { shareId } = await crowd.create();
      const ids = Array.from({ length: 2 * MAX_TRANSACTIONS }, newId);
      // Opens a connection for each push.
      await Promise.all(ids.map(() => crowd.pull()));

      const invite = await shareAll(phone);
      const partner = new Device(httpTo(url, newToken()));
      await partner.accept({ shareId: invite.shareId, inviteLink: `${url}#${invite.secret}` });
      await phone.flush();
      let hasFailed = false;
      phone.subscribe(() => (hasFailed ||= phone.snapshot().status.failing));

      // The server is paused, so that it meets every request at once, and the phone's last.
      process.kill(pid(), 'SIGSTOP');
      const pushes = ids.map((id) =>
        rawRequest(url, `/shares/${shareId}/changes`, {
          method: 'POST',
          agent: crowdAgent,
          headers: { authorization: `Bearer ${token}` },
          body: JSON.stringify({ since: crowd.cursor, changes: [add(id, 'rice')] }),
        }),
      );
      await sleep(300);
      await phone.addItems([newItem('milk', { notebookId: phone.snapshot().outline.intakeId, storeId: null })]);
      await sleep(300);
      process.kill(pid(), 'SIGCONT');

      const replies = await Promise.all(pushes);
      const refusals = replies.filter(({ status }) => status !== 200);
      expect(refusals.length).toBeGreaterThan(0);
      for (const { status, headers, text } of refusals) {
        expect([status, headers['retry-after'], JSON.parse(text).error.code]).toEqual([503, '2', 'unavailable']);
      }
      const taken = ids.filter((_, index) => replies[index].status === 200);
      expect(taken.length).toBeGreaterThan(0);
      expect((await crowd.list()).items.map(([id]) => id).sort()).toEqual(taken.sort());

      expect((await partner.pull(30)).items.map(([, , name]) => name)).toEqual(['milk']);
      expect(hasFailed).toBe(true);
    } finally {
      await phone.close();
      await backend.stop();
    }
  },
);
