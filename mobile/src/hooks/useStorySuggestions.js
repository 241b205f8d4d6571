import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { fetchSuggestion } from '../store/stories';
import useTask from './useTask';

const INITIAL_KINDS = ['questions', 'opening'];

/** AI suggestions `{id, kind, text}`, newest first. An empty draft gets INITIAL_KINDS once `isEnabled` is true. */
export default function useStorySuggestions(storyId, draftText, isEnabled) {
  const dispatch = useDispatch();
  const [suggestions, setSuggestions] = useState([]);

  async function loadSuggestions(kinds) {
    for (const kind of kinds) {
      const { text } = await dispatch(fetchSuggestion(storyId, kind, draftText));
      const suggestion = { id: nanoid(), kind, text };
      setSuggestions((previous) => [suggestion, ...previous]);
    }
  }
  const loadTask = useTask(loadSuggestions, { inline: true });

  const loadInitialSuggestions = useEffectEvent(() => {
    if (draftText === '' && suggestions.length === 0) loadTask.run(INITIAL_KINDS);
  });
  useEffect(() => {
    if (isEnabled) loadInitialSuggestions();
  }, [isEnabled]);

  const removeSuggestion = (suggestionId) =>
    setSuggestions((previous) => previous.filter(({ id }) => id !== suggestionId));

  return { suggestions, loadTask, removeSuggestion };
}
