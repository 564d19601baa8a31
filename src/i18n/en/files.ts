export const files = {
  sources: {
    camera: 'Camera',
    photos: 'Photos',
    videos: 'Videos',
    documents: 'Files',
  },
  uploading: 'Uploading {{percent}}%',
  downloading: 'Downloading {{percent}}%',
  retryFile: 'Retry {{name}}',
  removeFile: 'Remove {{name}}',
  openWith: 'Open in another app',
  previewFailed: 'This file can’t be shown here',
  pickFailed: 'Couldn’t read that file. Check your phone’s free space and try again.',
  cameraDenied: {
    title: 'Allow the camera',
    message: 'To take a photo, let Rabiang use the camera in your phone’s settings.',
  },
  errors: {
    file_too_large: 'Files can be up to {{maxMegabytes}} MB',
    file_empty: 'This file is empty',
    file_unavailable: 'A file hasn’t finished uploading. Attach it again.',
    file_unreadable: 'This file is damaged or isn’t a supported type',
    image_too_large: 'Images can be up to 64 megapixels',
    too_many_rows: 'Files can have up to {{maxRows}} rows',
  },
};
