export const FAMILY_NAME = 'The Alvarez-Okafors';

export const HOUSEHOLDS = { orchard: 'Orchard Lane', harbour: 'Harbour Street', maple: 'Maple Court' };

const person = (name, household, note, skin, hair, shirt, long = false) => ({
  name,
  household,
  note,
  face: { skin, hair, shirt, long },
});

/** Three generations in three households. The first founds the family. */
export const PEOPLE = {
  elena: person('Elena Okafor', 'harbour', 'admin', '#D9A47F', '#3B2314', '#7C3AED', true),
  rosa: person('Rosa Alvarez', 'orchard', 'grandmother', '#E0B08C', '#D4D4D8', '#DB2777', true),
  miguel: person('Miguel Alvarez', 'orchard', 'grandfather', '#C98F66', '#A1A1AA', '#047857'),
  david: person('David Okafor', 'harbour', "Elena's husband", '#8A5A3B', '#18181B', '#2563EB'),
  ada: person('Ada Okafor', 'harbour', 'their daughter', '#B07A52', '#27170D', '#F59E0B', true),
  tomas: person('Tomás Alvarez', 'maple', "Elena's brother", '#D29B73', '#292524', '#0E7490'),
  yuki: person('Yuki Alvarez', 'maple', "Tomás's wife", '#F1CFAE', '#0C0A09', '#E11D48', true),
};

export const emailOf = (key) => `${key}@example.com`;
