import { t } from '../../../i18n';

/** Joins `names`, a sample of `totalCount` persons, and says how many others there are. */
export default function formatNames(names, totalCount) {
  return t('gedcom.names', { names: names.join(', '), count: totalCount - names.length });
}
