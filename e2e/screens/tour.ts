import { readdir, readFile } from 'node:fs/promises';

const LONG_NAME = {
  firstName: 'Maria Inmaculada Concepcion Guadalupe',
  middleName: 'Buenaventura',
  lastName: 'Dimagmaliw-Pinagbuhatanan de los Santos',
};

/** The name of every screen that the app's source declares. */
export async function declaredScreens() {
  const files = (await readdir('app/src', { recursive: true })).filter((file) =>
    /^(screens.\w+.area\.ts|navigation.\w+\.tsx?)$/.test(file),
  );
  const sources = await Promise.all(files.map((file) => readFile(`app/src/${file}`, 'utf8')));
  const entries = sources.join('').matchAll(/(\w+): {\s+component:|name: '(\w+)',\s+path:/g);
  return [...new Set([...entries].map(([, screen, tab]) => screen ?? tab))].filter((name) => name !== 'Tabs');
}

/** Gives a demo school very long names. */
export async function stretch(db, studentId) {
  const name = Object.values(LONG_NAME).join(' ');
  await db.updateTable('students').set(LONG_NAME).where('id', '=', studentId).execute();
  await db.updateTable('users').set({ name }).execute();
  await db
    .updateTable('guardians')
    .set({ name, email: 'mariainmaculada.dimagmaliwpinagbuhatanan@example.com' })
    .execute();
  await db
    .updateTable('sections')
    .set({ name: 'Our Lady of Perpetual Help' })
    .where('name', '=', 'Narra')
    .execute();
}
