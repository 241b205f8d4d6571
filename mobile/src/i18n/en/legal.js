export default {
  'legal.terms': 'Terms of use',
  'legal.privacy': 'Privacy policy',
  'legal.acceptance': 'By choosing “{{button}}” you accept the terms of use and the privacy policy.',

  'legal.terms.service.title': 'What Porchlight is',
  'legal.terms.service.text':
    'Porchlight is a private place for one family. You join by invitation or by starting a family, and you accept these terms when you do. Keep your sign-in codes and password to yourself.',
  'legal.terms.content.title': 'Your things stay yours',
  'legal.terms.content.text':
    'You own what you write and upload. You let us store it and show it to the people you choose, and nothing more. Share only what you have the right to share. What you add to the family tree stays with the family.',
  'legal.terms.conduct.title': 'What is not allowed',
  'legal.terms.conduct.text':
    'No bullying, threats, hate, scams, pretending to be someone else, tracking someone without their knowledge, or anything unlawful. There is no tolerance for abusive content or abusive members.',
  'legal.terms.children.title': 'Keeping children safe',
  'legal.terms.children.text':
    'You must be at least 13 to have an account, and have a parent’s or guardian’s permission until you are an adult. Sexual abuse or exploitation of children, and any material that shows it, is forbidden. We remove it, close the accounts involved and tell the authorities. Report it in the app, or write to {{contact}}.',
  'legal.terms.moderation.title': 'Admins, reports and blocking',
  'legal.terms.moderation.text':
    'Family admins can remove members, limit what they do, and edit or delete posts that they can see. An admin’s edit is always labelled. Anyone can block a member, and can report a post, comment, message or member to the admins or to support.',
  'legal.terms.plans.title': 'Paid plans',
  'legal.terms.plans.text':
    'A plan bought in an app store renews until you cancel it there. Deleting your account does not cancel it. When a plan ends, nothing is deleted or hidden.',
  'legal.terms.limits.title': 'What not to rely on',
  'legal.terms.limits.text':
    'Porchlight cannot call emergency services or any phone number. Alerts and locations can be late or wrong, so never depend on them for anyone’s safety. Text written by the AI can be mistaken.',
  'legal.terms.ending.title': 'Leaving',
  'legal.terms.ending.text':
    'You can leave your family or delete your account at any time in Settings. We may close an account that breaks these terms.',
  'legal.terms.contact.title': 'Contact',
  'legal.terms.contact.text': 'Questions about these terms go to {{contact}}.',

  'legal.privacy.collected.title': 'What we keep',
  'legal.privacy.collected.text':
    'The email address or phone number you sign in with, your name and photo, your settings and time zone, your plan, a notification address for each device, and what you add: posts, messages, photos, videos, files, plans, stories and the tree. Photos and videos lose their location tags before they are uploaded. Anything sent as a file, even a photo, is kept exactly as it is. There are no adverts and no tracking, and nothing is sold.',
  'legal.privacy.audience.title': 'Who can see it',
  'legal.privacy.audience.text':
    'Only the audience that you choose. Other members never see your email address or phone number. Admins cannot read chats, posts or locations that were not shared with them. Support sees only questions and reports that are sent to it, and a report shows the reported item to whoever receives it. Your data is encrypted on its way to our servers but not from end to end, so the people who run those servers could reach it. Calls are encrypted between the devices in them and are never recorded.',
  'legal.privacy.location.title': 'Location',
  'legal.privacy.location.text':
    'Your position is read only while you share it, or once when you ask to put a saved place where you are. Only the people you pick can see it. We keep your latest position, never a trail, and delete it when sharing ends. Those people can be alerted when you arrive at or leave a place that they saved, and you can see who has such alerts.',
  'legal.privacy.ai.title': 'The AI',
  'legal.privacy.ai.text':
    'The AI is used only for a member who has agreed to it, or who opens its helper to write a story. It is then sent things that this member can already see, which can include your posts, events and tasks, and your entry in the tree. Chats and positions are never sent. Your questions and their answers are kept for 30 days, and no other member can read them. A spoken question is turned into text and the recording is not kept. Answers are read aloud by your device’s own voice, which some devices run on their maker’s servers. A story about you needs your consent before the AI helps with it or it is published. We record your answer and its time, and withdrawing it unpublishes the story. For someone who has died and was never a member, a close relative answers.',
  'legal.privacy.providers.title': 'Services we rely on',
  'legal.privacy.providers.text':
    'Google’s Firebase holds accounts and the database. Yandex draws the map, and so learns your internet address and the area you look at when you open one. Notifications on phones travel through Apple or Google. Files, email, text messages, call relays and the AI use servers chosen by whoever runs your Porchlight.',
  'legal.privacy.device.title': 'On your device',
  'legal.privacy.device.text':
    'The app keeps a copy of what you have seen, your drafts and unsent items, so that it works offline. Signing out removes them. Deleting your account removes them from each device when the app is next open there with a connection.',
  'legal.privacy.retention.title': 'How long we keep it',
  'legal.privacy.retention.text':
    'Until you delete it. When you delete your account you are signed out everywhere at once, and your posts, messages, files and other personal data are removed within 30 days, from every family you have been in. Your card in the family tree stays with its name and details, no longer linked to an account, and so does what others wrote about you. Notifications and emails that were already delivered cannot be recalled. If you only leave a family, or are removed, what you shared stays there. When the last member goes, the whole family is deleted.',
  'legal.privacy.rights.title': 'Your choices',
  'legal.privacy.rights.text':
    'In Settings, on a phone or on the web, you can correct your details, download your data and delete your account. A download is kept for 3 days, and you need to be in the family to make one. You can delete your account without a family too.',
  'legal.privacy.contact.title': 'Contact',
  'legal.privacy.contact.text': 'Questions about your data go to {{contact}}.',
};
