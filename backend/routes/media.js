import * as z from 'zod';
import { idField, pathField } from '@porchlight/core/fields';
import { isOwnedBy } from '@porchlight/core/ids';
import {
  CONTENT_TYPES,
  MEDIA_BYTES_MAX,
  MEDIA_MEGABYTES_MAX,
  THUMB_BYTES_MAX,
  URLS_MAX,
  getMediaIdFromName,
  mediaTypeOf,
} from '@porchlight/core/media';
import { can } from '@porchlight/core/permissions';
import { refuseUnless } from '@porchlight/core/refusal';
import { describeHolder } from '../models/holders/index.js';
import { objectKey, objectsOf, removeMedia, reserveMedia, storageOf } from '../models/media.js';

const UPLOAD_SECONDS = 3600;
const READ_SECONDS = 900;

const holderField = pathField.refine(describeHolder);
const mediaIdField = idField.refine((id) => Object.hasOwn(CONTENT_TYPES, mediaTypeOf(id)));
const measure = z.number().nonnegative().nullable().default(null);

/** Returns the guard document of `holder`. Throws unless the caller may add the file `id` to it. */
async function requireMayAdd({ family, member }, { id, holder, requiredAudienceKey }, tx) {
  const { guardPath, permission, canAdd } = describeHolder(holder);
  refuseUnless(!permission || can(member, permission), 'withheld', { permission });
  const guard = await family.get(guardPath, tx);
  refuseUnless(isOwnedBy(id, member.id) && canAdd(guard, member, holder), 'notAllowed');
  refuseUnless(!requiredAudienceKey || requiredAudienceKey === guard?.audienceKey, 'albumAudienceChanged');
  return guard;
}

const getRecordPath = (name) => `media/${getMediaIdFromName(name)}`;

/** Returns the paths of the documents that decide who may read a file. */
function getAccessPaths({ holder, name }) {
  const { guardPath, sharedKeyPrefix } = describeHolder(holder);
  return sharedKeyPrefix ? [guardPath, getRecordPath(name)] : [guardPath];
}

function canReadFile({ holder, name }, member, documentsByPath) {
  const { guardPath, canRead, sharedKeyPrefix } = describeHolder(holder);
  const isInAudience = canRead(documentsByPath.get(guardPath), member);
  if (!sharedKeyPrefix) return isInAudience;
  // With a shared key prefix, only the media record proves that the file belongs to `holder`.
  const record = documentsByPath.get(getRecordPath(name));
  return record?.holder === holder && (isInAudience || record.ownerId === member.id);
}

/** Returns a signed URL. A generic file is always served as an attachment, so a browser never renders it. */
function signRead({ family, services }, { holder, name, saveAs }) {
  const fileName = saveAs || (mediaTypeOf(name) === 'file' ? name : undefined);
  return services.objects.signRead(objectKey(family, holder, name), {
    seconds: READ_SECONDS,
    saveAs: fileName,
  });
}

export default {
  'media.reserve': {
    access: 'member',
    input: z.object({
      id: mediaIdField,
      holder: holderField,
      contentType: z.string().max(100),
      bytes: z.int().min(1, 'fileEmpty'),
      thumbBytes: z.int().min(0).max(THUMB_BYTES_MAX).default(0),
      width: measure,
      height: measure,
      durationMs: measure,
      // A nonsense camera date must not prevent the upload.
      takenAt: z.number().min(-6e12).max(6e12).nullable().default(null).catch(null),
      requiredAudienceKey: z.string().max(200).nullable().default(null),
    }),
    async run(ctx, { takenAt, ...file }) {
      refuseUnless(file.bytes <= MEDIA_BYTES_MAX, 'fileTooLarge', { limit: MEDIA_MEGABYTES_MAX });
      refuseUnless(CONTENT_TYPES[mediaTypeOf(file.id)].includes(file.contentType), 'badInput', {
        field: 'contentType',
      });
      await requireMayAdd(ctx, file);
      const media = await reserveMedia(ctx, {
        ...file,
        takenAt: takenAt === null ? null : new Date(takenAt),
      });
      const missing = media.status === 'stored' ? [] : objectsOf(ctx.family, media);
      const sign = async ({ key, name, bytes, contentType }) => ({
        name,
        ...(await ctx.services.objects.signUpload(key, { bytes, contentType, seconds: UPLOAD_SECONDS })),
      });
      return { uploads: await Promise.all(missing.map(sign)) };
    },
  },

  'media.confirm': {
    access: 'member',
    input: z.object({ id: mediaIdField }),
    async run(ctx, { id }) {
      const { db, family, services, now } = ctx;
      const { holder, bytes } = await db.runTransaction(async (tx) => {
        const media = await family.get(`media/${id}`, tx);
        refuseUnless(media?.ownerId === ctx.uid, 'notFound');
        for (const object of objectsOf(family, media)) {
          refuseUnless((await services.objects.sizeOf(object.key)) === object.bytes, 'uploadInterrupted');
        }
        // Read in `tx`, so a file cannot be added to an album that is being deleted.
        const guard = await requireMayAdd(ctx, media, tx);
        if (media.status === 'stored') return media;
        tx.update(family.ref(`media/${id}`), {
          status: 'stored',
          requiredAudienceKey: null,
          uploadedAt: new Date(now),
        });
        describeHolder(media.holder).onStored?.(ctx, media, guard, tx);
        return media;
      });
      return { id, bytes, url: await signRead(ctx, { holder, name: id }) };
    },
  },

  // Returns null in place of the URL of a file that the caller may not read.
  'media.urls': {
    access: 'member',
    input: z.object({
      files: z
        .array(z.object({ holder: holderField, name: idField, saveAs: z.string().max(255).nullish() }))
        .max(URLS_MAX),
    }),
    async run(ctx, { files }) {
      const paths = [...new Set(files.flatMap(getAccessPaths))];
      const documents = await ctx.family.getAll(paths);
      const documentsByPath = new Map(paths.map((path, index) => [path, documents[index]]));
      const signIfReadable = (file) =>
        canReadFile(file, ctx.member, documentsByPath) ? signRead(ctx, file) : null;
      return { urls: await Promise.all(files.map(signIfReadable)), seconds: READ_SECONDS };
    },
  },

  'media.remove': {
    access: 'member',
    input: z.object({ id: mediaIdField }),
    run(ctx, { id }) {
      refuseUnless(isOwnedBy(id, ctx.uid), 'notAllowed');
      return removeMedia(ctx, id);
    },
  },

  'media.usage': { access: 'member', input: z.object({}), run: (ctx) => storageOf(ctx) },
};
