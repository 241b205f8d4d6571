export default {
  'attach.preparing_one': 'Getting it ready…',
  'attach.preparing_other': 'Getting {{number}} of {{count}} ready…',
  'attach.cancel': 'Cancel adding',
  'attach.moreFailed_one': '{{count}} more was left out.',
  'attach.moreFailed_other': '{{count}} more were left out.',

  'video.open': 'Play video {{number}} of {{count}}',
  'video.failed': 'This video could not be played.',
  'video.offline': 'Videos play when you are online.',

  'viewer.zoomIn': 'Zoom in',
  'viewer.zoomOut': 'Zoom out',
  'viewer.save': 'Save to this device',
  'viewer.saving': 'Saving…',
  'viewer.saved': 'Saved to this device',

  'refusal.downloadFailed': 'That could not be downloaded. Check your connection and try again.',
  'refusal.namedFileTooLarge': '“{{name}}” is too large. The limit is {{limit, number}} MB.',
  'refusal.photoLibraryDenied':
    'Porchlight is not allowed to add to your photos. You can allow it in your settings.',
  'refusal.videoTooLong': '“{{name}}” runs for {{duration}}. Choose a video of {{limit}} seconds or less.',
  'refusal.videoUnsupported': 'This browser cannot get videos ready. Update it, or use the Porchlight app.',
};
