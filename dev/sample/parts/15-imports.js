import { previewGedcomAs } from '../../importDriver.js';

// Carmen and Joaquín are already in the sample tree, so the review shows them as likely duplicates.
const REYES_GEDCOM = `0 HEAD
1 CHAR UTF-8
0 @I1@ INDI
1 NAME Carmen /Luna/
1 SEX F
1 BIRT
2 DATE 16 JUL 1928
2 PLAC Xalapa, Mexico
1 OCCU Baker
0 @I2@ INDI
1 NAME Joaquín /Reyes/
1 SEX M
1 BIRT
2 DATE JUN 1924
1 DEAT
2 DATE 19 JAN 1987
2 PLAC Veracruz, Mexico
0 @I3@ INDI
1 NAME Esteban /Luna/
1 SEX M
1 BIRT
2 DATE ABT 1899
1 DEAT Y
0 @I4@ INDI
1 NAME Amparo /Luna/
1 SEX F
1 BIRT
2 DATE 1903
1 DEAT
2 DATE 1981
0 @F1@ FAM
1 HUSB @I2@
1 WIFE @I1@
0 @F2@ FAM
1 HUSB @I3@
1 WIFE @I4@
1 CHIL @I1@
0 TRLR`;

export default async function seedImports({ people: { elena } }) {
  await previewGedcomAs(elena, Buffer.from(REYES_GEDCOM), 'Reyes and Luna.ged');
  await elena.act('groupImport.create', {
    importId: elena.newId(),
    people: [
      { name: 'Beatriz Reyes', address: 'beatriz@example.com', personId: 'beatriz' },
      { name: 'Inés Reyes', address: '+1 415 555 0134', personId: 'ines' },
      { name: 'Claire Dubois', personId: 'claire' },
    ],
  });
}
