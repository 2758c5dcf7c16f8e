/** All that a student's session keeps on the device. Sign-out removes each. */
export const diskKeys = {
  replies: 'talaan.cache',
  readMarks: 'talaan.readMarks',
  newsCursor: 'talaan.newsCursor',
};
