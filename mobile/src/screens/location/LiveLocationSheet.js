import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { TIMED_MODES } from '@porchlight/core/location';
import Sheet from '../../components/Sheet';
import useLocationTask from '../../hooks/useLocationTask';
import { t } from '../../i18n';
import { startChannelShare } from '../../store/location/shares';
import ModeChoices from './ModeChoices';
import SheetIntro from './SheetIntro';
import StartButton from './StartButton';

/** Starts a timed share with the current members of `channel`, then calls `onStarted(shareId)` and `onClose()`. */
export default function LiveLocationSheet({ channel, onStarted, onClose }) {
  const dispatch = useDispatch();
  const [mode, setMode] = useState('m15');
  const start = useLocationTask(async () => {
    const shareId = await dispatch(startChannelShare({ mode, channelId: channel.id }));
    await onStarted(shareId);
    onClose();
  });
  return (
    <Sheet title={t('location.live.title')} onClose={onClose} footer={<StartButton task={start} />}>
      <SheetIntro text={t('location.live.text')} />
      <ModeChoices modes={TIMED_MODES} value={mode} onChange={setMode} />
    </Sheet>
  );
}
