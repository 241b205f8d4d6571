import './testStack.js';
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { connectEmulators } from '../../dev/connectEmulators.js';
import { PASSWORD } from '../../dev/driver.js';
import { stack } from '../../dev/stack/current.js';

setLogLevel('silent');

/** The Firebase client SDK as anyone could use it without our app: signed in as `person`, or signed out. */
export async function bareClient(person) {
  const app = initializeApp(stack.firebase, randomUUID());
  const clients = { auth: getAuth(app), db: getFirestore(app), functions: getFunctions(app) };
  connectEmulators(stack)(clients);
  if (person) await signInWithEmailAndPassword(clients.auth, person.email, PASSWORD);
  const act = async (action, input) =>
    (await httpsCallable(clients.functions, 'porchlight-act')({ action, input })).data;
  return { ...clients, act };
}
