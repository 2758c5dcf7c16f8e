/** The rows for the three routes of a record type. */
export function recordAccess({ create }, may, fields) {
  const stored = async (school) => school[may[0]].call(create, await fields(school));
  return {
    [`POST ${create.path}`]: { may, sends: fields },
    [`PUT ${create.path}/{id}`]: { may, sends: stored },
    [`DELETE ${create.path}/{id}`]: { may, sends: async (school) => ({ id: (await stored(school)).id }) },
  };
}
