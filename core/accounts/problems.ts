import type { Phrases } from '../common/phrases';

export const accountProblems = {
  wrongSignIn: ['Incorrect ID or password', 'Mali ang ID o password'],
  notPartner: ['Your school is not on the portal', 'Wala sa portal ang paaralan mo'],
  wrongPassword: ['This is not your current password', 'Hindi ito ang kasalukuyan mong password'],
  samePassword: [
    'Choose a password other than your current one',
    'Pumili ng password na iba sa gamit mo ngayon',
  ],
  wrongResetCode: [
    'This code is wrong or has expired. Ask for a new one.',
    'Mali o paso na ang code na ito. Humingi ng bago.',
  ],
  passwordChangeRequired: [
    'Choose your own password to continue',
    'Pumili ng sarili mong password para magpatuloy',
  ],
  loginTaken: [
    'Another student or staff member already uses this',
    'Gamit na ito ng ibang mag-aaral o kawani',
  ],
  lastAdmin: [
    'The school needs an active admin. Make someone else an admin first.',
    'Kailangan ng paaralan ng aktibong admin. Gawin munang admin ang iba.',
  ],
  ownPrivateRole: [
    'You can’t give yourself the nurse or counselor role',
    'Hindi mo maibibigay sa sarili ang tungkulin ng nars o counselor',
  ],
  ownPasswordReset: [
    'Change your own password in Settings',
    'Palitan ang sarili mong password sa Mga Setting',
  ],
} satisfies Phrases;
