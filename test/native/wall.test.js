import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import renderApp from './support/renderApp';

const documents = {
  'posts/ben_1': {
    authorId: 'ben',
    kind: 'post',
    text: 'Hello from Ben',
    mediaIds: [],
    audience: 'everyone',
    audienceKey: 'family',
    createdAt: 1,
    commentCount: 1,
  },
  'posts/ben_1/comments/ann_1': { postId: 'ben_1', authorId: 'ann', text: 'Hello back', createdAt: 2 },
};

test('the Wall leads to a post and its comments', async () => {
  await renderApp({ documents });
  await fireEvent.press(await screen.findByLabelText('1 comment'));
  expect(await screen.findByText('Hello back')).toBeOnTheScreen();
});

test('a post is written for the chosen audience', async () => {
  const { api } = await renderApp({ path: 'compose' });
  await fireEvent.changeText(await screen.findByLabelText('Your words'), ' Dinner at six ');
  await fireEvent.press(screen.getByLabelText('Household'));
  await fireEvent.press(screen.getByLabelText('Share'));
  await waitFor(() => expect(api.commitOnce).toHaveBeenCalled());
  expect(api.commitOnce.mock.calls[0][0].writes[0].set).toMatchObject({
    text: 'Dinner at six',
    audienceKey: 'household:home',
  });
});
