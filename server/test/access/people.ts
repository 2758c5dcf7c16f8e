export const teachers = ['teacher', 'adviser', 'idleTeacher'];
export const office = ['admin', 'registrar'];
export const desks = [...office, ...teachers, 'cashier', 'nurse', 'librarian', 'counselor'];
export const students = ['student', 'classmate'];
export const everyone = [...desks, 'gate', ...students];

let count = 0;
export const unique = (prefix) => `${prefix}${++count}`;
