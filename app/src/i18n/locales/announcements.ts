import type { Phrases } from '@talaan/core/common/phrases';

export const announcements = {
  title: ['Announcements', 'Mga Anunsyo'],
  one: ['Announcement', 'Anunsyo'],
  caption: ['Post news to students', 'Magbalita sa mga mag-aaral'],
  ownCaption: ['News from your school', 'Mga balita mula sa paaralan'],
  empty: ['No announcements for this school year yet', 'Wala pang anunsyo sa taong panuruang ito'],
  unread: ['Unread', 'Hindi pa nababasa'],
  today: ['Today, {{time}}', 'Ngayong araw, {{time}}'],
  yesterday: ['Yesterday', 'Kahapon'],
  readBy: ['Read by {{number}}', 'Nabasa ng {{number}}'],
  new: ['New announcement', 'Bagong anunsyo'],
  edit: ['Edit announcement', 'I-edit ang anunsyo'],
  headline: ['Title', 'Pamagat'],
  body: ['Message', 'Mensahe'],
  limit: ['Up to {{limit}} characters', 'Hanggang {{limit}} na karakter'],
  audience: ['Audience', 'Para kanino'],
  wholeSchool: ['Whole school', 'Buong paaralan'],
  publish: ['Publish', 'I-publish'],
  publishHint: [
    'These students are notified when you publish.',
    'Aabisuhan ang mga mag-aaral na ito kapag nag-publish ka.',
  ],
  editHint: ['An edit sends no new notification.', 'Walang bagong abiso kapag nag-edit.'],
} satisfies Phrases;
