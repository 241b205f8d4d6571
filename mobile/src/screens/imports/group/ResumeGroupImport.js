import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import useGroupDraft from '../../../hooks/useGroupDraft';

/** Opens the group review once, after `StartFromGroup` has created the family. */
export default function ResumeGroupImport() {
  const navigation = useNavigation();
  const { draft, change } = useGroupDraft();

  useEffect(() => {
    if (draft.isStartingFamily)
      change({ isStartingFamily: false }).then(() => navigation.navigate('GroupImport'));
  }, [change, draft.isStartingFamily, navigation]);

  return null;
}
