import type { PickedFile } from '@/storage/Files';

export type PhotoSource = 'camera' | 'library';

/** The picker's own copy of a picture, with all its metadata. It can be kept across a restart. */
export type Original = Pick<PickedFile, 'name' | 'uri'>;

/** The system's camera and photo library. */
export interface Camera {
  /** False once the user has refused the camera for good. Asks nothing. */
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, if the system still lets the app ask. */
  askPermission(): Promise<boolean>;
  /** None when the user backs out. */
  pick(source: PhotoSource): Promise<Original[]>;
  /** What the picker made after the system had stopped the app. It is handed over once. */
  recover(): Promise<Original[]>;
  /** Nothing when the original is gone. Releasing the file removes it. */
  open(original: Original): PickedFile | undefined;
  /** Removes the originals that earlier runs left behind. */
  removeAllBut(kept: Original[]): void;
}
