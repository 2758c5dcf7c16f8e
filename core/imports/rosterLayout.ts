import {
  contactHeadings,
  nameHeadings,
  relatives,
  studentIdHeadings,
  studentNameHeadings,
  type Layout,
  type Relative,
} from './headings';
import { studentIdColumn } from './studentIds';

const ofAnyone = { ...nameHeadings, ...contactHeadings };

const ofRelatives = Object.fromEntries(
  relatives.flatMap((relative) =>
    Object.entries(ofAnyone).map(([field, keys]) => {
      const owned = keys.replace(/\w+/g, `${relative}$&`);
      return [
        `${relative}.${field}`,
        field === 'name' ? `${owned} ${relative} ${relative}contactperson` : owned,
      ];
    }),
  ),
) as Record<`${Relative}.${keyof typeof ofAnyone}`, string>;

const headings = {
  ...studentIdHeadings,
  ...ofAnyone,
  ...ofRelatives,
  name: studentNameHeadings,
  'guardian.relation':
    'guardianrelationship guardianrelation guardiankaugnayan relationship relation kaugnayan relasyon',
  sex: 'sex gender kasarian mf sexmf',
  birthDate: `birthdate dateofbirth birthday dob bday bdate kapanganakan petsangkapanganakan arawngkapanganakan
    kaarawan birthdatemmddyyyy birthdateddmmyyyy`,
  address:
    'address homeaddress completeaddress currentaddress presentaddress permanentaddress residence tirahan',
  street: 'housenostreetsitiopurok housenostreet streetaddress street purok sitio kalye',
  barangay: 'barangay brgy',
  town: 'municipalitycity citymunicipality municipality city town towncity bayan lungsod',
  province: 'province lalawigan probinsya',
  gradeLevel: 'gradelevel yearlevel gradeyearlevel gradelvl baitang antas grade level gr',
  section: `section sectionname seksyon seksiyon pangkat gradesection gradeandsection gradelevelsection
    gradelevelandsection yearsection yearandsection baitangatseksyon baitangatpangkat class sec`,
  status: 'enrollmentstatus status katayuan',
  remarks: 'remarks remark puna',
};
export type RosterField = keyof typeof headings;

export const rosterLayout: Layout<RosterField> = {
  headings,
  comments: ['status', 'remarks'],
  required: [
    studentIdColumn,
    { anyOf: ['lastName', 'name'], name: ['“Last name”', '“Apelyido”'] },
    { anyOf: ['firstName', 'name'], name: ['“First name”', '“Unang pangalan”'] },
  ],
};
