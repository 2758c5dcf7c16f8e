import { visitsApi } from '@talaan/core/health/api';

import {
  button,
  confirm,
  field,
  fill,
  openModule,
  openStudent,
  openTab,
  paste,
  press,
  shown,
  storedText,
  title,
} from './support/actions';
import { expect, test } from './support/test';

test('acceptance 8: a visit at 160 cm and 64 kg shows a BMI of 25.0, overweight', async ({
  school,
  open,
}) => {
  const nurse = await open(school.nurse);
  const storedAtSignIn = await storedText(nurse);
  await openStudent(nurse, 'nina');
  await press(nurse, 'Record a visit');
  await fill(nurse, { 'Height (cm)': '1.60', 'Weight (kg)': '64', Findings: 'Mild asthma' });
  await press(nurse, 'Save');
  await expect(shown(nurse, 'Enter the height in centimetres, from 50 to 250')).toBeVisible();
  await fill(nurse, { 'Height (cm)': '160' });
  await press(nurse, 'Save');
  await expect(button(nurse, /Mild asthma/)).toBeVisible();

  const student = await open(school.student);
  await openTab(student, 'More');
  await press(student, /^Health/);
  await expect(student.getByTestId('bmi')).toContainText(/25\.0.*For age.*Adult scaleOverweight/);
  await expect(shown(student, 'Mild asthma')).toBeVisible();

  await expect.poll(() => storedText(student)).toContain('Mild asthma');
  expect(await storedText(nurse)).toBe(storedAtSignIn);
});

test('the nurse measures a section from the keyboard, and sees who is still due for a vaccine', async ({
  school,
  open,
}) => {
  const page = await open(school.nurse);
  await openModule(page, 'Health');
  await press(page, 'By section');
  await press(page, /^Grade 10, Narra/);

  await press(page, 'Weigh and measure');
  await field(page, 'Abad, Paolo Height (cm)').click();
  await page.keyboard.type('1.65\n150');
  await expect(shown(page, 'Enter the height in centimetres, from 50 to 250')).toBeVisible();
  await paste(page, 'Abad, Paolo\t165\t55.5\nReyes, Ana\t150\t40');
  await expect(shown(page, '“Reyes, Ana 150 40” fits no student in this class')).toBeVisible();

  await school.nurse.call(visitsApi.create, {
    studentId: school.student.id,
    date: school.today,
    weight: 4500,
  });
  await press(page, 'Save');
  await expect(shown(page, 'Weight. Now saved: 45')).toBeVisible();
  await press(page, 'Save');
  await expect(title(page)).toHaveText('Grade 10, Narra');
  await expect(button(page, /^Abad, Paolo BMI 20\.4/)).toBeVisible();
  await expect(button(page, /^Dela Cruz, Niña BMI 20\.0/)).toBeVisible();

  await press(page, 'Record a vaccine');
  await fill(page, { Vaccine: 'Td' });
  await press(page, 'Tick all');
  await page.getByRole('checkbox', { name: 'Abad, Paolo' }).click();
  await press(page, 'Save');
  await press(page, 'Td, dose 1 Abad, Paolo 1 due');
  await press(page, 'Tick all');
  await press(page, 'Save');
  await expect(shown(page, 'Nobody in this section is listed as due')).toBeVisible();

  await press(page, /^Td, dose 1 .* 2 students/);
  await fill(page, { Vaccine: 'Measles-rubella' });
  await press(page, 'Save');
  await press(page, /^Measles-rubella, dose 1 .* 2 students/);
  await press(page, 'Delete');
  await confirm(page, 'Delete');
  await expect(title(page)).toHaveText('Grade 10, Narra');
  await expect(shown(page, 'Vaccines given')).toBeHidden();
});
