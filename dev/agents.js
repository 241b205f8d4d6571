import { grantAgentRole } from '../backend/models/agents.js';
import { createPerson, serverContext } from './driver.js';

export const AGENT_EMAIL = 'agent@example.com';

/** Creates an account with the test password and the agent role. `email` defaults to a random address. */
export async function createAgent(displayName, email) {
  const agent = await createPerson(displayName, email);
  await grantAgentRole(serverContext(), { email: agent.email, displayName });
  return agent;
}
