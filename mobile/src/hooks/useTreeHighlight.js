import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { findKinship, linesOnPath, personOf } from '@porchlight/core/tree';

function resolveSelection(tree, { personId, fromId }) {
  const kinship = fromId ? findKinship(tree, fromId, personId) : null;
  return { kinship, personIds: kinship?.path ?? (personId ? [personId] : []) };
}

/**
 * Consumes the route params `personId` and `fromId`: highlights that person, or the path between the two, and passes
 * the ids to `onReveal` once. `highlight` is `{personIds, lines}`, both Sets.
 */
export default function useTreeHighlight({ tree, layout, onReveal }) {
  const navigation = useNavigation();
  const { personId, fromId } = useRoute().params ?? {};
  const [selection, setSelection] = useState({});

  // A person who was just added may arrive after the navigation.
  const hasRequest = personOf(tree, personId) !== null;
  if (hasRequest && (selection.personId !== personId || selection.fromId !== fromId))
    setSelection({ personId, fromId });

  const { kinship, personIds } = useMemo(() => resolveSelection(tree, selection), [selection, tree]);
  const highlight = useMemo(
    () => ({ personIds: new Set(personIds), lines: new Set(linesOnPath(layout, personIds)) }),
    [layout, personIds],
  );

  const consumeRequest = useEffectEvent(() => {
    onReveal(personIds);
    navigation.replaceParams({});
  });
  useEffect(() => {
    if (hasRequest) consumeRequest();
  }, [fromId, hasRequest, personId]);

  return { highlight, kinship, clearHighlight: () => setSelection({}) };
}
