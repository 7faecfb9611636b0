import { Controller, Header, Req, StreamableFile } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { type Call, Input } from '../../platform/http/call';
import { Refusal } from '../../platform/http/refusal';
import { Serve } from '../../platform/http/serve';
import type { UserRow } from '../users/users.tables';
import { PhotosService } from './photos.service';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file({ throwFileSizeLimit: false }).catch(() => undefined);
  const upload = await part?.toBuffer().catch(() => undefined);
  // `toBuffer` misses the excess when a chunk ends exactly at the size limit, and `truncated` does not.
  if (part?.file.truncated) throw new Refusal('photo_too_large');
  if (!upload) throw new Refusal('not_an_image');
  return upload;
}

@Controller()
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Serve('savePhoto')
  async save(
    @Input() { viewer }: Call<'savePhoto'>,
    @Req() request: FastifyRequest,
  ): Promise<UserRow> {
    return this.photos.save(viewer.id, await readUpload(request));
  }

  @Serve('removePhoto')
  remove(@Input() { viewer }: Call<'removePhoto'>): Promise<UserRow> {
    return this.photos.remove(viewer.id);
  }

  // Private, so that no proxy goes on showing a photo that has been removed.
  @Serve('photo')
  @Header('cache-control', 'private, max-age=31536000, immutable')
  async read(@Input() { params }: Call<'photo'>): Promise<StreamableFile> {
    return new StreamableFile(await this.photos.read(params.id));
  }
}
