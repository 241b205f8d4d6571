// An id made on a device begins with its owner's uid, so nobody can take over the id of another's deleted item.

export const ownedId = (uid, random) => `${uid}_${random}`;
export const isOwnedBy = (id, uid) => id.startsWith(`${uid}_`);

export const idOf = (path) => path.slice(path.lastIndexOf('/') + 1);
export const collectionOf = (path) => path.slice(0, path.lastIndexOf('/'));
