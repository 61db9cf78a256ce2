export const files = {
  emptyTitle: 'No files',
  emptyMessage: 'Open a visit to attach a photo or a document.',
  attach: 'Attach file',
  attaching: 'Attaching…',
  attached: 'File attached',
  sources: {
    camera: 'Take a photo',
    photos: 'Choose a photo',
    documents: 'Choose a document',
  },
  defaultName: {
    photo: 'Photo {{date}} {{time}}',
    document: 'Document {{date}} {{time}}',
  },
  camera: {
    blockedTitle: 'The camera is not allowed',
    blockedMessage:
      'To take a photo, allow Chartwren to use the camera in the phone’s settings.',
    unavailable: 'This phone has no camera that Chartwren can use.',
  },
  size: {kilobytes: '{{value}} kB', megabytes: '{{value}} MB'},
  tooLarge: 'Not attached: this file is {{size}}, and the limit is {{limit}}.',
  emptyFile:
    'Not attached: this file is empty. If it is in cloud storage, download it first.',
  status: {
    upload_pending: 'Waiting to upload',
    upload_failed: 'Upload failed',
    not_downloaded: 'Tap to download',
    not_uploaded: 'Still on another phone',
  },
  uploading: 'Uploading {{percent}}',
  downloading: 'Downloading {{percent}}',
  actions: 'Actions for {{name}}',
  openExternally: 'Open in another app',
  enteredInError: {
    title: 'Mark {{name}} as entered in error?',
    message: 'It stays in the chart, struck through. This cannot be undone.',
    confirm: 'Mark as error',
  },
  openErrors: {
    title: 'This file could not be opened',
    offline: 'This file is not on this phone. Go online to download it.',
    not_uploaded:
      'The phone that attached this file has not uploaded it yet. Try again after that phone has synced.',
    no_viewer: 'No app on this phone opens this type of file.',
  },
  image: {
    title: 'Image',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    unsupportedTitle: 'Chartwren cannot show this image',
    unsupportedMessage: 'Another app on this phone may be able to open it.',
  },
};
