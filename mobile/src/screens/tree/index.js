export default {
  tab: { name: 'Tree', path: 'tree', icon: 'git-network', screen: () => require('./Tree').default },
  routes: [
    { name: 'People', path: 'people', screen: () => require('./People').default },
    { name: 'Kinship', path: 'related', screen: () => require('./Kinship').default },
    { name: 'Person', path: 'person/:personId', screen: () => require('./person/Person').default },
    {
      name: 'PersonLinks',
      path: 'person/:personId/links',
      screen: () => require('./person/PersonLinks').default,
    },
    {
      name: 'EditPerson',
      path: 'person/:personId/edit',
      screen: () => require('./forms/EditPerson').default,
    },
    { name: 'AddPerson', path: 'people/new', screen: () => require('./forms/AddPerson').default },
    {
      name: 'AddParents',
      path: 'person/:personId/parents',
      screen: () => require('./forms/AddParents').default,
    },
    {
      name: 'AddPartner',
      path: 'person/:personId/partner',
      screen: () => require('./forms/AddPartner').default,
    },
    { name: 'AddChild', path: 'person/:personId/child', screen: () => require('./forms/AddChild').default },
    {
      name: 'AddSibling',
      path: 'person/:personId/sibling',
      screen: () => require('./forms/AddSibling').default,
    },
  ],
};
