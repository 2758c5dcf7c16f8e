import type { Phrases } from '../common/phrases';

export const healthProblems = {
  badHeight: [
    'Enter the height in centimetres, from 50 to 250',
    'Ilagay ang taas sa sentimetro, mula 50 hanggang 250',
  ],
  badWeight: [
    'Enter the weight in kilograms, from 5 to 300',
    'Ilagay ang timbang sa kilo, mula 5 hanggang 300',
  ],
  badBuild: [
    'This weight is impossible at this height. Check both.',
    'Imposible ang timbang na ito sa taas na ito. Suriin ang dalawa.',
  ],
  badTemperature: ['A temperature is from 30 to 45 °C', 'Ang temperatura ay mula 30 hanggang 45 °C'],
  badPulse: ['A pulse is from 30 to 250 a minute', 'Ang pulso ay mula 30 hanggang 250 bawat minuto'],
  badSystolic: ['The upper number is from 50 to 260', 'Ang itaas na numero ay mula 50 hanggang 260'],
  badDiastolic: ['The lower number is from 20 to 160', 'Ang ibabang numero ay mula 20 hanggang 160'],
  halfAPressure: ['Enter both numbers of the blood pressure', 'Ilagay ang dalawang numero ng presyon'],
  pressureReversed: ['This must be below the upper number', 'Dapat mas mababa ito sa itaas na numero'],
  emptyVisit: ['Enter a vital sign or a finding', 'Maglagay ng vital sign o resulta ng pagsusuri'],
  badDose: ['A dose is numbered from 1 to 20', 'Ang bilang ng dosis ay mula 1 hanggang 20'],
  bloodTypeListed: [
    'Someone has just entered a blood type. Go back to see it.',
    'May kalalagay lang ng uri ng dugo. Bumalik para makita ito.',
  ],
  doseListed: ['The student already has this dose listed', 'Nakalista na ang dosis na ito sa mag-aaral'],
  doseGivenToSome: [
    'Some of these students were already given this dose',
    'May ilan sa mga mag-aaral na ito na nabigyan na ng dosis na ito',
  ],
  sectionChanged: [
    'The section’s students have changed. Check the list, then save again.',
    'Nagbago ang mga mag-aaral ng seksyon. Suriin ang listahan, saka i-save muli.',
  ],
} satisfies Phrases;
