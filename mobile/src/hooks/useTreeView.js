import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { queryMemberSettings } from '@porchlight/core/queries/settings';
import { layOutTree, personOf, sidesOf, sideTree } from '@porchlight/core/tree';
import {
  clampCamera,
  findCard,
  getCardBounds,
  getFitCamera,
  resolveCamera,
  toViewport,
} from '@porchlight/core/tree/viewport';
import { showError } from '../store/slices/toasts';
import { saveTreeViewport } from '../store/tree';
import { useTextScale } from '../theme';
import { useMe } from './useFamily';
import useLive from './useLive';

const READABLE_ZOOM_MIN = 0.9;

/** Call this before the tree has loaded, so that the canvas first renders at the saved viewport. */
export const useSavedViewport = () => useLive(queryMemberSettings(useMe().id, 'tree')).doc;

/** Fits the tree if it stays readable; otherwise centres on the viewer. */
function getDefaultCamera({ layout, size, ownPersonId, textScale }) {
  const fitCamera = getFitCamera(layout.bounds, size);
  if (fitCamera.zoom >= READABLE_ZOOM_MIN * textScale) return fitCamera;
  const { x, y } = findCard(layout, ownPersonId) ?? layout.cards[0];
  return { x, y, zoom: READABLE_ZOOM_MIN * textScale };
}

/**
 * The layout, side filter and camera of a non-empty `tree` on a canvas of `size`. `savedViewport` applies until
 * the member moves the camera on this device; every move is then saved.
 */
export default function useTreeView({ tree, ownPersonId, savedViewport, size }) {
  const dispatch = useDispatch();
  // Card text has a fixed size, so the text size setting applies to the zoom instead.
  const textScale = useTextScale();
  const [localViewport, setLocalViewport] = useState(null);
  const viewport = localViewport ?? savedViewport;

  const sides = sidesOf(tree, ownPersonId);
  const sideParentId = sides.find(({ parentId }) => parentId === viewport?.sideParentId)?.parentId ?? null;
  const layout = useMemo(
    () => layOutTree(sideTree(tree, ownPersonId, sideParentId)),
    [ownPersonId, sideParentId, tree],
  );

  // Computed once, so that an edit does not move the camera of a member who has never moved it.
  const [defaultViewport] = useState(() =>
    toViewport(layout.cards, getDefaultCamera({ layout, size, ownPersonId, textScale })),
  );
  const activeViewport = viewport ?? defaultViewport;

  // The latest layout that contains the viewport's anchor.
  const [anchorLayout, setAnchorLayout] = useState(layout);
  if (layout !== anchorLayout && findCard(layout, activeViewport.anchorId)) setAnchorLayout(layout);

  const camera = useMemo(() => {
    const resolved =
      resolveCamera({ layout, previousLayout: anchorLayout, viewport: activeViewport }) ??
      getDefaultCamera({ layout, size, ownPersonId, textScale });
    return clampCamera(resolved, layout.bounds, size);
  }, [activeViewport, anchorLayout, layout, ownPersonId, size, textScale]);

  function saveViewport(nextViewport) {
    dispatch(saveTreeViewport(nextViewport)).catch((error) => dispatch(showError(error)));
  }

  // After a restart there is no `anchorLayout`, so the saved viewport needs an anchor that still exists.
  const isAnchorDeleted = Boolean(viewport) && layout !== anchorLayout && !personOf(tree, viewport.anchorId);
  const saveNewAnchor = useEffectEvent(() =>
    saveViewport({ ...toViewport(layout.cards, camera), sideParentId }),
  );
  useEffect(() => {
    if (isAnchorDeleted) saveNewAnchor();
  }, [isAnchorDeleted, layout]);

  function changeViewport(nextViewport) {
    setLocalViewport(nextViewport);
    saveViewport(nextViewport);
  }

  function moveCamera(nextCamera) {
    changeViewport({
      ...toViewport(layout.cards, clampCamera(nextCamera, layout.bounds, size)),
      sideParentId,
    });
  }

  /** Brings `personIds` into view, switching to the full tree if the current side omits any of them. */
  function revealPersons(personIds) {
    const isInCurrentLayout = personIds.every((id) => findCard(layout, id));
    const targetLayout = isInCurrentLayout ? layout : layOutTree(tree);
    const cards = personIds.map((id) => findCard(targetLayout, id));
    const fitCamera = getFitCamera(getCardBounds(cards), size);
    const zoom = cards.length === 1 ? textScale : fitCamera.zoom;
    changeViewport({
      ...toViewport(cards, { ...fitCamera, zoom }),
      sideParentId: isInCurrentLayout ? sideParentId : null,
    });
  }

  function selectSide(parentId) {
    changeViewport({ anchorId: ownPersonId, x: 0, y: 0, zoom: camera.zoom, sideParentId: parentId });
  }

  return {
    layout,
    camera,
    sides,
    sideParentId,
    moveCamera,
    revealPersons,
    selectSide,
    zoomBy: (factor) => moveCamera({ ...camera, zoom: camera.zoom * factor }),
    fitToScreen: () => moveCamera(getFitCamera(layout.bounds, size)),
  };
}
