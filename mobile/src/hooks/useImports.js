import {
  queryGroupImportById,
  queryGroupImportsByMember,
  queryImportById,
  queryImports,
} from '@porchlight/core/queries/imports';
import { useMe } from './useFamily';
import useLive from './useLive';

const PAGE_SIZE = 10;

export const useImports = () => useLive(queryImports(), { pageSize: PAGE_SIZE });

// A cached status would restart the preview of an import that has since finished.
export const useImport = (importId) => useLive(queryImportById(importId), { cache: false });

// Group imports hold phone numbers and email addresses, so they are not written to the device cache.
export const useGroupImports = () => useLive(queryGroupImportsByMember(useMe().id), { cache: false });
export const useGroupImport = (importId) =>
  useLive(queryGroupImportById(useMe().id, importId), { cache: false });
