import { queryPersonByMember } from '@porchlight/core/queries/tree';
import useLive from './useLive';

/** Returns the person linked to `memberId`, or undefined. Reads one document and does not load the tree. */
export default function usePersonByMember(memberId) {
  return useLive(memberId ? queryPersonByMember(memberId) : null).doc;
}
