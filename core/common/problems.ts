import type { Phrases } from './phrases';

export const commonProblems = {
  required: ['This is required', 'Kailangan ito'],
  badValue: ['This value is not allowed', 'Hindi puwede ang halagang ito'],
  tooLong: ['Use at most {{limit}} characters', 'Hanggang {{limit}} na karakter lang'],
  tooShort: ['Use at least {{limit}} characters', 'Gumamit ng hindi bababa sa {{limit}} na karakter'],
  tooMany: ['At most {{limit}} at a time', 'Hanggang {{limit}} lang sa isang beses'],
  chooseOne: ['Choose at least one', 'Pumili ng kahit isa'],
  repeated: ['This is listed twice', 'Dalawang beses itong nakalista'],
  notANumber: ['“{{typed}}” is not a number', 'Hindi numero ang “{{typed}}”'],
  tooPrecise: ['“{{typed}}” has too many decimals', 'Sobra ang decimal ng “{{typed}}”'],
  badDate: ['Enter a real date', 'Maglagay ng totoong petsa'],
  badTime: ['Enter a time such as 7:30 AM', 'Maglagay ng oras gaya ng 7:30 AM'],
  badEmail: ['Enter an e-mail such as ana@example.com', 'Maglagay ng e-mail gaya ng ana@example.com'],
  badPhone: ['Enter a number such as 0917 123 4567', 'Maglagay ng numero gaya ng 0917 123 4567'],
  badCharacters: ['This has characters that can’t be saved', 'May mga karakter ito na hindi mase-save'],
  endsBeforeStart: ['This can’t be before the start', 'Hindi ito puwedeng mauna sa simula'],
  notYetHappened: ['This day hasn’t come yet', 'Hindi pa dumarating ang araw na ito'],
  dayHasPassed: ['Choose today or a later day', 'Piliin ang araw na ito o mas huli pa'],
  invalid: ['Check the marked fields', 'Suriin ang mga may markang field'],
  badRequest: ['The request could not be read', 'Hindi mabasa ang kahilingan'],
  tooLarge: ['This is too large to send', 'Masyado itong malaki para ipadala'],
  signedOut: ['Sign in to continue', 'Mag-sign in para magpatuloy'],
  forbidden: ['Your account has no access to this', 'Walang access dito ang account mo'],
  notFound: ['This record doesn’t exist, or was deleted', 'Wala ang rekord na ito, o nabura na'],
  changedByOther: [
    'Someone else changed this while you were editing. Check their values, then save again.',
    'May ibang nagbago nito habang nag-e-edit ka. Suriin ang inilagay nila, saka i-save muli.',
  ],
  alreadySaved: [
    'This was already saved, with other values. Check them, then save again.',
    'Na-save na ito nang may ibang laman. Suriin iyon, saka i-save muli.',
  ],
  duplicate: ['This already exists', 'Mayroon na nito'],
  inUse: [
    'This can’t be deleted while other records depend on it: {{dependents}}',
    'Hindi ito mabubura habang may ibang rekord na nakadepende rito: {{dependents}}',
  ],
  tooManyTries: [
    'Too many tries. Wait 15 minutes, then try again.',
    'Masyadong maraming subok. Maghintay ng 15 minuto, saka subukan muli.',
  ],
  unavailable: [
    'Talaan is unavailable right now. Try again in a moment.',
    'Hindi magamit ang Talaan ngayon. Subukan muli mamaya.',
  ],
  serverFault: [
    'Something went wrong on our side. Try again.',
    'Nagkaproblema sa panig namin. Subukan muli.',
  ],
  noConnection: ['No connection', 'Walang koneksyon'],
} satisfies Phrases;
