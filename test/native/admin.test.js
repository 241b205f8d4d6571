import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { Refusal } from '@porchlight/core/refusal';
import { DAY } from '@porchlight/core/time';
import productionBilling from '../../mobile/src/services/billing';
import renderApp from './support/renderApp';
import { member } from './support/runtime';

const EXPIRES_AT = Date.now() + DAY;
const INVITE = {
  code: 'ABCD2345',
  status: 'open',
  shared: false,
  usesLeft: 1,
  inviteeName: 'Gran',
  expiresAt: EXPIRES_AT,
};
const OFFER = { tierId: 'plus', period: 'monthly', price: '$4.99', trialDays: 0 };

const pressControl = async (label) => fireEvent.press(await screen.findByLabelText(label));
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const expectAction = (api, name, input) =>
  waitFor(() => expect(api.act).toHaveBeenCalledWith(name, input, expect.anything()));

const createBilling = (overrides) => ({
  getOffers: async () => [OFFER],
  purchase: async () => ({ ...OFFER, receipt: 'receipt-1' }),
  currentEntitlement: async () => null,
  ...overrides,
});

test.each([
  ['more', 'Admin log'],
  ['members', 'Ann (you)'],
  ['invites', 'Invite for Gran'],
  ['households', 'Ann, Ben'],
  ['households/home', 'Who lives here'],
  ['admin-log', 'Ann turned off “Chat” for Ben'],
  ['settings/password', 'Choose a new password'],
  ['settings/appearance', 'Same as this device'],
  ['settings/privacy', 'Household posts, albums and chat are seen by you and: Ben.'],
  ['subscription', '0 MB of 5 GB used'],
])('%s renders "%s"', async (path, expected) => {
  const logEntry = {
    type: 'permissionRevoked',
    actorId: 'ann',
    memberId: 'ben',
    permission: 'chat',
    createdAt: 1,
  };
  await renderApp({ path, documents: { 'invites/a': INVITE, 'adminLog/a': logEntry } });
  await expectText(expected);
});

test('an invite opens the system share sheet with its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp({ path: 'invites/a', documents: { 'invites/a': INVITE } });
  await pressControl('Share invite');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('https://porchlight.example/join/ABCD2345'),
  });
});

test('rapid toggles of a permission are sent one at a time', async () => {
  const { api } = await renderApp({ path: 'members/ben' });
  await screen.findByLabelText('Comment');
  api.act.mockClear().mockReturnValue(new Promise(() => {}));
  await pressControl('Comment');
  await pressControl('Comment');
  expect(api.act).toHaveBeenCalledTimes(1);
});

test('a non-admin gets no permission switches', async () => {
  await renderApp({ path: 'members/ann', documents: { 'members/ann': member('Ann') } });
  await expectText('What you can do');
  expect(screen.queryAllByRole('switch')).toEqual([]);
});

test('the only admin is told why they cannot step down', async () => {
  const { api } = await renderApp({ path: 'members/ann' });
  await fireEvent.press(await screen.findByRole('radio', { name: 'Member' }));
  api.act.mockRejectedValueOnce(new Refusal('lastAdmin'));
  await pressControl('Make member');
  await expectText(/A family needs an admin/);
});

test('an admin renames the family', async () => {
  const { api } = await renderApp({ path: 'members' });
  await pressControl('Rename family');
  await fireEvent.changeText(screen.getByLabelText('Family name'), 'The Brights');
  await pressControl('Save');
  await expectAction(api, 'family.rename', { name: 'The Brights' });
});

test('leaving an edited profile asks for confirmation', async () => {
  await renderApp({ path: 'settings/profile' });
  await fireEvent.changeText(await screen.findByLabelText('Your name'), 'Annie');
  await pressControl('Back');
  await expectText('Discard your changes?');
});

test('discarding profile edits leaves the screen', async () => {
  await renderApp({ path: 'settings/profile' });
  await fireEvent.changeText(await screen.findByLabelText('Your name'), 'Annie');
  await pressControl('Back');
  await pressControl('Discard');
  await waitFor(() => expect(screen.queryByLabelText('Your name')).toBeNull());
});

test('signing out warns of unsent items', async () => {
  const { api, courier } = await renderApp({ path: 'settings' });
  await pressControl('Sign out');
  api.commitOnce.mockReturnValue(new Promise(() => {}));
  await act(() => courier.send({ lane: 'wall', about: { what: 'A post' }, writes: [] }));
  await expectText(/1 item has not been sent yet/);
});

test('a purchase sends only the receipt to the server', async () => {
  const { api } = await renderApp({ path: 'upgrade', services: { billing: createBilling() } });
  await pressControl('Subscribe to Plus');
  await expectAction(api, 'subscription.submitReceipt', { receipt: 'receipt-1' });
});

test('a paid purchase that cannot reach the server is reported as unconfirmed', async () => {
  const { api } = await renderApp({ path: 'upgrade', services: { billing: createBilling() } });
  await screen.findByLabelText('Subscribe to Plus');
  api.act.mockRejectedValueOnce(new Refusal('unreachable'));
  await pressControl('Subscribe to Plus');
  await expectText(/could not confirm it yet/);
});

test("the device's receipt is submitted at launch", async () => {
  const billing = createBilling({ currentEntitlement: async () => ({ receipt: 'receipt-2' }) });
  const { api } = await renderApp({ path: 'more', services: { billing } });
  await expectAction(api, 'subscription.submitReceipt', { receipt: 'receipt-2' });
});

test('the production paywall says that the store is unavailable', async () => {
  await renderApp({ path: 'upgrade', services: { billing: productionBilling } });
  await expectText(/The store is unavailable/);
});

test("a payer is linked to this platform's subscription page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const plans = [
    { payerId: 'ann', householdId: 'home', tier: 'plus', source: 'store', expiresAt: EXPIRES_AT },
  ];
  await renderApp({ path: 'subscription', documents: { '': { name: 'Ours', plans } } });
  await pressControl('Change or cancel in the store');
  const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});

test("the first-steps card leads a new family's admin to the invite form", async () => {
  await renderApp({
    documents: { '': { name: 'Ours', plans: [], createdAt: Date.now() }, 'members/ben': null },
  });
  await pressControl('Invite a relative');
  await expectText('Bring someone in');
});
