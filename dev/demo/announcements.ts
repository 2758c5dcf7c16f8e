import type { GradeLevel } from '@talaan/core/school/levels';
import { reaches } from '@talaan/server/announcements/queries';
import { insertMany } from '@talaan/server/db/bulk';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';

import type { RecordSeeder } from './records';
import type { DemoSchool } from './school';

/** Newest first. */
const posts: [author: keyof DemoSchool['staffIds'], title: string, body: string, level?: GradeLevel][] = [
  [
    'registrar',
    'Report card day is this Saturday',
    'Parents and guardians may claim report cards from the class adviser this Saturday, 8:00 AM to 12:00 noon.\n\nPlease bring a valid ID. If a relative will come instead, send a signed letter of authorization.',
  ],
  [
    'teacher',
    'Science fair entries close Friday',
    'Hand your one-page proposal to your Science teacher by Friday, 3:00 PM. A group may have up to three members.\n\nThe ten best projects go to the division fair.',
    'Grade 10',
  ],
  [
    'librarian',
    'Library open until 6 PM',
    'The library stays open until 6:00 PM in the two weeks before the quarterly exams. Bring your school ID.',
  ],
  [
    'admin',
    'Walang pasok bukas dahil sa bagyo',
    'Suspendido ang klase sa lahat ng antas bukas dahil sa Signal No. 2.\n\nManatili sa bahay at mag-ingat. Ipapaalam namin dito kung kailan babalik ang klase.',
  ],
  [
    'cashier',
    'The next installment is due on the 15th',
    'The cashier is open Monday to Friday, 7:30 AM to 4:00 PM. If you pay at the bank, bring the deposit slip to get your official receipt.',
  ],
  [
    'nurse',
    'Dental check-up next week',
    'The school dentist will see each section during homeroom. Return the signed consent form to your adviser by Monday.',
  ],
  [
    'counselor',
    'Choosing a senior high track',
    'Come to the audio-visual room on Wednesday at 1:00 PM to hear from alumni of each track. Parents are welcome.',
    'Grade 10',
  ],
  [
    'admin',
    'Earthquake drill on Thursday',
    'When the bell rings at 9:00 AM: duck, cover and hold. Then follow your teacher to the open field. Leave your bags behind.',
  ],
  [
    'teacher',
    'Pagdiriwang ng Buwan ng Wika',
    'Magsuot ng kasuotang Pilipino sa Biyernes. May sabayang pagbigkas at balagtasan sa covered court mula 8:00 ng umaga.',
  ],
  [
    'teacher',
    'Try out for the intramurals',
    'Tryouts for basketball, volleyball, badminton and chess run all week after class, at the covered court. Wear your PE uniform.',
  ],
  [
    'counselor',
    'Orientation for new students',
    'Meet your adviser and tour the campus on Monday at 8:00 AM. We start at the flagpole.',
    'Grade 7',
  ],
  [
    'admin',
    'Welcome back to school',
    'The gate opens at 6:30 AM and classes start at 7:30 AM. Wear your ID at all times inside the campus.',
  ],
];

const LEFT_UNREAD = 2;

export const seedAnnouncements: RecordSeeder = async (db, { today, years, staffIds, featured }) => {
  const announcements = years.flatMap((year) => {
    // Midnight UTC is 8:00 AM in Manila.
    const last = Date.parse(today < year.endsOn ? today : year.endsOn) - millisecondsInDay;
    const gapDays = Math.max(
      1,
      Math.floor((last - Date.parse(year.startsOn)) / posts.length / millisecondsInDay),
    );
    return posts.map(([author, title, body, gradeLevel = null], index) => ({
      yearId: year.id,
      authorId: staffIds[author],
      title,
      body,
      gradeLevel,
      publishedAt: new Date(last - index * gapDays * millisecondsInDay).toISOString(),
    }));
  });
  await insertMany(db, 'announcements', announcements).execute();

  await sql`
    insert into announcement_reads (announcement_id, user_id, read_at)
    select announcements.id, users.id, published_at + interval '2 hours' from announcements, users
    where users.student_id is not null and ${reaches(sql.ref('users.student_id'))} and case
      when users.student_id = ${featured.id} then published_at <= ${announcements[LEFT_UNREAD]!.publishedAt}
      else hashtext(title || login) % 4 <> 0 end`.execute(db);
};
