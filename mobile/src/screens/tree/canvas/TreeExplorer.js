import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomClearance } from '../../../components/Screen';
import useTreeHighlight from '../../../hooks/useTreeHighlight';
import useTreeView from '../../../hooks/useTreeView';
import { tint, useColors } from '../../../theme';
import { formatKinshipSentence } from '../../../utils/persons';
import MessageBar from '../MessageBar';
import UndoBar from '../UndoBar';
import CanvasToolbar from './CanvasToolbar';
import SideFilter from './SideFilter';
import TreeCanvas from './TreeCanvas';
import TreePrompt from './TreePrompt';

// The heights of the controls that overlay the top and bottom of the canvas.
const SIDE_FILTER_HEIGHT = 48;
const TOOLBAR_HEIGHT = 56;

function SizedExplorer({ treeState, savedViewport, size }) {
  const navigation = useNavigation();
  const bottomClearance = useBottomClearance();
  const { page } = useColors();
  const { tree, ownPersonId } = treeState;
  const view = useTreeView({ tree, ownPersonId, savedViewport, size });
  const { highlight, kinship, clearHighlight } = useTreeHighlight({
    tree,
    layout: view.layout,
    onReveal: view.revealPersons,
  });
  const openPerson = useCallback((personId) => navigation.navigate('Person', { personId }), [navigation]);

  return (
    <>
      <TreeCanvas
        treeState={treeState}
        layout={view.layout}
        camera={view.camera}
        size={size}
        highlight={highlight}
        onMoveEnd={view.moveCamera}
        onPressPerson={openPerson}
      />
      <LinearGradient colors={[page, tint(page, 0.85), tint(page, 0)]} style={styles.filterBackdrop} />
      {ownPersonId && (
        <SideFilter
          treeState={treeState}
          sides={view.sides}
          sideParentId={view.sideParentId}
          onChange={view.selectSide}
        />
      )}
      <View style={[styles.bottomOverlay, { bottom: bottomClearance }]}>
        {kinship ? (
          <MessageBar
            icon="git-compare"
            color="aqua"
            text={formatKinshipSentence(treeState, kinship)}
            onDismiss={clearHighlight}
          />
        ) : (
          <TreePrompt treeState={treeState} hasParents={view.sides.length > 0} />
        )}
        <UndoBar />
        <CanvasToolbar
          onZoom={view.zoomBy}
          onFit={view.fitToScreen}
          onFindSelf={ownPersonId && (() => view.revealPersons([ownPersonId]))}
        />
      </View>
    </>
  );
}

/** The canvas of a non-empty tree, with its filter, prompts and toolbar. */
export default function TreeExplorer({ treeState, savedViewport }) {
  const bottomClearance = useBottomClearance();
  const [{ width, height }, setDimensions] = useState({ width: 0, height: 0 });
  const size = useMemo(
    () => ({
      top: SIDE_FILTER_HEIGHT,
      width,
      height: height - SIDE_FILTER_HEIGHT - TOOLBAR_HEIGHT - bottomClearance,
    }),
    [bottomClearance, height, width],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another reports a size of zero in browsers.
    if (layout.width > 0) setDimensions(layout);
  }

  return (
    <View testID="tree-explorer" style={styles.container} onLayout={handleLayout}>
      {width > 0 && <SizedExplorer treeState={treeState} savedViewport={savedViewport} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  filterBackdrop: {
    position: 'absolute',
    width: '100%',
    height: 1.6 * SIDE_FILTER_HEIGHT,
    pointerEvents: 'none',
  },
  bottomOverlay: {
    position: 'absolute',
    width: '100%',
    maxWidth: 512,
    alignSelf: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingBottom: 10,
    pointerEvents: 'box-none',
  },
});
