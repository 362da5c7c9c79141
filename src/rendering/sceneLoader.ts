import { minBy } from 'es-toolkit';

import { DEFAULT_BACKGROUND } from '../domain/background';
import { ASPECT_RATIOS } from '../domain/board';
import type { FileStore } from '../services/fileStore';
import { getBoardPixelSize } from './backgroundImage';
import type { SceneBackground } from './drawBoard';
import { RenderGate, yieldToEventLoop } from './renderGate';
import { createBackgroundJob, SceneImages, type BackgroundJob } from './sceneImages';
import {
  getDraftJob,
  planStickerJobs,
  rankJob,
  type SceneRequest,
  type StickerJob,
} from './scenePlan';
import { getSizeClass } from './sizeClass';
import type { StyledSticker } from './styledSticker';

/** The best images available for a request. A scene is immutable. */
export interface BoardScene {
  background: SceneBackground;
  /** By placement id. A placement is absent until its first image is ready. */
  stickers: Record<string, StyledSticker | undefined>;
  /** False while an image is missing or will be replaced by a better one. */
  isComplete: boolean;
}

interface SceneLoaderOptions {
  /** No image is decoded or rendered while the gate is held. */
  gate?: RenderGate;
  /** The limit for styled stickers. Backgrounds and one decoded source come on top. */
  maxStickerBytes?: number;
}

const DEFAULT_MAX_STICKER_BYTES = 160 * 2 ** 20;
/** Two of the largest size. A busy UI thread can draw a replaced one several scenes later. */
const MAX_BACKGROUND_BYTES = 32 * 2 ** 20;
/** The rest of the limit holds shadows and recently replaced images, which undo needs again. */
const SCENE_SHARE_OF_BYTES = 0.75;
/** How long jobs run before the event loop gets a turn. */
const TIME_SLICE_MS = 24;
/** Each published scene redraws every placement, so a fixed interval would make loading quadratic. */
const PUBLISH_INTERVAL_MS_PER_PLACEMENT = 5;
/** The UI thread may draw the last scene for a few more frames after `clear`. */
const DISPOSAL_DELAY_MS = 250;

const EMPTY_SCENE: BoardScene = {
  background: { color: DEFAULT_BACKGROUND.color, image: null },
  stickers: {},
  isComplete: false,
};

interface ScenePlan {
  backgroundJob: BackgroundJob;
  stickerJobs: Map<string, StickerJob>;
}

interface Task {
  key: string;
  run: () => Promise<unknown>;
}

function isSameScene(first: BoardScene, second: BoardScene): boolean {
  const placementIds = Object.keys({ ...first.stickers, ...second.stickers });
  return (
    first.isComplete === second.isComplete &&
    first.background === second.background &&
    placementIds.every((id) => first.stickers[id] === second.stickers[id])
  );
}

/**
 * Renders the editor's images one at a time, always for the latest request, and publishes the
 * improvements as new scenes. `subscribe` and `getScene` fit `useSyncExternalStore`.
 */
export class SceneLoader {
  private readonly images: SceneImages;
  private readonly gate: RenderGate;
  private readonly maxStickerBytes: number;
  private readonly listeners = new Set<() => void>();
  private readonly failedKeys = new Set<string>();
  /** The job whose result each placement shows, which may precede its planned job. */
  private shownJobs = new Map<string, StickerJob>();
  private plan: ScenePlan | null = null;
  private scene = EMPTY_SCENE;
  private previousScene = EMPTY_SCENE;
  private isRunning = false;

  constructor(files: FileStore, options: SceneLoaderOptions = {}) {
    this.images = new SceneImages(files);
    this.gate = options.gate ?? new RenderGate();
    this.maxStickerBytes = options.maxStickerBytes ?? DEFAULT_MAX_STICKER_BYTES;
  }

  /** The size of all decoded images that the loader holds. */
  get sizeBytes(): number {
    return this.images.sizeBytes;
  }

  readonly getScene = (): BoardScene => this.scene;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Replaces the previous request. Cached images are published at once. */
  requestScene(request: SceneRequest): void {
    const { aspect, boardWidthPx, content, viewport } = request;
    const heightPx = getSizeClass((boardWidthPx * (viewport?.zoom ?? 1)) / ASPECT_RATIOS[aspect]);
    this.plan = {
      backgroundJob: createBackgroundJob(content.background, getBoardPixelSize(aspect, heightPx)),
      stickerJobs: planStickerJobs(request, this.maxStickerBytes * SCENE_SHARE_OF_BYTES),
    };
    this.publishScene();
    if (!this.isRunning) void this.runTasks();
  }

  /** Stops rendering and shortly disposes every image. A later request starts again. */
  clear(): void {
    this.plan = null;
    this.scene = this.previousScene = EMPTY_SCENE;
    this.shownJobs.clear();
    this.failedKeys.clear();
    for (const listener of this.listeners) listener();
    setTimeout(() => this.disposeIfCleared(), DISPOSAL_DELAY_MS);
  }

