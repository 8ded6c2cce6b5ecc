import pLimit from "p-limit";

import type { Destination } from "@/src/services/player/places";
import type { Clock } from "@/src/services/player/ports";

/** How long a skip on screen waits for another before it speaks. */
const SETTLE_MS = 300;

/** Finds where to go. Null is nowhere: playback stops. */
export type Move = (from: Destination | null) => Promise<Destination | null>;

export interface Mover {
  here(): Destination | null;
  onArrive(destination: Destination | null): void;
  onFailure(error: unknown): void;
  /** The line may have stopped holding speech back. */
  onRelease(): void;
}

/** Runs moves one at a time, each from where the one before it arrived. */
export class MoveLine {
  private readonly inTurn = pLimit(1);
  private readonly underWay = new Set<Move>();
  private cancelSettling: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly mover: Mover,
  ) {}

  get busy(): boolean {
    return this.underWay.size > 0;
  }

  get holdsSpeech(): boolean {
    return this.busy || this.cancelSettling !== null;
  }

  add(move: Move): void {
    this.endSettling();
    this.underWay.add(move);
    void this.inTurn(async () => {
      if (!this.underWay.has(move)) return;
      try {
        const destination = await move(this.mover.here());
        if (this.underWay.delete(move)) this.mover.onArrive(destination);
      } catch (error) {
        if (this.underWay.delete(move)) this.mover.onFailure(error);
      }
      this.mover.onRelease();
    });
  }

  /** For work that later moves must wait for, but speech need not. */
  addAside(work: () => Promise<void>): void {
    void this.inTurn(work);
  }

  /** The moves under way will arrive nowhere. */
  overrule(): void {
    this.underWay.clear();
  }

  /** Holds speech back for a moment, in case the last move is repeated. */
  settle(): void {
    this.endSettling();
    this.cancelSettling = this.clock.after(SETTLE_MS, () => {
      this.endSettling();
      this.mover.onRelease();
    });
  }

  endSettling(): void {
    this.cancelSettling?.();
    this.cancelSettling = null;
  }
}
