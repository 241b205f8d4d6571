import { createSupportApi } from '../../support/src/api.js';
import { startSupportDesk } from '../../support/src/startSupportDesk.js';
import { addressesFor } from '../addresses.js';
import { connectEmulators } from '../connectEmulators.js';

// dev/server/routes/support.js inlines PORCHLIGHT_PORT at build time.
const stack = addressesFor(Number(process.env.PORCHLIGHT_PORT), window.location.hostname);

startSupportDesk(createSupportApi(stack.firebase, connectEmulators(stack)));
