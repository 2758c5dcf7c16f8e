import * as z from 'zod';

import { done, endpoint, noInput } from '../api/endpoint';
import { recordEndpoints, saved } from '../api/records';
import { daysBetween } from '../common/calendar';
import {
  clockTime,
  date,
  failsWith,
  id,
  optional,
  studentYearFilter,
  text,
  wholeNumber,
  yearFilter,
} from '../common/fields';
import { gradeLevel, placement } from '../school/api';
import { gradeLevels } from '../school/levels';
import { personName } from '../students/api';

export const statuses = ['present', 'late', 'absent', 'excused'] as const;
export type Status = (typeof statuses)[number];

const storedTime = z.string().nullable();

/** What staff have said of a day. With no status, the roll is not taken. */
const mark = z.object({
  status: z.enum(statuses).nullable(),
  lateMinutes: z.int(),
  timeIn: storedTime,
  timeOut: storedTime,
});
export type Mark = z.infer<typeof mark>;

const markAndScans = mark.extend({ firstScan: storedTime, lastScan: storedTime });
export type MarkAndScans = z.infer<typeof markAndScans>;
export type AttendanceDay = MarkAndScans & { date: string };

const typedTime = z
  .string()
  .overwrite((time) => time.replace(/^(\d\d:\d\d):[0-5]\d$/, '$1'))
  .pipe(clockTime);

export const markChange = z.object({
  studentId: id,
  status: optional(z.enum(statuses)).describe('With a time-in, the server works out present or late'),
  lateMinutes: optional(wholeNumber(0, 24 * 60, 'badLateMinutes')).describe('For a late day with no time-in'),
  timeIn: optional(typedTime).describe('HH:MM. Seconds are dropped.'),
  timeOut: optional(typedTime),
  was: optional(mark).describe('The mark that the editor saw. The save is refused if it has changed since.'),
  seenScan: optional(clockTime).describe('The last gate scan that the editor saw'),
});
export type MarkChange = z.infer<typeof markChange>;

const soundChange = markChange
  .refine(({ timeIn, timeOut }) => !timeIn || !timeOut || timeOut >= timeIn, {
    ...failsWith('outBeforeIn', 'timeOut'),
    when: ({ issues }) => issues.length === 0,
  })
  .refine(({ status, timeIn }) => status !== 'absent' || !timeIn, failsWith('absentWithTime', 'timeIn'))
  .refine(({ status, timeOut }) => status !== 'absent' || !timeOut, failsWith('absentWithTime', 'timeOut'))
  .refine(({ status, timeIn, timeOut }) => status || timeIn || !timeOut, failsWith('statusNeeded', 'status'));

const packedAttendance = z.object({
  days: z
    .string()
    .describe(
      'A line for each day: date,status,lateMinutes,timeIn,timeOut,firstScan,lastScan. What is missing is empty.',
    ),
  noClassDays: z
    .array(z.tuple([z.string(), z.string(), z.string()]))
    .describe('Each is its first date, last date and reason. A record on one counts in no total.'),
});
export type PackedAttendance = z.infer<typeof packedAttendance>;

export const attendanceGlance = z.object({
  month: z.string().nullable().describe('This month, as YYYY-MM. Null for the whole of another year.'),
  rate: z.int().nullable().describe('In tenths of a percent: 895 is 89.5%'),
});

const namedStudent = personName.extend({ studentId: id });

const rollRow = namedStudent.extend(markAndScans.shape);
export type RollRow = z.infer<typeof rollRow>;

const sectionOnDay = placement.extend({ sectionId: id, noClassReason: z.string().nullable() });

const rollCall = sectionOnDay.extend({
  date: z.string(),
  ahead: z.boolean().describe('Whether the day is yet to come'),
  mayMark: z.boolean(),
  startTime: z.string(),
  rows: z.array(rollRow),
});
export type RollCall = z.infer<typeof rollCall>;

const rollProgress = sectionOnDay.extend({
  adviserId: id.nullable(),
  adviserName: z.string().nullable(),
  expected: z.int(),
  marked: z.int(),
  excused: z.int(),
  absent: z.int(),
});
export type RollProgress = z.infer<typeof rollProgress>;

const followUp = namedStudent.extend({ ...placement.shape, adviserId: id.nullable() });
const dayFilter = z.object({ date: date.optional().describe('Today by default') });

