import { announcementsApi } from '@talaan/core/announcements/api';

import { desks, students } from './people';

const fields = () => ({ title: 'No classes', body: 'Signal No. 2 is up.' });
const posted = ({ teacher }) => teacher.call(announcementsApi.create, fields());
const postedId = async (school) => ({ id: (await posted(school)).id });

export default {
  'GET /announcements': { may: [...desks, ...students] },
  'GET /announcements/{id}': { may: [...desks, ...students], sends: postedId },
  'POST /announcements': { may: desks, sends: fields },
  'PUT /announcements/{id}': { may: ['teacher', 'admin'], sends: posted },
  'DELETE /announcements/{id}': { may: ['teacher', 'admin'], sends: postedId },
  'POST /announcements/read': {
    may: students,
    harmless: true,
    sends: async (school) => ({ ids: [(await posted(school)).id] }),
  },
};
