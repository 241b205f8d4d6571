import { AppState } from 'react-native';
import { PERMISSIONS, acceptsSignIn, can, isActive } from '@porchlight/core/permissions';
import { accountOf, memberWithId } from '@porchlight/core/queries/family';
import { SECOND } from '@porchlight/core/time';
import { watchOnline } from '../device/network';
import { clearShelf, queuedFiles } from '../device/shelves';
import { deleteTemporaryFiles } from '../device/temporaryFiles';
import { logFailure } from '../utils/log';
import { DIRECTORY } from './directory';
import openDrawer from './drawer';
import { deleteLocalAccountData, deleteOrphanedLocalData } from './localAccountData';
import { loadAppearance } from './slices/appearance';
import { sessionChanged } from './slices/session';
import { showError } from './slices/toasts';

const SIGN_OUT_CALLBACK_TIMEOUT_MS = 5 * SECOND;

const losesAccess = (before, after) =>
  Boolean(before) &&
  (before.familyId !== after?.familyId ||
    (Boolean(before.householdId) && before.householdId !== after.householdId) ||
    (before.role === 'admin' && after.role !== 'admin') ||
    PERMISSIONS.some((permission) => can(before, permission) && !can(after, permission)));

/** Follows who is signed in, their account and their Member document, and keeps the device in step with them. */
export default function createSession({
  api,
  cache,
  courier,
  feeds,
  pictures,
  store: { dispatch, getState },
}) {
  const watches = { account: null, member: null };
  const signOutCallbacks = new Set();
  const deletedUids = new Set();
  let turn = Promise.resolve();

  const current = () => getState().session;
  const report = (error) => dispatch(showError(error));
  const inTurn = (work) => (turn = turn.then(work).catch(report));
  const drawerOf = (uid) => openDrawer(uid, 'session', (saved) => 'me' in saved);

  function follow(name, entry, familyId, onDoc) {
    watches[name]?.stop();
    const onData = ({ docs: [doc] }) => inTurn(() => watches[name] === watch && onDoc(doc));
    const watch = entry && { familyId, ...api.watch(entry, { familyId, onData, onError: report }) };
    watches[name] = watch;
  }

  async function change(fields) {
    const before = current();
    const after = { ...before, ...fields };
    const purging = losesAccess(before.me, after.me) && Promise.all([cache.wipe(), pictures.wipe()]);
    dispatch(sessionChanged(fields));
    if (purging) {
      const keptKeys = before.me.familyId === after.me?.familyId ? Object.values(DIRECTORY) : [];
      feeds.restartAll(keptKeys);
      keptKeys.forEach(feeds.saveAgain);
    }
    await purging;
    const { uid, account, me, stage } = after;
    if (uid && 'me' in fields) await drawerOf(uid).keep('last', { account, me, stage });
  }

  async function endSession(notice) {
    // Stopping the listeners first discards queued snapshots, whose handlers need a signed-in user.
    follow('account', null);
    follow('member', null);
    dispatch(sessionChanged({ notice }));
    await api.auth.signOut();
  }

  /** Signs out. `onUid` then deletes the local data of `uid`, after the outbox and the cache have closed. */
  async function signOutDeletedAccount(uid) {
    deletedUids.add(uid);
    await endSession('accountDeleted');
  }

  function checkForDeletedAccounts() {
    const { stage, online } = current();
    if (stage !== 'signedOut' || !online) return;
    deleteOrphanedLocalData({ api, pictures }).catch(logFailure('Checking for deleted accounts'));
  }

  async function onMember(member) {
    if (member?.status === 'deleted') return signOutDeletedAccount(member.id);
    if (!isActive(member))
      return change({ me: null, stage: 'noFamily', notice: current().me ? 'notMember' : current().notice });
    if (!acceptsSignIn(member, await api.auth.time())) return endSession('signInAgain');
    return change({ me: member, stage: 'member', notice: null, invite: null });
  }

  async function onAccount(account) {
    if (!account) return endSession(current().account ? 'signInAgain' : 'addressUnproven');
    if (account.status === 'deleted') return signOutDeletedAccount(account.id);
    if (!isActive(account) || !acceptsSignIn(account, await api.auth.time()))
      return endSession('signInAgain');
    await change({ account });
    const { id, familyId } = account;
    if (watches.member?.familyId !== familyId)
      follow('member', familyId && memberWithId(id), familyId, onMember);
    if (!familyId) await onMember(null);
  }

  async function onUid(uid) {
    const previous = current().uid;
    follow('account', null);
    follow('member', null);
    if (previous && previous !== uid) {
      await change({ uid: null, account: null, me: null, stage: 'signedOut' });
      await Promise.all([cache.wipe(), drawerOf(previous).clear()]);
      deleteTemporaryFiles();
    }
    cache.open(uid);
    const saved = uid && (await drawerOf(uid).read('last'));
    dispatch(sessionChanged(uid ? { uid, notice: null, ...saved } : { stage: 'signedOut' }));
    follow('account', uid && accountOf(uid), null, onAccount);
    await courier.open(uid);
    if (deletedUids.has(previous)) await deleteLocalAccountData(previous);
    // Queued, so that it runs after the cleanup of a voluntary sign-out.
    inTurn(checkForDeletedAccounts);
  }

  async function onOnline(online) {
    const returned = online && !current().online;
    dispatch(sessionChanged({ online }));
    if (!returned) return;
    checkForDeletedAccounts();
    await Promise.all([api.reconnect(), courier.drainAll()]);
  }

  return {
    start() {
      dispatch(loadAppearance()).catch(report);
      // A browser tab that becomes visible takes over the outbox entries of a tab that was closed.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') courier.drainAll().catch(report);
      });
      const stops = [
        () => appStateSubscription.remove(),
        watchOnline((online) => onOnline(online).catch(report)),
        api.auth.watch((uid) => inTurn(() => onUid(uid))),
      ];
      return () => stops.forEach((stop) => stop());
    },

    signOutDeletedAccount,

    /** Registers work that needs the account one last time. Gives the function that takes it back. */
    beforeSignOut(work) {
      signOutCallbacks.add(work);
      return () => signOutCallbacks.delete(work);
    },

    /**
     * Signs out at the user's request and deletes their drafts and outbox, which a forced sign-out keeps.
     * `revokeSessions` runs after the `beforeSignOut` callbacks; if it rejects, the user stays signed in.
     */
    async signOut({ revokeSessions } = {}) {
      const { uid } = current();
      const callbacksDone = Promise.all([...signOutCallbacks].map((callback) => callback().catch(report)));
      await Promise.race([
        callbacksDone,
        new Promise((resolve) => setTimeout(resolve, SIGN_OUT_CALLBACK_TIMEOUT_MS)),
      ]);
      await revokeSessions?.();
      await endSession(null);
      await inTurn(() =>
        Promise.all([
          openDrawer(uid, 'outbox').clear(),
          openDrawer(uid, 'drafts').clear(),
          clearShelf(queuedFiles, uid),
        ]),
      );
    },
  };
}
