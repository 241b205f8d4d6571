import { useEffect, useState } from 'react';
import { thumbOf } from '@porchlight/core/media';
import readJpegDataUri from '../device/readJpegDataUri';
import { logFailure } from '../utils/log';
import useRuntime from './useRuntime';

/** Returns the photos of `members` as data URIs by photo id, for a map page that cannot read the app's files. */
export default function useMemberPhotoUris(members) {
  const { pictures } = useRuntime();
  const [urisByPhotoId, setUrisByPhotoId] = useState({});
  const serializedPhotos = JSON.stringify(
    members.filter((member) => member?.photoId).map(({ id, photoId }) => ({ memberId: id, photoId })),
  );

  useEffect(() => {
    async function loadPhoto({ memberId, photoId }) {
      const localUri = await pictures.uriOf({ holder: `members/${memberId}`, name: thumbOf(photoId) });
      const dataUri = await readJpegDataUri(localUri);
      setUrisByPhotoId((uris) => ({ ...uris, [photoId]: dataUri }));
    }
    for (const photo of JSON.parse(serializedPhotos))
      loadPhoto(photo).catch(logFailure('Loading a map pin photo'));
  }, [pictures, serializedPhotos]);

  return urisByPhotoId;
}
