// One split point for all three: Expo moves modules that several async bundles share into the initial download.
export { default as GedcomUpload } from './gedcom/GedcomUpload';
export { default as GroupImport } from './group/GroupImport';
export { default as StartFromGroup } from './group/StartFromGroup';
