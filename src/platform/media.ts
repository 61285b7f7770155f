import type { Unsubscribe } from './core';
import type { OverlayWindow } from './overlay';

export type AudioStream = 'media' | 'ring' | 'notification' | 'alarm' | 'call';

export type MediaSession = {
  packageName: string;
  appName: string;
  title: string;
  artist: string;
  album: string;
  /** Includes buffering. */
  isPlaying: boolean;
  canSeek: boolean;
  positionMs: number;
  /** 0 when it is unknown. */
  durationMs: number;
};

export type PlayerCommand = 'play' | 'pause' | 'stop' | 'next' | 'previous';

/** Other apps' players. Sessions need notification access, and media keys need nothing. */
export interface MediaSessions {
  /** The most relevant first. */
  listSessions(): Promise<MediaSession[]>;
  /** A number seeks to that position in ms. Rejects with NO_PLAYER. */
  controlSession(packageName: string, command: PlayerCommand | number): Promise<void>;
  sendMediaKey(command: PlayerCommand): Promise<void>;
  isMusicActive(): Promise<boolean>;
}

export interface SoundRequest {
  /** The location of a `system` sound is `notification`, `alarm` or `ringtone`. */
  source: { type: 'file' | 'url' | 'system'; location: string };
  stream: AudioStream;
  /** From 0 to 1, relative to the stream's volume. */
  volume: number;
  isLooping: boolean;
}

export interface SpeechRequest {
  /** Each has at most 3,900 characters. */
  textChunks: string[];
  /** BCP 47. Omitted: the engine's default. */
  language?: string;
  rate: number;
  pitch: number;
  stream: AudioStream;
  /** Writes the only chunk to this WAV file instead of speaking. */
  outputPath?: string;
}

/** Each call resolves when the sound has ended, and rejects with CANCELLED when signal aborts. */
export interface AudioOutput {
  /** Rejects with AUDIO_UNPLAYABLE. */
  playSound(request: SoundRequest, signal: AbortSignal, onStart: () => void): Promise<void>;
  /** Requests take turns. Rejects with VOICE_MISSING or SPEECH_FAILED. */
  speakText(request: SpeechRequest, signal: AbortSignal, onStart: () => void): Promise<void>;
}

export type StreamVolume = { index: number; minIndex: number; maxIndex: number; isMuted: boolean };
export type OutputDevice = {
  type: 'speaker' | 'wired' | 'usb' | 'bluetooth' | 'hdmi';
  name: string;
};

/** Android may ignore a change, so callers read it back. A change can reject with VOLUME_PROTECTED. */
export interface VolumeControl {
  getVolume(stream: AudioStream): Promise<StreamVolume>;
  setVolumeIndex(stream: AudioStream, index: number, showsSlider: boolean): Promise<void>;
  setStreamMuted(stream: AudioStream, isMuted: boolean): Promise<void>;
  isMicrophoneMuted(): Promise<boolean>;
  setMicrophoneMuted(isMuted: boolean): Promise<void>;
  /** Where media plays now. Before Android 13, every connected output. */
  listOutputs(): Promise<OutputDevice[]>;
}

export type CaptureDevice = 'microphone' | 'camera';

/** Android grants the microphone and the camera only to a service that starts while an activity shows. */
export interface CaptureAccess {
  /** Shows an activity, also above the lock screen. Rejects with BACKGROUND_START_BLOCKED. */
  openPrompt(prompt: Pick<OverlayWindow, 'root' | 'theme'>): Promise<void>;
  closePrompt(): Promise<void>;
  /** Starts the service and its notification. Rejects with CAPTURE_REFUSED without a visible activity. */
  startService(
    device: CaptureDevice,
    notice: { title: string; text: string; stopLabel: string },
  ): Promise<void>;
  stopService(): Promise<void>;
  /** The notification's Stop button, or Back on the prompt. */
  subscribeToStopRequests(listener: () => void): Unsubscribe;
}

export interface RecordingRequest {
  outputPath: string;
  maxDurationMs: number;
  sampleRate: number;
  bitRate: number;
}

/** Each call needs the capture service, and can reject with MICROPHONE_BUSY. */
export interface Microphone {
  /** Writes AAC in MP4 and returns its duration in ms. stopSignal ends it early and keeps the file. */
  recordAudio(
    request: RecordingRequest,
    stopSignal: AbortSignal,
    onStart: () => void,
  ): Promise<number>;
  /** Amplitudes from 0 to 1. */
  measureLevel(durationMs: number, signal: AbortSignal): Promise<{ rms: number; peak: number }>;
  /** On the device only. Rejects with RECOGNIZER_MISSING, NO_SPEECH or RECOGNITION_FAILED. */
  recognizeSpeech(language: string | null, signal: AbortSignal): Promise<string>;
}

export interface Camera {
  /** Writes a JPEG. Needs the capture service. Rejects with HARDWARE_MISSING or CAMERA_FAILED. */
  takePhoto(
    request: { outputPath: string; lens: 'back' | 'front'; flash: 'off' | 'auto' | 'on' },
    signal: AbortSignal,
  ): Promise<void>;
}

export type MediaInfo = Record<'title' | 'artist' | 'album' | 'mimeType', string> &
  Record<'durationMs' | 'width' | 'height' | 'bitRate', number>;

export interface MediaLibrary {
  /** Rejects with MEDIA_UNREADABLE. */
  readMediaInfo(localPath: string): Promise<MediaInfo>;
  /** Copies the newest picture whose directory contains directoryName. Returns null without one. */
  copyLatestPhoto(
    directoryName: string,
    outputPath: string,
  ): Promise<{ name: string; addedEpochMs: number } | null>;
  /** Rejects with NOT_GALLERY_MEDIA. */
  saveToGallery(localPath: string, fileName: string, album: string): Promise<void>;
  /** Rejects with IMAGE_UNREADABLE or WALLPAPER_REFUSED. */
  setWallpaper(localPath: string, target: 'both' | 'home' | 'lock'): Promise<void>;
}

export interface MediaPlatform {
  mediaSessions: MediaSessions;
  audioOutput: AudioOutput;
  volumeControl: VolumeControl;
  captureAccess: CaptureAccess;
  microphone: Microphone;
  camera: Camera;
  mediaLibrary: MediaLibrary;
}
