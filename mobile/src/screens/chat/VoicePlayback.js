import { createContext, use } from 'react';
import useVoiceNotePlayer from '../../hooks/useVoiceNotePlayer';

const VoicePlaybackContext = createContext(null);

export const useVoicePlayback = () => use(VoicePlaybackContext);

/** Provides the thread's audio player. Its progress updates re-render only the consumers of the context. */
export default function VoicePlayback({ children }) {
  return <VoicePlaybackContext value={useVoiceNotePlayer()}>{children}</VoicePlaybackContext>;
}
