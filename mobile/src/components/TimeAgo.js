import useNow from '../hooks/useNow';
import { timeAgo } from '../utils/dates';

/** Goes inside a `Txt`. It keeps itself up to date without drawing its parent again. */
export default function TimeAgo({ time }) {
  return timeAgo(time, useNow());
}
