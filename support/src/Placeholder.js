import ErrorMessage from './ErrorMessage.js';
import { STRINGS } from './strings.js';

/** Renders the error or loading state of `subscription`, or `emptyText` once it has loaded. */
export default function Placeholder({ subscription, emptyText }) {
  if (subscription.error) return <ErrorMessage text={subscription.error} />;
  return <p className="placeholder">{subscription.data === undefined ? STRINGS.loading : emptyText}</p>;
}
