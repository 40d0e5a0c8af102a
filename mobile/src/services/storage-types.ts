/** Text by key, on this device. Any call can reject: a phone's storage gets full, or breaks. */
export interface Storage {
  keys(): Promise<string[]>;
  read(key: string): Promise<string | undefined>;
  write(key: string, text: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}
