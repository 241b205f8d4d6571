import { fireEvent, screen } from '@testing-library/react-native';
import renderApp from './support/renderApp';

test('someone signed out goes from the door to the code boxes', async () => {
  const { api } = await renderApp({ uid: null });
  api.act.mockResolvedValue({ address: 'ann@example.com' });
  await fireEvent.press(await screen.findByLabelText('Get started or sign in'));
  await fireEvent.changeText(await screen.findByLabelText('Email or phone number'), 'ann@example.com');
  await fireEvent.press(screen.getByLabelText('Send me a code'));
  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
});

test('founding a family asks for both names', async () => {
  await renderApp({
    documents: { 'accounts/ann': { address: 'ann@example.com', status: 'active', familyId: null } },
  });
  await fireEvent.press(await screen.findByLabelText(/^Start a family,/));
  await fireEvent.press(await screen.findByLabelText('Create family'));
  expect(await screen.findAllByText('This cannot be empty.')).toHaveLength(2);
});
