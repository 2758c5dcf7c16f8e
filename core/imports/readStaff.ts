import { staffFields, type StaffFields } from '../accounts/api';
import { staffRoles } from '../accounts/permissions';
import { fold } from '../students/names';
import { contactHeadings, nameHeadings, type Layout } from './headings';
import { spokenName } from './names';
import { FileReader, type Reading, type ReadOptions } from './reading';
import type { Sheet } from './table';

const headings = {
  ...nameHeadings,
  name: `${nameHeadings.name} staffname employeename teachername nameteacher nameemployee namepersonnel`,
  login: 'username login userid employeeno employeeid staffid idno id',
  email: contactHeadings.email,
  roles: 'roles role mgatungkulin tungkulin position designation posisyon',
};

export const staffLayout: Layout<keyof typeof headings> = {
  headings,
  required: [
    { anyOf: ['login'], name: ['“Username” or “Employee no.”', '“Username” o “Employee no.”'] },
    { anyOf: ['name', 'lastName'], name: ['“Name”', '“Pangalan”'] },
    { anyOf: ['roles'], name: ['“Roles”', '“Mga tungkulin”'] },
  ],
};

// Whole titles only: an "Administrative Aide" must not become an admin.
const titles: Record<StaffFields['roles'][number], RegExp> = {
  admin: /^(admin|administrator)$/,
  registrar: /^registrar$/,
  teacher: /^((master|head|subject)?teacher|(class)?advis[eo]r|faculty|guro)$/,
  cashier: /^(cashier|kaher[ao])$/,
  nurse: /^(nurse|nars)$/,
  librarian: /^librarian$/,
  counselor: /^((guidance)?counsell?or|guidance)$/,
  gate: /^(gate|(security)?guard|guwardiya)$/,
};

function roleOf(title: string) {
  const key = fold(title.replace(/^school |[ -]([IVX]+|\d)$/gi, ''));
  return staffRoles.find((role) => titles[role].test(key));
}

export function readStaff(sheets: Sheet[], options: ReadOptions): Reading<StaffFields> {
  const file = new FileReader(sheets, staffLayout, options);
  return file.read((row) => {
    const login = row.digits('login');
    file.rejectRepeat(row, ['login'], login);
    const roles = (row.text('roles') ?? '')
      .split(/ ?[,;/&+|] ?| and | at /i)
      .filter(Boolean)
      .flatMap((title) => roleOf(title) ?? row.reject(['roles'], 'notARole', { typed: title }) ?? []);
    const parts = (Object.keys(nameHeadings) as (keyof typeof nameHeadings)[]).map((part) => [
      part,
      row.text(part),
    ]);
    const typed = {
      login,
      name: spokenName(Object.fromEntries(parts)),
      email: row.text('email'),
      roles: [...new Set(roles)],
    };
    return row.check(staffFields, typed, (key) => [key, 'lastName']);
  });
}
