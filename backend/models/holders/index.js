import album from './album.js';
import member from './member.js';
import message from './message.js';
import person from './person.js';
import post from './post.js';

/**
 * Every stored file belongs to one document, its holder, and follows that document's audience. A kind of holder has:
 * - `pattern`: matches its paths. The first group is the path of the `guard`, the document that decides access.
 * - `canRead(guard, member)` and `canAdd(guard, member, holder)`. The guard is null when it does not exist.
 * - `uses(ctx, media)`: whether the file is still wanted. Asked a day after upload.
 * - `permission` (optional): required to add a file.
 * - `onStored(ctx, media, guard, tx)` and `onRemove(ctx, media, tx)` (optional): run in the transaction that confirms
 *   or removes a stored file.
 * - `sharedKeyPrefix` (optional): replaces the holder's path in object keys, so files can move between holders.
 */
const KINDS = [post, member, album, message, person];

export function describeHolder(holder) {
  const kind = KINDS.find(({ pattern }) => pattern.test(holder));
  return kind && { ...kind, guardPath: holder.match(kind.pattern)[1] };
}
