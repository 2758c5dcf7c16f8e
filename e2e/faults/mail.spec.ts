import { authApi } from '@talaan/core/accounts/api';

import { emptySchool } from '../../server/test/support/school';
import { cableTo } from './support/cable';
import { test as base, expect } from './support/test';

const test = base.extend({
  /** A server behind two cables, and a student who has forgotten her password. */
  async scene({ site, mail }, provide) {
    const [toSmtp, toDatabase] = await Promise.all([cableTo(mail.url), cableTo(site.url)]);
    const server = await site.start({ SMTP_URL: toSmtp.url, DATABASE_URL: toDatabase.url });
    const school = await site.addSchool(server, emptySchool);
    const student = await school.addStudent('Niña', 'Dela Cruz', { email: 'nina@example.com' });
    const askForCode = () => server.anonymous.call(authApi.requestReset, student.credentials);
    await provide({ server, school, student, toSmtp, toDatabase, askForCode });
  },
});

const mailJob = `graphile_worker._private_jobs`;
const isMail = `payload ->> 'userId' is not null`;

test('with SMTP down, requests answer, and the mail goes out when it returns after 15 minutes', async ({
  site,
  mail,
  scene: { server, school, student, toSmtp, askForCode },
}) => {
  toSmtp.cut();
  await askForCode();

  // Each pause that the queue chooses is added up, then skipped.
  let secondsDown = 0;
  for (let attempts = 1; secondsDown <= 15 * 60; attempts++) {
    const failedJobs = () =>
      site.query(
        `select payload, last_error, extract(epoch from run_at - now())::float as pause from ${mailJob}
        where ${isMail} and attempts = $1 and locked_at is null`,
        [attempts],
      );
    await expect.poll(failedJobs).toHaveLength(1);
    const [{ pause, ...stored }] = await failedJobs();
    expect(stored).toEqual({
      payload: { schoolId: school.id, userId: student.user.id },
      last_error: 'See the server’s log',
    });
    expect((await student.send(authApi.me)).status).toBe(200);

    secondsDown += Math.max(pause, 0);
    if (secondsDown > 15 * 60) toSmtp.mend();
    await site.query(
      `update ${mailJob} set run_at = now() where attempts = ${attempts}; notify "jobs:insert"`,
    );
  }

  await expect.poll(() => mail.mails).toMatchObject([{ to: 'nina@example.com' }]);
  const [code] = /^\w{5}-\w{5}(?=\r?$)/m.exec(mail.mails[0].raw);
  await server.anonymous.call(authApi.confirmReset, { code, password: 'a new password' });
  await school.signIn({ login: student.studentNo, password: 'a new password' });
  expect(server.log.join()).toContain('Job failed');
  expect(server.log.join()).not.toMatch(new RegExp(`nina@|${code}`));
});

test('a mail that loses both SMTP and the database halfway still goes out', async ({
  site,
  mail,
  scene: { server, toSmtp, toDatabase, askForCode },
}) => {
  toSmtp.stall();
  await askForCode();
  await expect.poll(() => toSmtp.stalled.length).toBe(1);
  toDatabase.cut();
  toSmtp.cut();
  await expect.poll(() => server.log.join()).toContain('Job queue stopped');

  toDatabase.mend();
  toSmtp.mend();
  // Six minutes on, at the queue's next round.
  await site.query(`update ${mailJob} set locked_at = locked_at - interval '6 minutes';
    select graphile_worker.add_job('freeAbandonedJobs')`);
  await expect.poll(() => mail.mails).toMatchObject([{ to: 'nina@example.com' }]);
  expect(await server.stop()).toBe(0);
});