  private disposeIfCleared(): void {
    if (this.plan === null && !this.isRunning) this.images.disposeAll();
  }

  private async runTasks(): Promise<void> {
    this.isRunning = true;
    let unpublishedMs = 0;
    while (this.findNextTask() !== undefined) {
      await yieldToEventLoop();
      const startTimeMs = performance.now();
      await this.runTimeSlice();
      unpublishedMs += performance.now() - startTimeMs;
      const intervalMs = PUBLISH_INTERVAL_MS_PER_PLACEMENT * (this.plan?.stickerJobs.size ?? 0);
      if (unpublishedMs >= intervalMs || this.findNextTask() === undefined) {
        this.publishScene();
        unpublishedMs = 0;
      }
    }
    this.isRunning = false;
    if (this.plan === null) this.clear();
  }

  private async runTimeSlice(): Promise<void> {
    const endTimeMs = performance.now() + TIME_SLICE_MS;
    do {
      await this.gate.waitUntilOpen();
      const task = this.findNextTask();
      if (task === undefined) return;
      this.evictUnusedImages();
      // An unreadable file must not keep the other stickers from loading.
      await task.run().catch(() => this.failedKeys.add(task.key));
      this.updateShownJobs();
    } while (performance.now() < endTimeMs);
  }

  private findNextTask(): Task | undefined {
    if (this.plan === null) return undefined;
    const { backgroundJob } = this.plan;
    if (this.isBackgroundPending(backgroundJob)) {
      return { key: backgroundJob.key, run: () => this.images.loadBackground(backgroundJob) };
    }
    const pendingJobs = this.listPlannedJobs()
      .map(([placementId, plannedJob]) => rankJob(plannedJob, this.shownJobs.get(placementId)))
      .filter(({ job }) => !this.failedKeys.has(job.key) && !this.isRendered(job));
    const job = minBy(pendingJobs, ({ rank }) => rank)?.job;
    return job && { key: job.key, run: () => this.images.loadSticker(job) };
  }

  /** A sticker whose full-size file is unreadable is shown from its thumbnail. */
  private listPlannedJobs(): [string, StickerJob][] {
    return [...(this.plan?.stickerJobs ?? [])].map(([placementId, job]) => [
      placementId,
      this.failedKeys.has(job.key) ? getDraftJob(job) : job,
    ]);
  }

  private isBackgroundPending({ key, background }: BackgroundJob): boolean {
    if (background.kind === 'solid' || this.failedKeys.has(key)) return false;
    return this.images.backgrounds.get(key) === undefined;
  }

  private isRendered(job: StickerJob): boolean {
    return this.images.stickers.get(job.key) !== undefined;
  }

  private updateShownJobs(): void {
    const shownJobs = new Map<string, StickerJob>();
    for (const [placementId, plannedJob] of this.listPlannedJobs()) {
      const job = this.isRendered(plannedJob)
        ? plannedJob
        : (this.shownJobs.get(placementId) ?? getDraftJob(plannedJob));
      if (this.isRendered(job)) shownJobs.set(placementId, job);
    }
    this.shownJobs = shownJobs;
  }

  private getShownStickers(): BoardScene['stickers'] {
    const stickers: BoardScene['stickers'] = {};
    for (const [placementId, { key }] of this.shownJobs) {
      stickers[placementId] = this.images.stickers.get(key);
    }
    return stickers;
  }

  private getShownBackground(job: BackgroundJob): SceneBackground {
    const shown = this.scene.background;
    if (this.isBackgroundPending(job) && this.scene !== EMPTY_SCENE) return shown;
    const image = this.images.backgrounds.get(job.key) ?? null;
    const { color } = job.background;
    return shown.color === color && shown.image === image ? shown : { color, image };
  }

  private publishScene(): void {
    if (this.plan === null) return;
    this.updateShownJobs();
    const scene = {
      background: this.getShownBackground(this.plan.backgroundJob),
      stickers: this.getShownStickers(),
      isComplete: this.findNextTask() === undefined,
    };
    if (isSameScene(scene, this.scene)) return;
    this.previousScene = this.scene;
    this.scene = scene;
    for (const listener of this.listeners) listener();
  }

  /** The previous scene stays pinned because the UI thread receives a new scene a frame late. */
  private evictUnusedImages(): void {
    const scenes = [this.scene, this.previousScene];
    const stickers = [this.getShownStickers(), ...scenes.map((scene) => scene.stickers)];
    this.images.stickers.evict(this.maxStickerBytes, new Set(stickers.flatMap(Object.values)));
    const backgroundKey = this.plan?.backgroundJob.key ?? '';
    const backgrounds = scenes.map(({ background }) => background.image);
    this.images.backgrounds.evict(
      MAX_BACKGROUND_BYTES,
      new Set([...backgrounds, this.images.backgrounds.get(backgroundKey)]),
    );
  }
}
