export default {
  'sparks.title': 'Sparks',
  'sparks.new': 'New Spark',
  'sparks.open': 'Play the Spark by {{name}}',
  'sparks.empty': 'No Sparks yet',
  'sparks.emptyText': 'A Spark is a video of up to a minute, just for the family.',
  'sparks.emptyAction': 'Record the first',
  'sparks.video': 'Spark by {{name}}',
  'sparks.mute': 'Mute',
  'sparks.unmute': 'Turn sound on',
  'sparks.play': 'Play',
  'sparks.pause': 'Pause',
  'sparks.comments': 'Comments',

  'sparkCamera.start': 'Start recording',
  'sparkCamera.stop': 'Stop recording',
  'sparkCamera.flip': 'Flip camera',
  'sparkCamera.library': 'Choose a video',
  'sparkCamera.timer': '{{elapsed}} / {{limit}}',
  'sparkCamera.denied': 'Porchlight needs the camera',
  'sparkCamera.deniedText':
    'To record a Spark, allow the camera and the microphone in your settings. They are used only while you record or call.',
  'sparkCamera.deniedTextInBrowser':
    'To record a Spark, open this site’s settings from the icon beside the web address, and allow the camera and the microphone.',
  'sparkCamera.unavailable': 'The camera did not start',
  'sparkCamera.unavailableText': 'Another app may be using it, or this device may not have one.',

  'sparkDraft.preview': 'Your Spark',
  'sparkDraft.retake': 'Retake',
  'sparkDraft.retakeTitle': 'Start again?',
  'sparkDraft.retakeText': 'This video has not been shared, and it will be removed from Porchlight.',
  'sparkDraft.caption': 'Caption',
  'sparkDraft.captionPlaceholder': 'Say something about it',

  'refusal.videoRecordingFailed': 'Nothing was recorded. Please try again.',
};
