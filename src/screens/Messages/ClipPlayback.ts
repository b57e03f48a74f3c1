import type { ClipPlayer, ClipStatus } from '../../platform/AudioService';

const LOAD_TIMEOUT_MS = 20_000;
/** Taps closer together than this count as one, so a burst does not end paused. */
const TAP_BURST_MS = 400;

export interface PlaybackState {
  phase: 'idle' | 'loading' | 'playing' | 'paused' | 'failed';
  positionSec: number;
}

type CreatePlayer = (
  audioUrl: string,
  onStatus: (status: ClipStatus) => void,
) => Promise<ClipPlayer>;

interface ActiveClip {
  audioUrl: string;
  state: PlaybackState;
  lastTapTime: number;
  player?: ClipPlayer;
  loadTimer: ReturnType<typeof setTimeout>;
}

const IDLE_STATE: PlaybackState = { phase: 'idle', positionSec: 0 };
const FAILED_STATE: PlaybackState = { phase: 'failed', positionSec: 0 };

/** Plays at most one clip at a time. */
export class ClipPlayback {
  private clip?: ActiveClip;
  private failedUrl?: string;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly createPlayer: CreatePlayer) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getState(audioUrl: string): PlaybackState {
    if (this.clip?.audioUrl === audioUrl) return this.clip.state;
    return this.failedUrl === audioUrl ? FAILED_STATE : IDLE_STATE;
  }

  /** Starts, pauses or resumes a clip. A tap on a clip that is loading does nothing. */
  toggleClip(audioUrl: string): void {
    const { clip } = this;
    if (clip?.audioUrl !== audioUrl) {
      void this.startClip(audioUrl);
      return;
    }
    const isBurst = Date.now() - clip.lastTapTime < TAP_BURST_MS;
    clip.lastTapTime = Date.now();
    if (isBurst) return;
    if (clip.state.phase === 'playing') clip.player?.pause();
    if (clip.state.phase === 'paused') clip.player?.play();
  }

  stop(failedUrl?: string): void {
    clearTimeout(this.clip?.loadTimer);
    this.clip?.player?.release();
    this.clip = undefined;
    this.failedUrl = failedUrl;
    this.notifyListeners();
  }

  private async startClip(audioUrl: string): Promise<void> {
    this.stop();
    const clip: ActiveClip = {
      audioUrl,
      state: { phase: 'loading', positionSec: 0 },
      lastTapTime: Date.now(),
      loadTimer: setTimeout(() => this.stop(audioUrl), LOAD_TIMEOUT_MS),
    };
    this.clip = clip;
    this.notifyListeners();
    try {
      clip.player = await this.createPlayer(audioUrl, status =>
        this.applyStatus(clip, status),
      );
      if (clip === this.clip) clip.player.play();
      else clip.player.release();
    } catch {
      this.applyStatus(clip, { phase: 'failed', positionSec: 0 });
    }
  }

  private applyStatus(
    clip: ActiveClip,
    { phase, positionSec }: ClipStatus,
  ): void {
    if (clip !== this.clip) return;
    if (phase === 'finished' || phase === 'failed') {
      this.stop(phase === 'failed' ? clip.audioUrl : undefined);
      return;
    }
    clearTimeout(clip.loadTimer);
    clip.state = { phase, positionSec };
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
