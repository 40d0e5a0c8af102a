/** A file on this device, as a picker gives it. */
export interface PickedFile {
  uri: string;
  name: string;
  type: string;
}
