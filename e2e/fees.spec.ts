import { invoicesApi } from '@talaan/core/fees/records';

import { booksOf } from '../server/test/support/fees';
import { button, confirm, field, fill, openModule, press, shown, title } from './support/actions';
import { seriousViolations } from './support/axe';
import { expect, test } from './support/test';

const choose = (page, name) => page.getByRole('radio', { name }).click();

test('acceptance 6: an invoice of 10,000, a payment of 4,000 and a discount of 1,000 leave 5,000', async ({
  school,
  open,
}) => {
  const cashier = await open(school.cashier);
  await cashier.getByRole('searchbox').fill('nina');
  await cashier.keyboard.press('Enter');
  await press(cashier, 'Add: Invoices');
  await fill(cashier, {
    Description: 'Tuition',
    Terms: '3 installments',
    Amount: '10,000',
    'Due date 1': '2099-01-31',
  });
  await expect(field(cashier, 'Amount 3')).toHaveValue('3333.34');
  await fill(cashier, { 'Amount 1': '4000' });
  await press(cashier, 'Save');
  await expect(shown(cashier, 'The installments must add up to this amount')).toBeVisible();
  await fill(cashier, { 'Amount 2': '3000', 'Amount 3': '3000' });
  await press(cashier, 'Save');

  await choose(cashier, 'Adjustments');
  await press(cashier, 'Add: Adjustments');
  await fill(cashier, { Name: 'Sibling discount', Amount: '₱1,000' });
  await press(cashier, 'Save');
  await press(cashier, 'Take a payment');
  await fill(cashier, { Amount: '4000', 'Receipt number': '0417' });
  await press(cashier, 'Save payment');
  await expect(shown(cashier, 'Receipt 0417')).toBeVisible();

  const student = await open(school.student);
  await press(student, /^Balance ₱5,000\.00 Next due Feb 28/);
  await expect(student.getByTestId('balance')).toHaveText(
    /^Balance₱5,000\.00.*Next due Feb 28, 2099₱2,000\.00$/,
  );
  await choose(student, 'Installments');
  await expect(button(student, /^Tuition, 1 of 3.*Paid$/)).toBeVisible();
  expect(await seriousViolations(student)).toEqual([]);
  await press(student, /^Tuition, 2 of 3.*₱2,000\.00 left/);
  await expect(title(student)).toHaveText('Installment');
  await expect(shown(student, 'INV-000001')).toBeVisible();
});

test('by keyboard alone, a cashier finds a student, takes one payment over two years, and prints it', async ({
  school,
  open,
}) => {
  const books = booksOf(school, school.student);
  await books.bill(2000_00, { yearId: school.lastYear.id });
  await books.bill(9000_00);
  const page = await open(school.cashier);
  const { keyboard } = page;
  await button(page.getByRole('navigation'), 'Fees').press('Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await keyboard.type('nina\n');
  await expect(button(page, 'Take a payment')).toBeFocused();
  await keyboard.press('Enter');

  await expect(field(page, 'Amount')).toBeFocused();
  await keyboard.type('5,00o\n');
  await expect(shown(page, '“5,00o” is not a number')).toBeVisible();
  await keyboard.press('Backspace');
  // The first save is stored, but its reply is lost.
  await page.route('**/payments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await keyboard.type('0\n');
  await expect(shown(page, /^No connection/)).toBeVisible();
  await keyboard.press('Enter');

  await expect(button(page, 'Print')).toBeFocused();
  await page.evaluate(() => addEventListener('beforeprint', () => (window.printed = true)));
  await keyboard.press('Enter');
  await page.waitForFunction(() => window.printed);
  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('body')).toHaveText(
    /^Mabini Academy.*AR-000001.*Niña Dela Cruz.*₱2,000\.00.*₱3,000\.00\sTotal\s₱5,000\.00.*official receipt\.$/s,
    { useInnerText: true },
  );
  await page.emulateMedia({ media: 'screen' });
  expect(await books.read()).toMatchObject({ balance: 6000_00, otherYears: [], payments: [{}] });

  await button(page, 'Print').press('Tab');
  await keyboard.press('Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(page.getByRole('searchbox')).toBeEmpty();
});

test('a level is billed once and subsidized, a credit moved, a receipt voided, and the admin only reads', async ({
  school,
  open,
}) => {
  const books = booksOf(school, school.student);
  await books.pay(200_00, { yearId: school.lastYear.id });
  await books.pay(50_00);
  await booksOf(school, school.classmate).bill(1000_00, { firstDue: '2099-01-01' });
  const page = await open(school.cashier);
  await openModule(page, 'Fees');
  await press(page, /^Bill many/);
  await fill(page, {
    Students: 'All of Grade 10',
    Description: 'Tuition',
    Amount: '30000',
    'Due date': '2020-01-01',
  });
  await press(page, 'Preview');
  await expect(page.getByRole('listitem').first()).toHaveText(/^Abad, Paolo.*Already has it$/);
  await press(page, 'Bill 1 student');

  await press(page, /^Subsidy or discount/);
  await fill(page, {
    Students: 'The whole school',
    Name: 'ESC grant',
    Amount: '9000',
    'Applies to': 'Tuition',
  });
  await press(page, 'Preview');
  await page.getByRole('checkbox', { name: 'Abad, Paolo' }).click();
  await press(page, 'Give to 1 student');

  await press(page, /^Collections/);
  await press(page, /AR-000002/);
  await press(page, 'Void');
  await fill(page, { Reason: 'Wrong student' });
  await confirm(page, 'Void');
  await press(page, 'Back');
  await expect(button(page, /AR-000002.*Wrong student.*Voided$/)).toBeVisible();

  await press(page, 'Back');
  await press(page, /^Arrears/);
  await press(page, /^Grade 10, Narra 1 student ₱21,000\.00/);
  await press(page, /^Dela Cruz/);
  await press(page, `View: ${school.lastYear.label}`);
  await expect(shown(page, 'Credit ₱200.00')).toBeVisible();
  await press(page, 'Move credit');
  await press(page, 'Save');
  await expect(shown(page, `₱20,800.00 is still owed for ${school.year.label}`)).toBeVisible();

  const admin = await open(school.admin);
  await admin.goto(`/students/${school.student.id}/fees`);
  await expect(admin.getByTestId('balance')).toContainText('₱20,800.00');
  await expect(button(admin, /^(Take a payment|Add)/)).toHaveCount(0);
  await press(admin, /^Tuition/);
  await expect(title(admin)).toHaveText('Invoice');
});

test('new installments survive someone else’s change to the invoice', async ({ school, open }) => {
  const { studentId, yearId, bill, read } = booksOf(school, school.student);
  const invoice = await bill(900_00, { count: 3 });
  const page = await open(school.cashier);
  await page.goto(`/students/${studentId}/fees/${yearId}/invoice/${invoice.id}`);
  await fill(page, { Amount: '1200', Terms: '2 installments' });
  await school.cashier.call(invoicesApi.update, { ...invoice, description: 'Books' });
  await press(page, 'Save');
  await expect(shown(page, 'Now saved: Books')).toBeVisible();
  await press(page, 'Save');
  await expect
    .poll(async () => (await read()).invoices)
    .toMatchObject([{ description: 'Books', installments: [{ amount: 600_00 }, { amount: 600_00 }] }]);
});
