import { useState } from 'react';
import ErrorMessage from './ErrorMessage.js';
import { useApi, useRequest, useSubscription, useUid } from './hooks.js';
import Placeholder from './Placeholder.js';
import Queue from './Queue.js';
import ReportDetail from './ReportDetail.js';
import SignInForm from './SignInForm.js';
import { STRINGS } from './strings.js';
import TicketDetail from './TicketDetail.js';

function SelectedItem({ path }) {
  const subscription = useSubscription({ doc: path });
  const item = subscription.data;
  if (!item) return <Placeholder subscription={subscription} emptyText={STRINGS.deleted} />;
  return path.includes('/reports/') ? <ReportDetail report={item} /> : <TicketDetail ticket={item} />;
}

function Workspace({ uid }) {
  const agent = useSubscription({ doc: `agents/${uid}` });
  const [selectedPath, setSelectedPath] = useState(null);
  if (!agent.data) return <Placeholder subscription={agent} emptyText={STRINGS.notAgent} />;
  return (
    <div className="workspace">
      <Queue selectedPath={selectedPath} onSelect={setSelectedPath} />
      <section className="panel">
        {selectedPath ? (
          <SelectedItem key={selectedPath} path={selectedPath} />
        ) : (
          <p className="placeholder">{STRINGS.noSelection}</p>
        )}
      </section>
    </div>
  );
}

export default function SupportDesk() {
  const api = useApi();
  const uid = useUid();
  const signOutRequest = useRequest();
  return (
    <>
      <header>
        <img src="logo.png" alt="" width="40" height="40" />
        <h1>{STRINGS.appName}</h1>
        {uid && <button onClick={() => signOutRequest.run(api.signOut)}>{STRINGS.signOut}</button>}
      </header>
      <main>
        <ErrorMessage text={signOutRequest.error} />
        {uid === null && <SignInForm />}
        {uid && <Workspace key={uid} uid={uid} />}
      </main>
    </>
  );
}
