export const files = {
  emptyTitle: 'No files',
  emptyMessage: 'Open a visit to attach a photo or a document.',
};
