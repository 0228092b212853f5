import { type Mood, type Random } from '../drawing';

export const WIDTH = 1600;
export const HEIGHT = 1000;
export const CENTRE = WIDTH / 2;

export interface Stage {
  /** Picks the landmarks and drinks, so that each variant reads as another venue. */
  variant: number;
  mood: Mood;
  random: Random;
  /** The finished picture will be mirrored, so lettering has to be drawn backwards. */
  reversed: boolean;
}
