import { create } from 'zustand';
import type { Tone } from '../../theme';
import type { Action } from './useGuardedPress';

export interface ToastOptions {
  message: string;
  /** `success` unless given. */
  tone?: Tone;
  action?: Action;
}

export const useToast = create<ToastOptions | null>(() => null);

/** Shows a short message at the top, in place of the one before. */
export function toast(options: ToastOptions): void {
  useToast.setState({ ...options }, true);
}

/** Call it when the phone changes hands, so that a child cannot reach a parent's Undo. */
export function dismissToast(): void {
  useToast.setState(null, true);
}
