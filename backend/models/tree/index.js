export { writeTreeDocuments } from './documents.js';
export { editTree } from './editTree.js';
export { syncMemberPerson } from './memberLinks.js';
export { transferMergedPhoto } from './photos.js';
export { mergePersons } from './profiles.js';
export { loadTree, publishTreeChanges } from './storage.js';
