export default async function seedDataExport({ people: { elena } }) {
  await elena.act('dataExport.create');
}
