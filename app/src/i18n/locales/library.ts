import type { Phrases } from '@talaan/core/common/phrases';

export const library = {
  title: ['Library', 'Aklatan'],
  caption: ['Loans and overdue books', 'Mga hiniram at hindi pa naisasauli'],
  ownCaption: ['Loans and due dates', 'Mga hiniram at petsa ng pagsasauli'],
  empty: ['No loans for this school year yet', 'Wala pang hiniram sa taong panuruang ito'],
  emptyHint: [
    'Books that you borrow appear here, with their due dates.',
    'Lalabas dito ang mga hihiramin mong aklat at kung kailan isasauli.',
  ],
  noneYet: ['No books on loan', 'Walang hiniram na aklat'],
  overdueCount: ['{{overdue}} overdue', '{{overdue}} lampas na'],
  loanCount_one: ['{{count}} book on loan', '{{count}} aklat ang hiniram'],
  loanCount_other: ['{{count}} books on loan', '{{count}} na aklat ang hiniram'],
  onLoan: ['On loan', 'Kasalukuyang hiram'],
  overdue: ['Overdue', 'Lampas na'],
  dueToday: ['Due today', 'Isauli ngayon'],
  dueOn: ['Due {{date}}', 'Takda: {{date}}'],
  daysLate_one: ['{{count}} day late', '{{count}} araw nang huli'],
  daysLate_other: ['{{count}} days late', '{{count}} na araw nang huli'],
  number: ['No. {{accessionNo}}', 'Blg. {{accessionNo}}'],
  history: ['History', 'Mga naisauli na'],
  noHistory: [
    'No returned books for this school year yet',
    'Wala pang naisauling aklat sa taong panuruang ito',
  ],
  span: ['Borrowed {{borrowed}} · returned {{returned}}', 'Hiniram {{borrowed}} · isinauli {{returned}}'],

  loan: ['Loan', 'Paghiram'],
  accessionNo: ['Accession number', 'Accession number'],
  bookTitle: ['Book title', 'Pamagat ng aklat'],
  borrowedAt: ['Borrowed on', 'Petsa ng paghiram'],
  dueAt: ['Due on', 'Isasauli sa'],
  returnedAt: ['Returned on', 'Isinauli noong'],

  overdueBooks: ['Overdue books', 'Mga aklat na lampas na'],
  bookCount_one: ['{{count}} book', '{{count}} aklat'],
  bookCount_other: ['{{count}} books', '{{count}} na aklat'],
  noneOverdue: ['No book is overdue', 'Walang aklat na lampas sa takda'],

  desk: ['Lending desk', 'Hiraman'],
  deskCaption: ['Lend, return and renew by number', 'Magpahiram, tumanggap at mag-renew'],
  task_lend: ['Lend', 'Ipahiram'],
  task_takeBack: ['Return', 'Isauli'],
  task_renew: ['Renew', 'I-renew'],
  done_lend: ['Lent', 'Naipahiram'],
  done_takeBack: ['Returned', 'Naisauli'],
  done_renew: ['Renewed', 'Na-renew'],
  notDone: ['Not done', 'Hindi natuloy'],
  justNow: ['Just now', 'Ngayon lang'],
  borrowerHint: [
    'First the borrower: scan their ID, or type their name and press Enter.',
    'Unahin ang hihiram: i-scan ang ID niya, o i-type ang pangalan at pindutin ang Enter.',
  ],
  scanHint: [
    'Scan each book, or type its number and press Enter.',
    'I-scan ang bawat aklat, o i-type ang numero at pindutin ang Enter.',
  ],
  lendHint: [
    'Scan each book, or type its number and press Enter. Enter alone goes to the next student.',
    'I-scan ang bawat aklat, o i-type ang numero at pindutin ang Enter. Enter lang para sa susunod na mag-aaral.',
  ],
  nextStudent: ['Next student', 'Susunod'],
  newNumber: [
    'This number has not been lent before. Its title will fill in by itself next time.',
    'Ngayon lang ipapahiram ang numerong ito. Kusa nang lalabas ang pamagat sa susunod.',
  ],
} satisfies Phrases;