const LONGEST_SCAN_DELAY_SECONDS = 7 * 24 * 3600;

const savedScan = personName.extend({
  time: z.string(),
  direction: z.enum(['in', 'out']),
  enrolled: z.boolean().describe('On the day of the scan. It is stored either way.'),
});
export type SavedScan = z.infer<typeof savedScan>;

export const attendanceApi = {
  ofStudent: endpoint('GET', '/attendance', {
    summary: 'A student’s days in a year',
    needs: 'attendance.read',
    input: studentYearFilter,
    reply: packedAttendance,
  }),
  mark: endpoint('PUT', '/attendance', {
    summary: 'Mark or correct one day of a student',
    needs: 'attendance.write',
    input: soundChange
      .safeExtend({ date })
      .refine(({ status, timeIn }) => status || timeIn, failsWith('statusNeeded', 'status')),
    reply: markAndScans,
  }),
  unmark: endpoint('DELETE', '/attendance', {
    summary: 'Delete a day’s mark. Its gate scans stay.',
    needs: 'attendance.write',
    input: z.object({ studentId: id, date }),
    reply: done,
  }),
  progress: endpoint('GET', '/attendance/progress', {
    summary: 'How far the roll call of each section that you may read has come on a day',
    needs: 'attendance.readSections',
    input: dayFilter,
    reply: z.object({
      date: z.string(),
      inSession: z.boolean().describe('False between school years'),
      sections: z.array(rollProgress),
    }),
  }),
  followUps: endpoint('GET', '/attendance/follow-ups', {
    summary: 'Students absent five school days in a row, and those scanned after an absent mark',
    needs: 'attendance.readSections',
    input: noInput,
    reply: z.object({
      longAbsences: z.array(followUp.extend({ days: z.int(), since: z.string() })),
      scannedWhileAbsent: z.array(followUp.extend({ date: z.string(), time: z.string() })),
    }),
  }),
  rollCall: endpoint('GET', '/sections/:sectionId/roll-call', {
    summary: 'The students in a section on a day, with their marks and scans',
    needs: 'attendance.readSections',
    input: dayFilter,
    reply: rollCall,
  }),
  saveRollCall: endpoint('PUT', '/sections/:sectionId/roll-call', {
    summary: 'Mark a section’s day, all or nothing. An empty mark deletes the stored one.',
    needs: 'attendance.write',
    input: z.object({
      date,
      marks: z
        .array(soundChange)
        .min(1)
        .max(2000)
        .refine((all) => new Set(all.map((one) => one.studentId)).size === all.length, failsWith('repeated')),
    }),
    reply: rollCall,
  }),
  scan: endpoint('POST', '/attendance/scans', {
    summary: 'Record a scan at the gate',
    needs: 'attendance.scan',
    input: z.object({
      code: text(100).describe('A student ID or LRN'),
      secondsAgo: z
        .int()
        .min(0)
        .max(LONGEST_SCAN_DELAY_SECONDS)
        .default(0)
        .describe('How long the scan waited to be sent'),
    }),
    reply: savedScan,
  }),
};

const noClassFields = z
  .object({
    date,
    lastDate: optional(date).describe('For a break of several days'),
    reason: text(120),
    gradeLevels: z
      .array(gradeLevel)
      .max(gradeLevels.length)
      .overwrite((chosen) => gradeLevels.filter((level) => chosen.includes(level)))
      .default([])
      .describe('Empty for the whole school'),
  })
  .refine((day) => !day.lastDate || day.lastDate >= day.date, failsWith('endsBeforeStart', 'lastDate'))
  .refine(
    (day) => !(daysBetween(day.date, day.lastDate ?? day.date) >= 100),
    failsWith('breakTooLong', 'lastDate'),
  );
const noClassDay = saved(noClassFields);
export type NoClassDay = z.infer<typeof noClassDay>;

export const noClassDaysApi = {
  list: endpoint('GET', '/no-class-days', {
    summary: 'List a year’s no-class days, latest first',
    needs: 'school.read',
    input: yearFilter,
    reply: z.array(noClassDay),
  }),
  ...recordEndpoints('/no-class-days', {
    noun: 'a no-class day',
    needs: 'school.write',
    fields: noClassFields,
  }),
};
