export interface ClipSource {
  uri: string;
  headers: Record<string, string>;
}

export interface ClipStatus {
  phase: 'playing' | 'paused' | 'finished' | 'failed';
  positionSec: number;
}

export interface ClipPlayer {
  play(): void;
  pause(): void;
  /** Stops the clip and its status reports for good. */
  release(): void;
}

export interface AudioService {
  /** The player is silent until `play`, and reports nothing while it loads. */
  createPlayer(
    source: ClipSource,
    onStatus: (status: ClipStatus) => void,
  ): Promise<ClipPlayer>;
}
