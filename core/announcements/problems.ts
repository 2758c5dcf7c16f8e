import type { Phrases } from '../common/phrases';

export const announcementProblems = {
  levelNeedsYear: [
    'Without a school year nobody is in a grade level. Choose the whole school.',
    'Walang naka-enroll sa baitang kung walang taong panuruan. Piliin ang buong paaralan.',
  ],
} satisfies Phrases;
