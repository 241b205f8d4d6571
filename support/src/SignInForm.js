import { useState } from 'react';
import ErrorMessage from './ErrorMessage.js';
import { useApi, useRequest } from './hooks.js';
import { STRINGS } from './strings.js';

export default function SignInForm() {
  const api = useApi();
  const request = useRequest();
  const [email, setEmail] = useState('');
  const [secret, setSecret] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleSubmit(event) {
    event.preventDefault();
    const signIn = isCodeSent ? api.signInWithCode : api.signInWithPassword;
    request.run(() => signIn(email, secret));
  }

  async function sendCode() {
    await api.sendCode(email);
    setSecret('');
    setIsCodeSent(true);
  }

  return (
    <form className="panel sign-in" onSubmit={handleSubmit}>
      <h2>{STRINGS.signIn}</h2>
      <label>
        {STRINGS.email}
        <input
          required
          type="email"
          autoComplete="username"
          value={email}
          onChange={(event) => setEmail(event.target.value)}
        />
      </label>
      {isCodeSent && <p role="status">{STRINGS.codeSent}</p>}
      <label>
        {isCodeSent ? STRINGS.code : STRINGS.password}
        <input
          required
          type={isCodeSent ? 'text' : 'password'}
          autoComplete={isCodeSent ? 'one-time-code' : 'current-password'}
          value={secret}
          onChange={(event) => setSecret(event.target.value)}
        />
      </label>
      <ErrorMessage text={request.error} />
      <button className="primary" disabled={request.isPending}>
        {STRINGS.signIn}
      </button>
      <button type="button" disabled={request.isPending} onClick={() => request.run(sendCode)}>
        {STRINGS.sendCode}
      </button>
    </form>
  );
}
