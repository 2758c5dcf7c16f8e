import type { Phrases } from '@talaan/core/common/phrases';

export const printing = {
  saveCard: ['Save report card', 'I-save ang report card'],
  cards: ['Report cards', 'Mga report card'],
  saveSheet: ['Save as Excel', 'I-save bilang Excel'],
  statement: ['Save statement', 'I-save ang talaan ng bayarin'],
  roster: ['Save roster', 'I-save ang listahan'],
  monthForm: ['Monthly report (SF2)', 'Buwanang ulat (SF2)'],
  month: ['Month', 'Buwan'],
} satisfies Phrases;
