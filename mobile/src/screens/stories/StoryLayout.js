import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import { t } from '../../i18n';

/** A `Screen` with the Beta label. */
export default function StoryLayout(screenProps) {
  return (
    <Screen
      glow
      title={t('story.title')}
      actions={<Pill color="amber" text={t('story.beta')} />}
      {...screenProps}
    />
  );
}
