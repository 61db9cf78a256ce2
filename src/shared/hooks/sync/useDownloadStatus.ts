import {useAppSelector} from '../../redux/hooks';

/** `checking` lasts only for a local read. */
export type DownloadStatus =
  | 'checking'
  | 'downloaded'
  | 'downloading'
  | 'not_downloaded';

export function useDownloadStatus(
  isDownloaded: boolean | undefined,
): DownloadStatus {
  return useAppSelector(({sync}) => {
    if (isDownloaded === undefined) {
      return 'checking';
    }
    if (isDownloaded) {
      return 'downloaded';
    }
    const canDownload = sync.isOnline && (sync.isSyncing || !sync.failure);
    return canDownload ? 'downloading' : 'not_downloaded';
  });
}
