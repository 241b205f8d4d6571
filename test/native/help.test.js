import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import renderApp from './support/renderApp';

const documents = {
  'helpTickets/ann_1': {
    memberId: 'ann',
    question: 'How do I invite?',
    status: 'answered',
    messages: [{ id: 'a', authorRole: 'agent', authorName: 'Sam', text: 'Open Members.', sentAt: 2 }],
    createdAt: 1,
  },
  'reports/a': {
    reviewerIds: ['ann'],
    reason: 'spam',
    targetKind: 'post',
    reportedName: 'Ben',
    mediaIds: [],
    status: 'open',
    createdAt: 1,
  },
  'members/ann/blocks/ben': { blockedId: 'ben' },
};

test.each([
  ['help', 'How do I invite?'],
  ['help/question/ann_1', 'Open Members.'],
  ['report?targetPath=members/ben', 'Report a member'],
  ['reports', 'A post by Ben'],
  ['blocked', 'Unblock'],
  ['terms', 'Keeping children safe'],
  ['privacy-policy', 'Who can see it'],
])('the screen at "%s" renders "%s"', async (path, expectedText) => {
  await renderApp({ path, documents });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('sending a question calls help.ask with the trimmed text', async () => {
  const { api } = await renderApp({ path: 'help/new' });
  await fireEvent.changeText(await screen.findByLabelText('Your question'), ' Why? ');
  await fireEvent.press(screen.getByLabelText('Send question'));
  const expectedInput = expect.objectContaining({ question: 'Why?' });
  await waitFor(() => expect(api.act).toHaveBeenCalledWith('help.ask', expectedInput, expect.anything()));
});
