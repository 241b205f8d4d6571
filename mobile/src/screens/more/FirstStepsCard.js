import { StyleSheet, View } from 'react-native';
import FrostedCard from '../../components/FrostedCard';
import IconButton from '../../components/IconButton';
import { Across, Down } from '../../components/Layout';
import Row from '../../components/Row';
import Txt from '../../components/Txt';
import { useFirstStepsProgress, useFirstStepsVisibility } from '../../hooks/useFirstSteps';
import { t } from '../../i18n';
import LinkRow from './LinkRow';

const STEPS = [
  { name: 'invite', routeName: 'Invites', icon: 'person-add', color: 'pink' },
  { name: 'parents', routeName: 'Tree', icon: 'git-network', color: 'amber' },
  { name: 'post', routeName: 'Compose', icon: 'create', color: 'link' },
];

function StepRow({ step, isDone }) {
  const { name, ...linkProps } = step;
  const title = t(`firstSteps.${name}`);
  if (!isDone) return <LinkRow {...linkProps} title={title} style={styles.step} />;
  return <Row icon="checkmark" color="positive" title={title} value={t('common.done')} style={styles.step} />;
}

function StepList({ onDismiss }) {
  const progress = useFirstStepsProgress();
  if (!progress) return null;
  const doneCount = STEPS.filter((step) => progress[step.name]).length;
  if (doneCount === STEPS.length) return null;

  return (
    <FrostedCard style={styles.card}>
      <Across style={styles.header}>
        <Down grow gap={0}>
          <Txt kind="heading" size={16} role="heading" aria-level={2}>
            {t('firstSteps.title')}
          </Txt>
          <Txt kind="caption">{t('firstSteps.progress', { doneCount, stepCount: STEPS.length })}</Txt>
        </Down>
        <IconButton icon="close" size={30} label={t('firstSteps.dismiss')} onPress={onDismiss} />
      </Across>
      <View>
        {STEPS.map((step) => (
          <StepRow key={step.name} step={step} isDone={progress[step.name]} />
        ))}
      </View>
    </FrostedCard>
  );
}

/** The checklist for a new family. Renders nothing, and reads nothing, for other families and for non-admins. */
export default function FirstStepsCard() {
  const { isVisible, dismiss } = useFirstStepsVisibility();
  return isVisible ? <StepList onDismiss={dismiss} /> : null;
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: 8 },
  header: { paddingLeft: 16, paddingRight: 6, paddingBottom: 2 },
  step: { paddingVertical: 6 },
});
