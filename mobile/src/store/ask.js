import { act } from './act';

export const setAskConsent = (hasConsented) => act('ask.setConsent', { hasConsented });
export const sendQuestion = (input) => act('ask.sendQuestion', input);
export const transcribeRecording = (input) => act('ask.transcribe', input);
export const deleteConversation = (conversationId) => act('ask.deleteConversation', { conversationId });
