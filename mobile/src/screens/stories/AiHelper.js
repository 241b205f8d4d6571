import { useState } from 'react';
import { ScrollView } from 'react-native';
import { SUGGESTION_KINDS } from '@porchlight/core/stories/limits';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import FrostedCard from '../../components/FrostedCard';
import { Across, Down } from '../../components/Layout';
import Notice from '../../components/Notice';
import Skeleton from '../../components/Skeleton';
import Txt from '../../components/Txt';
import useStorySuggestions from '../../hooks/useStorySuggestions';
import { t } from '../../i18n';
import { themed, tint } from '../../theme';
import AiEmblem from '../ask/AiEmblem';

function SuggestionCard({ suggestion, onAccept, onDiscard }) {
  const styles = useStyles();
  const title = t(`story.helper.kind.${suggestion.kind}`);
  return (
    <Down gap={8} role="group" aria-label={title} style={styles.card}>
      <Txt kind="label" color="violet">
        {title}
      </Txt>
      <Txt selectable style={styles.cardText}>
        {suggestion.text}
      </Txt>
      <Across wrap>
        <Button small title={t('story.helper.accept')} onPress={onAccept} />
        <Button small look="quiet" title={t('common.discard')} onPress={onDiscard} />
      </Across>
    </Down>
  );
}

export default function AiHelper({ story, draftText, isEnabled, onAccept }) {
  const styles = useStyles();
  const [kind, setKind] = useState('questions');
  const { suggestions, loadTask, removeSuggestion } = useStorySuggestions(story.id, draftText, isEnabled);
  const options = SUGGESTION_KINDS.map((value) => ({
    value,
    text: t(`story.helper.kind.${value}`),
    disabled: !isEnabled,
  }));

  function handleAccept(suggestion) {
    onAccept(suggestion.text);
    removeSuggestion(suggestion.id);
  }

  return (
    <FrostedCard>
      <Down>
        <Across>
          <AiEmblem size={32} />
          <Txt kind="row" role="heading" aria-level={2}>
            {t('story.helper.title')}
          </Txt>
        </Across>
        {isEnabled && suggestions.length > 0 && (
          // The key resets the scroll position when the first card changes.
          <ScrollView
            key={suggestions[0].id}
            horizontal
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.cards}
          >
            {suggestions.map((suggestion) => (
              <SuggestionCard
                key={suggestion.id}
                suggestion={suggestion}
                onAccept={() => handleAccept(suggestion)}
                onDiscard={() => removeSuggestion(suggestion.id)}
              />
            ))}
          </ScrollView>
        )}
        {loadTask.busy && suggestions.length === 0 && <Skeleton rows={1} />}
        <ChipGroup label={t('story.helper.kindLabel')} options={options} value={kind} onChange={setKind} />
        <Txt kind="caption">
          {story.consentStatus === 'granted' ? t(`story.helper.hint.${kind}`) : t('story.helper.locked')}
        </Txt>
        <Notice text={loadTask.error} />
        <Button
          icon={isEnabled ? 'sparkles' : 'lock-closed'}
          title={t('story.helper.suggest')}
          disabled={!isEnabled}
          busy={loadTask.busy}
          onPress={() => loadTask.run([kind])}
        />
      </Down>
    </FrostedCard>
  );
}

const useStyles = themed((colors) => ({
  cards: { gap: 10 },
  card: {
    width: 220,
    padding: 12,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: tint(colors.fill, 0.35),
    backgroundColor: colors.well,
  },
  cardText: { flexGrow: 1 },
}));
