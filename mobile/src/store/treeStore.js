import { queryTreeChunk, queryTreeManifest } from '@porchlight/core/queries/tree';
import { buildTree } from '@porchlight/core/tree/buildTree';
import { unpackChunks } from '@porchlight/core/tree/chunks';
import { logFailure } from '../utils/log';
import { selectFamilyId, selectOnline } from './slices/session';
import { readSavedChunks, saveChunks } from './treeFiles';

const INITIAL_STATE = { status: 'loading', tree: null, reason: null };

/**
 * Keeps the family's indexed tree current while it has subscribers: the offline copy first, then the chunks of each
 * manifest version that are not in memory. The tree is outside Redux because it holds Maps and up to 50,000 records.
 */
export default function createTreeStore({ api, store }) {
  const listeners = new Set();
  let state = INITIAL_STATE;
  let chunks = [];
  let familyId;
  let isOnline = true;
  let connection = null;
  let pendingWork = Promise.resolve();

  function setState(fields) {
    state = { ...state, ...fields };
    listeners.forEach((listener) => listener());
  }

  function handleError(error) {
    if (!error.reason) logFailure('Loading the tree')(error);
    setState({ status: 'failed', reason: error.reason ?? 'unexpected' });
  }

  /** Runs `task` after all earlier tasks, unless `signal` is aborted by then. */
  function enqueueTask(signal, task) {
    pendingWork = pendingWork
      .then(() => !signal.aborted && task())
      .catch((error) => !signal.aborted && handleError(error));
  }

  async function loadOfflineCopy(signal) {
    const saved = await readSavedChunks(familyId);
    if (signal.aborted) return;
    if (saved.isComplete) setState({ status: 'cached', tree: buildTree(unpackChunks(saved.chunks)) });
    chunks = saved.chunks;
  }

  async function getChunk(id) {
    const loadedChunk = chunks.find((chunk) => chunk.id === id);
    if (loadedChunk) return loadedChunk;
    const [document] = await api.read(queryTreeChunk(id), familyId);
    return document ? { id, records: JSON.parse(document.json) } : null;
  }

  async function loadManifest(chunkIds, signal) {
    const nextChunks = await Promise.all(chunkIds.map(getChunk));
    // A missing chunk was replaced by a later edit, whose manifest the listener delivers next.
    if (signal.aborted || nextChunks.includes(null)) return;
    const isUnchanged =
      state.tree &&
      nextChunks.length === chunks.length &&
      nextChunks.every((chunk) => chunks.includes(chunk));
    chunks = nextChunks;
    setState({
      status: 'live',
      reason: null,
      tree: isUnchanged ? state.tree : buildTree(unpackChunks(chunks)),
    });
    await saveChunks(familyId, chunks, signal).catch(logFailure('Saving the offline tree'));
  }

  function disconnect() {
    connection?.abortController.abort();
    connection?.watch.stop();
    connection = null;
  }

  function reconnect() {
    disconnect();
    if (!familyId || listeners.size === 0) return;

    const abortController = new AbortController();
    const { signal } = abortController;
    setState({ status: state.tree ? 'cached' : 'loading', reason: null });
    if (!state.tree)
      enqueueTask(signal, () => loadOfflineCopy(signal).catch(logFailure('Reading the offline tree')));
    const watch = api.watch(queryTreeManifest(), {
      familyId,
      onData: ({ docs: [manifest] }) =>
        enqueueTask(signal, () => loadManifest(manifest?.chunkIds ?? [], signal)),
      onError: (error) => enqueueTask(signal, () => handleError(error)),
    });
    connection = { abortController, watch };
  }

  function handleSessionChange() {
    const previous = { familyId, isOnline };
    familyId = selectFamilyId(store.getState());
    isOnline = selectOnline(store.getState());
    if (familyId !== previous.familyId) {
      chunks = [];
      setState(INITIAL_STATE);
      reconnect();
    } else if (isOnline && !previous.isOnline && state.status === 'failed') {
      reconnect();
    }
  }

  store.subscribe(handleSessionChange);

  return {
    getState: () => state,
    retry: reconnect,
    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) reconnect();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) disconnect();
      };
    },
  };
}
