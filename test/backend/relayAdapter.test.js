import { deepEqual, throws } from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { describe, test } from 'node:test';
import { createRelay } from '../../backend/services/relay.js';

describe('the TURN relay', () => {
  const settings = { TURN_URLS: 'turn:relay.example:3478, turns:relay.example:5349', TURN_SECRET: 'secret' };

  test('issues a credential that expires after an hour', () => {
    const credential = createHmac('sha1', 'secret').update('3601:ann').digest('base64');
    deepEqual(createRelay(settings).getIceConfiguration('ann', 1000).iceServers, [
      { urls: ['turn:relay.example:3478', 'turns:relay.example:5349'], username: '3601:ann', credential },
    ]);
  });

  test('names no server when none is configured', () => {
    deepEqual(createRelay({}).getIceConfiguration('ann', 0).iceServers, []);
  });

  test('refuses when its secret is missing', () => {
    const relay = createRelay({ TURN_URLS: settings.TURN_URLS });
    throws(() => relay.getIceConfiguration('ann', 0), { reason: 'notSetUp' });
  });
});
