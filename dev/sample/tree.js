// `[givenName, surname, sex, birthDate, otherFields]` by person id. The ids of members are their keys in people.js.
const PERSONS = {
  ignacio: [
    'Ignacio',
    'Alvarez',
    'm',
    '1921-02-11',
    { birthPlace: 'Oviedo, Spain', deathDate: '1998-10-03' },
  ],
  pilar: ['Pilar', 'Alvarez', 'f', '1925~', { birthName: 'Soto', deathDate: '2011' }],
  joaquin: ['Joaquín', 'Reyes', 'm', '1924-06', { birthPlace: 'Veracruz, Mexico', deathDate: '1987-01-19' }],
  carmen: [
    'Carmen',
    'Reyes',
    'f',
    '1928-07-16',
    {
      birthName: 'Luna',
      deathDate: '2019-11-02',
      notes: 'Ran the bakery on Calle Cinco for forty years. The Christmas buñuelos are her recipe.',
    },
  ],
  lucia: ['Lucía', 'Marín', 'f', '1951-09-30'],
  miguel: ['Miguel', 'Alvarez', 'm', '1949-03-08', { birthPlace: 'Oviedo, Spain' }],
  rosa: ['Rosa', 'Alvarez', 'f', '1952-05-21', { birthName: 'Reyes', birthPlace: 'Veracruz, Mexico' }],
  beatriz: ['Beatriz', 'Reyes', 'f', '1956-12-01'],
  chidi: ['Chidi', 'Okafor', 'm', '1948-08-14', { birthPlace: 'Enugu, Nigeria', deathDate: '2020-04-27' }],
  ngozi: ['Ngozi', 'Okafor', 'f', '1953-10-09', { birthName: 'Eze', birthPlace: 'Onitsha, Nigeria' }],
  marco: ['Marco', 'Alvarez', 'm', '1974-04-17'],
  sofia: ['Sofia', 'Rossi', 'f', '1977-02-25'],
  hannah: ['Hannah', 'Walsh', 'f', '1980-06-12'],
  david: ['David', 'Okafor', 'm', '1979-11-23'],
  elena: ['Elena', 'Okafor', 'f', '1981-07-04', { birthName: 'Alvarez' }],
  tomas: ['Tomás', 'Alvarez', 'm', '1985-01-29'],
  yuki: ['Yuki', 'Alvarez', 'f', '1987-04-06', { birthName: 'Tanaka', birthPlace: 'Sapporo, Japan' }],
  ines: ['Inés', 'Reyes', 'f', '1984-09-15'],
  claire: ['Claire', 'Dubois', 'f', '1983-03-19'],
  nico: ['Nico', 'Alvarez', 'm', '2008-05-02'],
  sam: ['Sam', 'Okafor', 'm', '2005-08-27'],
  ada: ['Ada', 'Okafor', 'f', '2010-12-10'],
  leo: ['Leo', 'Okafor', 'm', '2015-03-31'],
  kenji: ['Kenji', 'Alvarez', 'm', '2021-01-07'],
  mei: ['Mei', 'Reyes', 'f', '2018-10-22'],
};

const PARTNERSHIPS = [
  { parentIds: ['ignacio', 'pilar'], unionKind: 'married', childIds: ['miguel'] },
  { parentIds: ['joaquin', 'carmen'], unionKind: 'married', childIds: ['rosa', 'beatriz'] },
  { parentIds: ['miguel', 'lucia'], unionKind: 'former', childIds: ['marco'] },
  { parentIds: ['miguel', 'rosa'], unionKind: 'married', childIds: ['elena', 'tomas'] },
  { parentIds: ['beatriz'], childIds: ['ines'] },
  { parentIds: ['chidi', 'ngozi'], unionKind: 'married', childIds: ['david'] },
  { parentIds: ['marco', 'sofia'], unionKind: 'partner', childIds: ['nico'] },
  { parentIds: ['david', 'hannah'], unionKind: 'former', childIds: ['sam'] },
  { parentIds: ['david', 'elena'], unionKind: 'married', childIds: ['ada', 'leo'] },
  { parentIds: ['elena'], childIds: ['sam'], childKind: 'step' },
  { parentIds: ['tomas', 'yuki'], unionKind: 'married', childIds: ['kenji'] },
  { parentIds: ['ines', 'claire'], unionKind: 'married', childIds: ['mei'], childKind: 'adoptive' },
];

function listRelations({ parentIds, unionKind, childIds, childKind = 'birth' }) {
  const parentRelations = parentIds.flatMap((fromPersonId) =>
    childIds.map((toPersonId) => ({ type: 'parent', kind: childKind, fromPersonId, toPersonId })),
  );
  if (!unionKind) return parentRelations;
  return [
    { type: 'spouse', kind: unionKind, fromPersonId: parentIds[0], toPersonId: parentIds[1] },
    ...parentRelations,
  ];
}

/** Returns a blended family of 25 as `{persons, relations}`. `members` maps person ids to the `{uid}` to link. */
export function buildSampleTree(members) {
  return {
    persons: Object.entries(PERSONS).map(([id, [givenName, surname, sex, birthDate, otherFields = {}]]) => ({
      id,
      givenName,
      surname,
      sex,
      birthDate,
      deceased: 'deathDate' in otherFields,
      memberId: members[id]?.uid ?? null,
      ...otherFields,
    })),
    relations: PARTNERSHIPS.flatMap(listRelations).map((relation, index) => ({
      id: `relation-${index}`,
      ...relation,
    })),
  };
}
