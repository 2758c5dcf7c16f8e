import type { Phrases } from '@talaan/core/common/phrases';

export const guidance = {
  title: ['Guidance', 'Guidance'],
  caption: ['Each student’s sessions and notes', 'Mga sesyon at tala ng bawat mag-aaral'],
  ownCaption: ['Sessions and appointments', 'Mga sesyon at appointment'],
  private: ['For you and the counselors', 'Para sa iyo at sa counselor'],
  empty: [
    'No guidance sessions for this school year yet',
    'Wala pang sesyon sa guidance sa taong panuruang ito',
  ],
  emptyHint: [
    'You can talk to a counselor about anything, big or small.',
    'Puwede kang lumapit sa counselor tungkol sa kahit ano.',
  ],
  session: ['Guidance session', 'Sesyon sa guidance'],
  sessions: ['Sessions', 'Mga sesyon'],
  count_one: ['{{count}} session', '{{count}} sesyon'],
  count_other: ['{{count}} sessions', '{{count}} na sesyon'],
  time: ['Time', 'Oras'],
  counselor: ['Counselor', 'Counselor'],
  status_requested: ['Requested', 'Hiniling'],
  status_scheduled: ['Scheduled', 'Nakatakda'],
  status_completed: ['Completed', 'Natapos'],
  status_cancelled: ['Cancelled', 'Kinansela'],
  status_no_show: ['No-show', 'Hindi dumating'],
  notes: ['Notes', 'Mga tala'],
  hasNotes: ['Notes for you', 'May tala para sa iyo'],
  noNotes: ['No notes have been shared with you.', 'Walang talang ibinahagi sa iyo.'],

  request: ['Ask for an appointment', 'Humiling ng appointment'],
  wantedDay: ['Day that suits you', 'Araw na puwede ka'],
  yourMessage: ['Your message', 'Mensahe mo'],
  messageHint: [
    'Only the counselors can read it. You don’t have to give a reason.',
    'Mga counselor lang ang makakabasa nito. Hindi kailangang magbigay ng dahilan.',
  ],
  urgent: [
    'If you or someone else is not safe, don’t wait for an appointment. Go to the guidance office or an adult you trust, or call 911.',
    'Kung nasa panganib ka o ang iba, huwag nang maghintay ng appointment. Pumunta sa guidance office o sa nakatatandang pinagkakatiwalaan mo, o tumawag sa 911.',
  ],
  send: ['Send request', 'Ipadala ang kahilingan'],
  waiting: [
    'Your request is with the counselors. It will say Scheduled once the day and time are set.',
    'Nasa mga counselor na ang kahilingan mo. Magiging “Nakatakda” ito kapag may araw at oras na.',
  ],
  withdraw: ['Withdraw request', 'Bawiin ang kahilingan'],
  withdrawQuestion: ['Withdraw your request?', 'Bawiin ang kahilingan mo?'],
  keep: ['Keep it', 'Huwag bawiin'],
  withdrawn: [
    'Withdrawn. You can ask again at any time.',
    'Nabawi na. Puwede kang humiling muli kahit kailan.',
  ],

  message: ['The student’s message', 'Mensahe ng mag-aaral'],
  answerHint: [
    'To accept the request, choose Scheduled and set the time.',
    'Para tanggapin ang kahilingan, piliin ang Nakatakda at ilagay ang oras.',
  ],
  share: ['Share these notes with the student', 'Ibahagi sa mag-aaral ang mga talang ito'],
  willSee: [
    'The student will be able to read all of these notes.',
    'Mababasa ng mag-aaral ang lahat ng talang ito.',
  ],
  wontSee: [
    'Only counselors can read these notes. The student sees the date, time, counselor and status.',
    'Mga counselor lang ang makakabasa ng mga talang ito. Petsa, oras, counselor at katayuan lang ang makikita ng mag-aaral.',
  ],
  notesShared: ['Notes shared', 'Ibinahagi ang tala'],
  notesPrivate: ['Private notes', 'Pribadong tala'],

  agenda: ['Agenda', 'Iskedyul'],
  agendaCaption: ['Requests and coming sessions', 'Mga kahilingan at darating na sesyon'],
  showAll: ['Show other counselors’ sessions too', 'Ipakita rin ang sesyon ng ibang counselor'],
  group_requests: ['Waiting requests', 'Mga naghihintay na kahilingan'],
  group_today: ['Sessions today', 'Mga sesyon ngayong araw'],
  group_unclosed: ['Past sessions still open', 'Mga lumipas na sesyong bukas pa'],
  group_upcoming: ['Coming up', 'Mga darating'],
  noneHere: ['None', 'Wala'],
} satisfies Phrases;
