import type { Phrases } from '@talaan/core/common/phrases';

export const notifications = {
  title: ['Notifications', 'Mga abiso'],
  caption: ['Announcements, new grades and payments', 'Mga anunsyo, bagong marka at bayad'],
  allow: ['Allow notifications', 'Payagan ang mga abiso'],
  denied_phone: [
    'Your phone blocks Talaan’s notifications. To allow them, open its Settings, then Talaan, then Notifications.',
    'Naka-block sa phone mo ang mga abiso ng Talaan. Para payagan, buksan ang Settings nito, saka Talaan, saka Notifications.',
  ],
  denied_browser: [
    'This browser blocks Talaan’s notifications. To allow them, tap the icon beside the address, then turn on Notifications.',
    'Naka-block sa browser na ito ang mga abiso ng Talaan. Para payagan, i-tap ang icon sa tabi ng address, saka i-on ang Notifications.',
  ],
  openSettings: ['Open phone settings', 'Buksan ang settings ng phone'],
  unavailable: [
    'This browser can’t show Talaan’s notifications. On an iPhone, tap Share, then Add to Home Screen.',
    'Hindi maipapakita ng browser na ito ang mga abiso ng Talaan. Sa iPhone, i-tap ang Share, saka Add to Home Screen.',
  ],
  when_phone: [
    'While Talaan is closed, they can take 15 minutes or much longer.',
    'Kapag sarado ang Talaan, puwedeng umabot nang 15 minuto o mas matagal pa bago dumating.',
  ],
  when_browser: [
    'They arrive only while Talaan is open in a tab.',
    'Dumarating lang ang mga ito habang bukas ang Talaan sa isang tab.',
  ],
  announcements: ['{{number}} new announcements', '{{number}} bagong anunsyo'],
  title_grades: ['New grades', 'May bagong marka'],
  body_grades: ['They are ready to view.', 'Puwede mo na itong tingnan.'],
  title_payment: ['Payment recorded', 'Naitala ang bayad'],
  body_payment: ['Your balance is up to date.', 'Updated na ang balanse mo.'],
  title_mixed: ['News from your school', 'Balita mula sa paaralan'],
  body_mixed: ['There are several updates for you.', 'May ilang update para sa iyo.'],
  open: ['Open', 'Buksan'],
  newRelease: ['A new version of Talaan is ready', 'May bagong bersyon ang Talaan'],
  notDownloaded: ['Talaan didn’t finish loading', 'Hindi natapos mag-load ang Talaan'],
  reload: ['Reload', 'I-reload'],
} satisfies Phrases;
