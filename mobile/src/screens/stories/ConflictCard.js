import Button from '../../components/Button';
import FrostedCard from '../../components/FrostedCard';
import { Across, Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { useOnline } from '../../hooks/useSession';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { dismissStoryConflict } from '../../store/stories';

/** Offers the text that a concurrent edit on another device replaced. */
export default function ConflictCard({ story, onAppend }) {
  const dismissTask = useThunk(dismissStoryConflict);
  const isDisabled = !useOnline() || dismissTask.busy;

  function handleKeep() {
    onAppend(story.conflictText);
    dismissTask.run(story.id);
  }

  return (
    <FrostedCard>
      <Down gap={8}>
        <Txt kind="row" color="amber">
          {t('story.conflict.title')}
        </Txt>
        <Txt selectable>{story.conflictText}</Txt>
        <Across wrap>
          <Button small title={t('story.conflict.keep')} disabled={isDisabled} onPress={handleKeep} />
          <Button
            small
            look="outline"
            title={t('story.conflict.discard')}
            disabled={isDisabled}
            onPress={() => dismissTask.run(story.id)}
          />
        </Across>
      </Down>
    </FrostedCard>
  );
}
