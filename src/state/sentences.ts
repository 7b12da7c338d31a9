import type { Fault } from './saveStore';

export const SENTENCES: Record<Fault, string> = {
  unreadable:
    'The saved progress could not be read, so nothing can be saved until the app is opened again. It has not been changed.',
  newer:
    'The saved progress is from a newer version of this app, so nothing can be saved until the app is updated. It has not been changed.',
  damaged: 'The saved progress was damaged. All that could be read has been restored.',
  'write-failed':
    'A change could not be saved, perhaps because the device is full. Earlier progress is safe.',
  'write-retried': 'A change was saved only at the second try. Nothing was lost.',
};
