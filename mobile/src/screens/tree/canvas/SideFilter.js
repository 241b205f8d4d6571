import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { personOf } from '@porchlight/core/tree';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import Sheet from '../../../components/Sheet';
import Txt from '../../../components/Txt';
import Withheld from '../../../components/Withheld';
import { t } from '../../../i18n';
import { formatShortName } from '../../../utils/persons';

const STANDARD_SIDES = ['maternal', 'paternal'];

/** Returns `sides`, plus `{side, parentId: null}` for each standard side that a viewer with too few parents lacks. */
function addMissingSides(sides) {
  if (sides.some(({ side }) => side === 'parent')) return sides;
  return STANDARD_SIDES.map(
    (name) => sides.find(({ side }) => side === name) ?? { side: name, parentId: null },
  );
}

/** `onChange` gets the id of the parent whose side was chosen, or null for the full tree. */
export default function SideFilter({ treeState: { tree, ownPersonId }, sides, sideParentId, onChange }) {
  const navigation = useNavigation();
  const [missingSide, setMissingSide] = useState(null);
  const choices = [...addMissingSides(sides), { side: 'full', parentId: null }];
  const options = choices.map(({ side, parentId }, index) => ({
    value: index,
    text: t(`tree.side.${side}`, { name: parentId && formatShortName(personOf(tree, parentId)) }),
  }));
  const selectedIndex = choices.findLastIndex(({ parentId }) => parentId === sideParentId);

  function handleChange(index) {
    const { side, parentId } = choices[index];
    if (!parentId && side !== 'full') setMissingSide(side);
    else if (index !== selectedIndex) onChange(parentId);
  }

  function openAddParents() {
    setMissingSide(null);
    navigation.navigate('AddParents', { personId: ownPersonId });
  }

  return (
    <>
      <ChipGroup
        label={t('tree.side.label')}
        options={options}
        value={selectedIndex}
        style={styles.chips}
        onChange={handleChange}
      />
      {missingSide && (
        <Sheet title={t('tree.side.missing')} onClose={() => setMissingSide(null)}>
          <Txt>{t(`tree.side.missingText.${missingSide}`)}</Txt>
          <Withheld permission="editTree">
            <Button icon="add" title={t('relative.add.parents')} onPress={openAddParents} />
          </Withheld>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { justifyContent: 'center', paddingHorizontal: 8, paddingTop: 4, pointerEvents: 'box-none' },
});
