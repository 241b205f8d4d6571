import { askQuestionAs, grantAskConsent, publishStoryAs, requestStoryAs } from '../../aiDriver.js';

const CARMEN_PARAGRAPHS = [
  'Abuela Carmen lit the oven on Calle Cinco at four every morning for forty years. By six the whole street smelled of cinnamon, and by seven she had given away as many rolls as she had sold.',
  'She never wrote a recipe down. When Mamá asked how much flour went into the buñuelos, she held out two cupped hands and said, “This much, and a little more if it is raining.”',
  'We still make them every Christmas, and we still argue about the rain.',
];

export default async function seedAi({ people: { elena, rosa, david } }) {
  await publishStoryAs(elena, {
    personId: 'carmen',
    consenter: rosa,
    title: 'A little more if it is raining',
    text: CARMEN_PARAGRAPHS.join('\n\n'),
  });
  await requestStoryAs(elena, 'miguel');
  await requestStoryAs(david, 'elena');

  await grantAskConsent(david);
  await askQuestionAs(david, 'Whose birthday is next?');
}
