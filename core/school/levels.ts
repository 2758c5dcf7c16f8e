import { say, type Language } from '../common/phrases';

/** In the order that students move up. */
export const gradeLevels = [
  'Nursery',
  'Kindergarten',
  'Grade 1',
  'Grade 2',
  'Grade 3',
  'Grade 4',
  'Grade 5',
  'Grade 6',
  'Grade 7',
  'Grade 8',
  'Grade 9',
  'Grade 10',
  'Grade 11',
  'Grade 12',
] as const;
export type GradeLevel = (typeof gradeLevels)[number];

export function levelName(level: GradeLevel, language: Language): string {
  return level.replace('Grade', say(['Grade', 'Baitang'], language));
}

/** "Grade 10, Narra" */
export function placementName(
  place: { gradeLevel: GradeLevel; sectionName: string },
  language: Language,
): string {
  return `${levelName(place.gradeLevel, language)}, ${place.sectionName}`;
}
