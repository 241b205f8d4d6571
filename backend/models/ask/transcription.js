import { Refusal, refuseUnless } from '@porchlight/core/refusal';

// Whisper servers describe audio without speech in brackets, such as "[BLANK_AUDIO]" or "(wind blowing)".
const SOUND_LABEL_PATTERN = /\[[^\]]*\]|\([^)]*\)/g;

/** Returns the speech in `audio` as text, without storing either. Refuses with `voiceSilent` if there is none. */
export async function transcribeQuestion({ services, uid }, audio, contentType) {
  const transcript = await services.ai.transcribe({ userId: uid, audio, contentType }).catch((error) => {
    throw error.reason === 'aiEmpty' ? new Refusal('voiceSilent') : error;
  });
  const text = transcript.replace(SOUND_LABEL_PATTERN, '').trim();
  refuseUnless(/[\p{L}\p{N}]/u.test(text), 'voiceSilent');
  return text;
}
