import { intlFormat } from 'date-fns/intlFormat';
import { t } from '../../i18n';

export const formatStoryTitle = ({ title, personName }) =>
  title.trim() || t('story.untitled', { name: personName });

export const formatConsentTime = (timeMs) =>
  intlFormat(timeMs, { year: 'numeric', month: 'long', day: 'numeric', hour: 'numeric', minute: '2-digit' });

/** Returns the sentence that tells the consenter who is asking, and about whom. */
export const formatConsentRequest = ({ subjectMemberId, personName }, authorName) =>
  subjectMemberId
    ? t('story.consent.requestSelf', { authorName })
    : t('story.consent.requestRelative', { authorName, personName });
