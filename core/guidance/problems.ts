import type { Phrases } from '../common/phrases';

export const guidanceProblems = {
  notACounselor: ['Choose an active counselor', 'Pumili ng aktibong counselor'],
  requestWaiting: [
    'There is already a request waiting for the counselor',
    'May kahilingan nang naghihintay sa counselor',
  ],
  requestAnswered: [
    'The counselor has already answered this request. Tell the guidance office if you can’t come.',
    'Nasagot na ng counselor ang kahilingang ito. Sabihan ang guidance office kung hindi ka makakapunta.',
  ],
} satisfies Phrases;
