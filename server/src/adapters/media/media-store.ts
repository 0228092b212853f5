export interface MediaStore {
  write(name: string, bytes: Buffer, contentType: string): Promise<void>;
  /** Null when nothing has that name. */
  read(name: string): Promise<Buffer | null>;
  has(name: string): Promise<boolean>;
  /** Succeeds too when nothing has that name. */
  remove(name: string): Promise<void>;
}
