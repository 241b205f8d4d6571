import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { SHARE_MODES } from '@porchlight/core/location';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import Txt from '../../components/Txt';
import { useMembersById } from '../../hooks/useFamily';
import useLocationTask from '../../hooks/useLocationTask';
import { t } from '../../i18n';
import { startShare } from '../../store/location/shares';
import AlwaysDisclosure from './AlwaysDisclosure';
import { formatViewerNames } from './format';
import ModeChoices from './ModeChoices';
import SheetIntro from './SheetIntro';
import StartButton from './StartButton';
import ViewerChoices from './ViewerChoices';

export default function NewShareSheet({ onClose }) {
  const dispatch = useDispatch();
  const membersById = useMembersById();
  const [mode, setMode] = useState('m15');
  const [viewerIds, setViewerIds] = useState([]);
  const [isDisclosureVisible, setIsDisclosureVisible] = useState(false);
  const start = useLocationTask(async () => {
    await dispatch(startShare({ mode, viewerIds }));
    onClose();
  });

  // Both steps render the same Sheet instance, because iOS cannot present a Modal while another is closing.
  if (isDisclosureVisible) {
    const footer = (
      <>
        <StartButton task={start} title={t('location.disclosure.agree')} />
        <Button
          look="outline"
          title={t('location.disclosure.decline')}
          disabled={start.busy}
          onPress={() => setIsDisclosureVisible(false)}
        />
      </>
    );
    return (
      <Sheet title={t('location.disclosure.title')} onClose={onClose} footer={footer}>
        <AlwaysDisclosure />
      </Sheet>
    );
  }

  const handleStart = mode === 'always' ? () => setIsDisclosureVisible(true) : start.run;
  const hasViewers = viewerIds.length > 0;
  const footer = (
    <>
      <Txt kind="caption" center>
        {hasViewers
          ? t('location.visibleTo', { names: formatViewerNames({ viewerIds }, membersById) })
          : t('location.chooseViewers')}
      </Txt>
      <StartButton task={start} disabled={!hasViewers} onPress={handleStart} />
    </>
  );
  return (
    <Sheet title={t('location.share')} onClose={onClose} footer={footer}>
      <SheetIntro text={t('location.shareText')} />
      <ModeChoices modes={SHARE_MODES} value={mode} onChange={setMode} />
      <ViewerChoices value={viewerIds} onChange={setViewerIds} />
    </Sheet>
  );
}
