import { useState } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { setShareViewers, stopShares } from '../../store/location/shares';
import { formatShareDuration } from './format';
import SheetIntro from './SheetIntro';
import ViewerChoices from './ViewerChoices';

export default function EditShareSheet({ share, onClose }) {
  const [editedViewerIds, setEditedViewerIds] = useState(null);
  const save = useThunk(setShareViewers, { inline: true });
  const stop = useThunk(stopShares);

  async function handleSave() {
    if (await save.run(share.id, editedViewerIds)) onClose();
  }

  const footer = (
    <>
      <Notice text={save.error} />
      {editedViewerIds && (
        <Button
          title={t('common.save')}
          busy={save.busy}
          disabled={editedViewerIds.length === 0}
          onPress={handleSave}
        />
      )}
      <Button
        look="danger"
        icon="stop-circle"
        title={t('location.stopSharing')}
        onPress={() => stop.run([share.id])}
      />
    </>
  );
  return (
    <Sheet title={t('location.banner')} onClose={onClose} footer={footer}>
      <SheetIntro text={formatShareDuration(share)} />
      <ViewerChoices
        value={editedViewerIds ?? share.viewerIds}
        savedViewerIds={share.viewerIds}
        onChange={setEditedViewerIds}
      />
    </Sheet>
  );
}
