import { emailField } from '@porchlight/core/signIn';
import { createContext } from '../backend/lib/context.js';
import { grantAgentRole, revokeAgentRole } from '../backend/models/agents.js';

const USAGE = `Usage: GCLOUD_PROJECT=PROJECT_ID npm run agent -- grant EMAIL DISPLAY_NAME
       GCLOUD_PROJECT=PROJECT_ID npm run agent -- revoke EMAIL`;

const [command, emailArgument, displayName] = process.argv.slice(2);
const { data: email } = emailField.safeParse(emailArgument);
const isValidCommand = command === 'revoke' || (command === 'grant' && displayName);

if (!isValidCommand || !email || !process.env.GCLOUD_PROJECT) {
  console.error(USAGE);
  process.exit(2);
}

const ctx = createContext({});
if (command === 'grant') {
  await grantAgentRole(ctx, { email, displayName });
  console.log(`Granted the agent role to ${email}.`);
} else {
  await revokeAgentRole(ctx, email);
  console.log(`Revoked the agent role of ${email}.`);
}
