import type { FileRepository } from '../database/fileRepository';
import type { LinkRepository } from '../database/linkRepository';
import type { RateLimits } from '../limits/rateLimits';
import type { UploadBuffer } from '../limits/uploadBuffer';

export interface RouteDependencies {
  files: FileRepository;
  links: LinkRepository;
  rateLimits: RateLimits;
  uploadBuffer: UploadBuffer;
}
