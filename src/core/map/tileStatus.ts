/** `delayed` ends when the pending tiles arrive; `failed` lasts until a retry. */
export type TileStatus = 'loading' | 'loaded' | 'delayed' | 'failed';

export type TileEvent = 'request' | 'settle' | 'error' | 'timeout' | 'retry' | 'styleChange';

export function getNextTileStatus(status: TileStatus, event: TileEvent): TileStatus {
  switch (event) {
    case 'request':
      return status === 'loaded' ? 'loading' : status;
    case 'settle':
      // Both renderers count a failed tile as settled.
      return status === 'failed' ? status : 'loaded';
    case 'error':
      return 'failed';
    case 'timeout':
      return status === 'loading' ? 'delayed' : status;
    case 'retry':
      return status === 'failed' ? 'delayed' : status;
    case 'styleChange':
      return 'loading';
  }
}
