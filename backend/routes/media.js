import * as z from 'zod';
import { idField } from '@porchlight/core/fields';
import { isOwnedBy } from '@porchlight/core/ids';
import {
  CONTENT_TYPES,
  MEDIA_BYTES_MAX,
  MEDIA_MEGABYTES_MAX,
  THUMB_BYTES_MAX,
  URLS_MAX,
  mediaTypeOf,
} from '@porchlight/core/media';
import { can } from '@porchlight/core/permissions';
import { refuseUnless } from '@porchlight/core/refusal';
import { describeHolder } from '../models/holders/index.js';
import { objectKey, objectsOf, removeMedia, reserveMedia, storageOf } from '../models/media.js';

const UPLOAD_SECONDS = 3600;
const READ_SECONDS = 900;

const holderField = z.string().max(400).refine(describeHolder);
const mediaIdField = idField.refine((id) => Object.hasOwn(CONTENT_TYPES, mediaTypeOf(id)));
const measure = z.number().nonnegative().nullable().default(null);

async function requireMayAdd({ family, member }, { id, holder }) {
  const { guardPath, permission, canAdd } = describeHolder(holder);
  refuseUnless(!permission || can(member, permission), 'withheld', { permission });
  refuseUnless(isOwnedBy(id, member.id) && canAdd(await family.get(guardPath), member, holder), 'notAllowed');
}

const signRead = ({ family, services }, { holder, name, saveAs }) =>
  services.objects.signRead(objectKey(family, holder, name), { seconds: READ_SECONDS, saveAs });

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
      takenAt: z.number().min(-6e12).max(6e12).nullable().default(null),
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
        await requireMayAdd(ctx, media);
        if (media.status === 'stored') return media;
        for (const object of objectsOf(family, media)) {
          refuseUnless((await services.objects.sizeOf(object.key)) === object.bytes, 'uploadInterrupted');
        }
        const fields = describeHolder(media.holder).fields?.(media, now);
        tx.update(family.ref(`media/${id}`), { status: 'stored', uploadedAt: new Date(now), ...fields });
        return media;
      });
      return { id, bytes, url: await signRead(ctx, { holder, name: id }) };
    },
  },

  // One read for each holder, however many files it has. A file that the caller may not see gets null.
  'media.urls': {
    access: 'member',
    input: z.object({
      files: z
        .array(z.object({ holder: holderField, name: idField, saveAs: z.string().max(255).nullish() }))
        .max(URLS_MAX),
    }),
    async run(ctx, { files }) {
      const paths = [...new Set(files.map(({ holder }) => describeHolder(holder).guardPath))];
      const guards = await ctx.family.getAll(paths);
      const sign = (file) => {
        const { guardPath, canRead } = describeHolder(file.holder);
        return canRead(guards[paths.indexOf(guardPath)], ctx.member) ? signRead(ctx, file) : null;
      };
      return { urls: await Promise.all(files.map(sign)), seconds: READ_SECONDS };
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
