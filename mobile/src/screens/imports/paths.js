/** The paths of the routes whose pages run only in a browser. */
export const BROWSER_PATHS = {
  GedcomUpload: 'import/tree',
  GroupImport: 'import/group',
  StartFromGroup: 'new-family/group',
};
